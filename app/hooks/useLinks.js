import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { OFFLINE_MESSAGE } from '../services/httpClient';
import { openDirections, openInAppBrowser } from '../services/links';
import { showToast } from '../services/toast';
import { selectIsOffline } from '../store/networkSlice';

/** Returns the link openers that need a network. Offline, they show a toast and resolve with null. */
export function useLinks() {
  const store = useStore();
  return useMemo(() => {
    const requireNetwork = (openLink) => async (target) => {
      if (!selectIsOffline(store.getState())) return openLink(target);
      showToast(OFFLINE_MESSAGE);
      return null;
    };
    return {
      openDirections: requireNetwork(openDirections),
      openInAppBrowser: requireNetwork(openInAppBrowser),
    };
  }, [store]);
}
