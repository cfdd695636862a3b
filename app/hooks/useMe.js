import { meApi } from '../services/api/meApi';
import { useSession } from './useSession';

/** Returns the query result for GET /me. SessionEffects keeps it fresh. */
export function useMe() {
  const { hasOpenSession } = useSession();
  return meApi.useGetMeQuery(undefined, { skip: !hasOpenSession, refetchOnMountOrArgChange: false });
}
