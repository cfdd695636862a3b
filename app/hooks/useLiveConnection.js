import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { startLiveConnection } from '../store/liveConnection';
import { useSession } from './useSession';

/** Keeps the socket open while the session belongs to a hostel. */
export function useLiveConnection() {
  const store = useStore();
  const { hostelId } = useSession();

  useEffect(() => {
    if (!hostelId) return undefined;
    const connection = startLiveConnection(store);
    // A socket can stall in the background without closing. iOS's brief "inactive" state does not affect it.
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && wasInBackground) connection.reconnect();
      if (appState !== 'inactive') wasInBackground = appState === 'background';
    });
    return () => {
      subscription.remove();
      connection.stop();
    };
  }, [store, hostelId]);
}
