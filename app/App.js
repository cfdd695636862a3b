import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import AppFrame from './components/AppFrame';
import ErrorBoundary from './components/ErrorBoundary';
import ConfirmHost from './components/Modal/ConfirmHost';
import DoubleTapGuard from './components/Modal/DoubleTapGuard';
import SessionEffects from './components/SessionEffects';
import { FONT_ASSETS } from './constants/typography';
import { ThemeProvider } from './hooks/useTheme';
import AppStack from './navigations/AppStack';
import { retryFailedFonts } from './services/browser/fontRetry';
import { KeyboardProvider } from './services/keyboard';
import { createStore } from './store/createStore';

SplashScreen.preventAutoHideAsync();
retryFailedFonts();

export default function App() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [store, setStore] = useState(null);
  const isReady = store !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    createStore().then(setStore);
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <StoreProvider store={store}>
      <ThemeProvider>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <AppFrame>
              <SessionEffects />
              <ErrorBoundary>
                <ConfirmHost />
                <AppStack />
              </ErrorBoundary>
              <DoubleTapGuard />
            </AppFrame>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </StoreProvider>
  );
}
