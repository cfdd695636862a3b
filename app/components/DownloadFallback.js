import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { useAction } from '../hooks/useAction';
import { useIsOffline } from '../hooks/useIsOffline';
import { pingServer } from '../services/httpClient';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

const SLOW_DOWNLOAD_MS = 5000;

// Only a reload restarts a stalled download. Offline, it would replace the app with the browser's error page.
async function reloadIfOnline() {
  await pingServer();
  await reloadAppAsync();
}

/** The Suspense fallback of a lazy component: a Skeleton, and then a message if the download is slow. */
export default function DownloadFallback(skeletonProps) {
  const isOffline = useIsOffline();
  const [isSlow, setIsSlow] = useState(false);
  const [reloadApp, isReloading] = useAction(reloadIfOnline);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_DOWNLOAD_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return <Skeleton {...skeletonProps} />;
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'timer-sand'}
      tone="warning"
      title={isOffline ? 'No connection' : 'Still loading'}
      message="This will open once it has downloaded."
      action={{ label: 'Try again', busy: isReloading, onPress: reloadApp }}
    />
  );
}
