import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo } from 'react';
import { useSession } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import { createLazyComponent } from '../services/lazyComponent';
import { applyDownloadedRelease, watchForRelease } from '../services/releaseUpdates';
import { createLinking, takeDeferredState } from './linking';
import { renderStackLayout } from './screenLayout';
import { extendStackRouter, listRoutes, ROOT_ROUTE_NAMES } from './sessionRoutes';

const Stack = createStackNavigator();
const HomeTabs = createLazyComponent(() => import('./HomeTabs'));

// Without `flex: 1` a card grows with its content in browsers, and the page scrolls instead of the list.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = { formatter: (options) => [options?.title, 'Bunkside'].filter(Boolean).join(' · ') };

export default function AppStack() {
  const { kind, isMember } = useSession();
  const { colors, scheme } = useTheme();
  const rootRouteName = ROOT_ROUTE_NAMES[kind];
  const linking = useMemo(() => createLinking(kind), [kind]);
  const navigationRef = useNavigationContainerRef();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page, card: colors.card } };

  useEffect(() => {
    const deferredState = isMember && takeDeferredState(kind);
    if (deferredState) navigationRef.resetRoot(deferredState);
  }, [isMember, kind, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={watchForRelease}
      onStateChange={applyDownloadedRelease}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderStackLayout}
        UNSTABLE_router={extendStackRouter}
      >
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
