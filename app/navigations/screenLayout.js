import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { Suspense, useCallback, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import DownloadFallback from '../components/DownloadFallback';
import Screen from '../components/Screen';
import { captureKeyboardFocus } from '../services/browser/keyboardFocus';

export function renderStackLayout({ children, options }) {
  return <StackScene title={options.title}>{children}</StackScene>;
}

export function renderTabLayout({ children, options }) {
  return <TabScene title={options.title}>{children}</TabScene>;
}

/** Returns the keyboard focus to the button that opened the next screen, once that screen closes. */
function useFocusRestoration() {
  const restoreFocusRef = useRef(null);
  useFocusEffect(
    useCallback(() => {
      restoreFocusRef.current?.();
      return () => {
        restoreFocusRef.current = captureKeyboardFocus();
      };
    }, []),
  );
}

function StackScene({ title, children }) {
  useFocusRestoration();
  return <Suspense fallback={<DownloadingScreen title={title} />}>{children}</Suspense>;
}

function TabScene({ title, children }) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.scene, !isFocused && styles.inactiveScene]}>
      <Suspense fallback={<DownloadingScreen title={title} hideBack />}>{children}</Suspense>
    </View>
  );
}

function DownloadingScreen(headerProps) {
  return (
    <Screen {...headerProps}>
      <DownloadFallback />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Phones detach inactive tabs. Browsers only stack them, which leaves their controls in the tab order.
  inactiveScene: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
