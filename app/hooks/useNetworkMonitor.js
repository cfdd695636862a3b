import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { baseApi } from '../services/api/baseApi';
import { checkConnection } from '../store/checkConnection';
import { setOffline } from '../store/networkSlice';
import { useIsOffline } from './useIsOffline';

const OFFLINE_POLL_INTERVAL_MS = 4000;

// NetInfo's own reachability check polls a third-party host. checkConnection asks our server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tracks connectivity, and refetches subscribed queries when the app returns to the foreground. */
export function useNetworkMonitor() {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        dispatch(isConnected === false ? setOffline(true) : checkConnection());
      }),
    [dispatch],
  );

  useEffect(() => {
    const { onFocus, onFocusLost } = baseApi.internalActions;
    const subscription = AppState.addEventListener('change', (appState) => {
      dispatch(appState === 'active' ? onFocus() : onFocusLost());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!isOffline) return undefined;
    const timer = setInterval(() => dispatch(checkConnection()), OFFLINE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline]);
}
