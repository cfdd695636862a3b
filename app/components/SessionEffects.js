import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useLiveConnection } from '../hooks/useLiveConnection';
import { useNetworkMonitor } from '../hooks/useNetworkMonitor';
import { useSession } from '../hooks/useSession';
import { activityApi } from '../services/api/activityApi';
import { hostelApi } from '../services/api/hostelApi';
import { meApi } from '../services/api/meApi';
import { placeApi } from '../services/api/placeApi';
import { sessionApi } from '../services/api/sessionApi';
import { tagCrashReports } from '../services/crashReports';
import { startSession } from '../store/sessionSlice';
import RecentSignupLists from './signups/RecentSignupLists';

/** Runs the background work of the current session. Renders nothing. */
export default function SessionEffects() {
  const { hasOpenSession, id, hostelId } = useSession();
  useNetworkMonitor();
  useEffect(() => {
    tagCrashReports(hostelId);
  }, [hostelId]);
  if (!hasOpenSession) return null;
  return <OpenSessionEffects key={`${id}:${hostelId}`} />;
}

function OpenSessionEffects() {
  const store = useStore();
  const { role, hostelId, isMember } = useSession();
  useLiveConnection();

  // These subscriptions fill the offline cache whether or not their tabs are opened.
  const { data: me } = meApi.useGetMeQuery();
  hostelApi.endpoints.getHostel.useQuerySubscription(hostelId, { skip: !isMember });
  activityApi.endpoints.getActivities.useQuerySubscription(undefined, { skip: !isMember });
  placeApi.endpoints.getPlaces.useQuerySubscription(undefined, { skip: !isMember });

  // Renews a staff token's expiry on each start, and its claims when the role or the hostel changes.
  const staffClaimsKey = role !== 'guest' && me ? `${me.role}:${me.hostelId}` : null;
  useEffect(() => {
    if (staffClaimsKey) refreshToken(store);
  }, [store, staffClaimsKey]);
  return <RecentSignupLists />;
}

async function refreshToken({ dispatch, getState }) {
  const { token } = getState().session;
  const { data } = await dispatch(sessionApi.endpoints.refreshToken.initiate(undefined, { track: false }));
  if (data && getState().session.token === token) dispatch(startSession({ token: data.token }));
}
