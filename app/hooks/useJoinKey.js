import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { getJoinKey, subscribeToJoinKey } from '../services/joinLink';

/** Returns the key of the QR code that was scanned and not used yet, or null. */
export function useJoinKey() {
  return useSyncExternalStore(subscribeToJoinKey, getJoinKey);
}

/** Reopens Join after a scan whose stored session turned out to have ended, which resets the stack. */
export function useResumeScan() {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (getJoinKey()) navigation.navigate('GuestJoin');
    }, [navigation]),
  );
}
