import { meApi } from '../services/api/meApi';
import { useSession } from './useSession';

/** Returns the query result for GET /me. SessionEffects keeps it fresh. */
export function useMe() {
  const { kind } = useSession();
  const hasOpenSession = kind !== 'signedOut' && kind !== 'endedGuest';
  return meApi.useGetMeQuery(undefined, { skip: !hasOpenSession, refetchOnMountOrArgChange: false });
}
