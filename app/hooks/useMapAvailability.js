import { useCallback, useState } from 'react';
import { placeApi } from '../services/api/placeApi';
import { useIsOffline } from './useIsOffline';

/**
 * Returns `{ status, config, hasGeocoder, reportFailure, retry }`.
 * `status` is loading, ready, offline, disabled or failed.
 * A reported failure lasts until the config is next fetched, which `retry` and reconnecting both cause.
 */
export function useMapAvailability() {
  const { data: config, isError, fulfilledTimeStamp, refetch } = placeApi.useGetMapConfigQuery();
  const isOffline = useIsOffline();
  const [failedAtMs, setFailedAtMs] = useState(0);
  const reportFailure = useCallback(() => setFailedAtMs(Date.now()), []);

  function getStatus() {
    if (config?.enabled === false) return 'disabled';
    if (isOffline) return 'offline';
    if (!config) return isError ? 'failed' : 'loading';
    return failedAtMs >= fulfilledTimeStamp ? 'failed' : 'ready';
  }

  // Search is still attempted when the config fails to load.
  const hasGeocoder = config?.hasGeocoder ?? isError;

  return { status: getStatus(), config, hasGeocoder, reportFailure, retry: refetch };
}
