import { useIsFocused } from '@react-navigation/native';
import { Suspense } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';

/** Shows a skeleton while a browser downloads the screen's code. */
export function renderScreenLayout({ children, options }) {
  const fallback = (
    <Screen title={options.title} hideBack>
      <Skeleton />
    </Screen>
  );
  return <Suspense fallback={fallback}>{children}</Suspense>;
}

export function renderTabLayout(props) {
  return <TabScene>{renderScreenLayout(props)}</TabScene>;
}

function TabScene({ children }) {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && styles.inactiveScene]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Phones detach inactive tabs. Browsers only stack them, which leaves their controls in the tab order.
  inactiveScene: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
