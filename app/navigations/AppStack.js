import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { lazy, useMemo } from 'react';
import { useSession } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import { applyDownloadedRelease, watchForRelease } from '../services/releaseUpdates';
import { createLinking } from './linking';
import { STACK_ROUTES } from './routes';
import { renderScreenLayout } from './screenLayout';

const Stack = createStackNavigator();
const HomeTabs = lazy(() => import('./HomeTabs'));

const ROOT_ROUTE_NAMES = {
  signedOut: 'Welcome',
  waitingGuest: 'Waiting',
  endedGuest: 'StayEnded',
  account: 'CreateHostel',
  guest: 'Home',
  staff: 'Home',
  owner: 'Home',
};
// Without `flex: 1` a card grows with its content in browsers, and the page scrolls instead of the list.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = { formatter: (options) => [options?.title, 'Bunkside'].filter(Boolean).join(' · ') };

/** The root route comes first, because the navigator falls back on its first screen when the session changes. */
function listRoutes(kind) {
  const routes = STACK_ROUTES.filter(({ kinds }) => kinds.includes(kind));
  const isRoot = ({ name }) => name === ROOT_ROUTE_NAMES[kind];
  return [...routes.filter(isRoot), ...routes.filter((route) => !isRoot(route))];
}

/** No form is open right after navigating to the bottom of the stack, so a reload loses nothing. */
function applyReleaseOnRootScreen(navigationState) {
  if (navigationState.routes.length === 1) applyDownloadedRelease();
}

export default function AppStack() {
  const { kind, isMember } = useSession();
  const { colors, scheme } = useTheme();
  const rootRouteName = ROOT_ROUTE_NAMES[kind];
  const linking = useMemo(() => createLinking(rootRouteName), [rootRouteName]);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page, card: colors.card } };

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={watchForRelease}
      onStateChange={applyReleaseOnRootScreen}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {isMember && <Stack.Screen name="Home" component={HomeTabs} />}
        {/* A new navigationKey removes the screens of the previous session kind from the stack. */}
        {listRoutes(kind).map((route) => (
          <Stack.Screen
            key={route.name}
            name={route.name}
            component={route.component}
            options={{ title: route.title }}
            navigationKey={route.survivesSessionChange ? undefined : rootRouteName}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
