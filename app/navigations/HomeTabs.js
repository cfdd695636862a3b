import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { SHADOWS } from '../constants/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/typography';
import { useProfileBadgeCount } from '../hooks/useProfileBadgeCount';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { useUnreadCount } from '../hooks/useUnreadCount';
import ActivitiesScreen from '../screens/ActivitiesScreen';
import ChatRoomScreen from '../screens/ChatRoomScreen';
import InfoScreen from '../screens/InfoScreen';
import MyProfileScreen from '../screens/MyProfileScreen';
import { createLazyComponent, importWithRetry } from '../services/lazyComponent';
import { renderTabLayout } from './screenLayout';

const Tabs = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 64;
const MAX_BADGE_COUNT = 99;

const TABS = [
  { name: 'Info', icon: 'home-variant', component: InfoScreen },
  { name: 'Activities', icon: 'calendar-star', component: ActivitiesScreen },
  { name: 'Map', icon: 'map', component: createLazyComponent(() => import('../screens/HostelMapScreen')) },
  { name: 'Chat', icon: 'chat', component: ChatRoomScreen },
  { name: 'Profile', icon: 'account-circle', component: MyProfileScreen },
];

function getBadgeOptions(tabName, count) {
  if (!count) return { tabBarAccessibilityLabel: tabName };
  return {
    tabBarAccessibilityLabel: `${tabName}, ${count} new`,
    tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
  };
}

export default function HomeTabs() {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const badgeCounts = { Chat: useUnreadCount(), Profile: useProfileBadgeCount() };

  // Lets a cached activity open offline in a browser whose service worker is not installed yet.
  useEffect(() => {
    importWithRetry(() => import('../screens/ActivityDetailScreen'));
  }, []);

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={renderTabLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TEXT_VARIANTS.tiny,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarBackground: () => (
          <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill}>
            <View style={styles.blurOverlay} />
          </BlurView>
        ),
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: name,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primary' : 'muted'}
              />
            ),
            ...getBadgeOptions(name, badgeCounts[name]),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', paddingTop: 4, borderTopWidth: 0, elevation: 0, boxShadow: SHADOWS.bar },
  blurOverlay: { flex: 1, backgroundColor: colors.frosted },
  badge: { backgroundColor: colors.danger, color: colors.card, fontFamily: FONT_FAMILIES.bold, fontSize: 11 },
}));
