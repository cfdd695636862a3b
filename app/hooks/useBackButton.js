import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { interceptHistoryNavigation } from '../services/browser/history';

/** Makes Android's back action and the browser's Back call `onBack` instead of navigating, while focused. */
export function useBackButton(onBack) {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isFocused) return undefined;
    if (Platform.OS !== 'android') return interceptHistoryNavigation(() => handleBack());
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
