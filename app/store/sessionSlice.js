import { createSelector, createSlice } from '@reduxjs/toolkit';
import { jwtDecode } from 'jwt-decode';

const SIGNED_OUT_STATE = { token: null, stayStatus: null };
const KINDS_BY_STAY_STATUS = {
  waiting: 'waitingGuest',
  active: 'guest',
  ended: 'endedGuest',
  declined: 'endedGuest',
};

/** "declined" exists only in the app: a stay that ended before this device saw it approved. */
function getEndedStayStatus(stayStatus) {
  return stayStatus === 'waiting' || stayStatus === 'declined' ? 'declined' : 'ended';
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT_STATE,
  reducers: {
    /** `stayStatus` is the membership's status, and is ignored for staff. */
    startSession: (state, { payload: { token, stayStatus = 'active' } }) => ({ token, stayStatus }),
    endSession: () => SIGNED_OUT_STATE,
    /** Adopts the state that another browser tab stored. The payload is null after that tab signed out. */
    adoptSession: (state, { payload }) => payload ?? SIGNED_OUT_STATE,
    setStayStatus(state, { payload }) {
      state.stayStatus = payload;
    },
    /** While true, access errors are ignored. startSession and endSession reset it. */
    setTokenRotating(state, { payload }) {
      state.isTokenRotating = payload;
    },
    /** Applies an error `code` from HTTP or the socket, unless `token` has been replaced since it was sent. */
    applyAccessError(state, { payload: { code, token } }) {
      if (!token || token !== state.token || state.isTokenRotating) return state;
      if (code === 'session_ended') return { ...SIGNED_OUT_STATE, revokedRole: jwtDecode(token).role };
      if (code === 'stay_ended') return { token, stayStatus: getEndedStayStatus(state.stayStatus) };
      if (code === 'approval_pending') return { token, stayStatus: 'waiting' };
      return state;
    },
  },
});

export const { startSession, endSession, adoptSession, setStayStatus, setTokenRotating, applyAccessError } =
  sessionSlice.actions;

function getSessionKind({ role, hostelId }, stayStatus) {
  if (!role) return 'signedOut';
  if (role === 'guest') return KINDS_BY_STAY_STATUS[stayStatus];
  return hostelId ? role : 'account';
}

export const selectSession = createSelector([(state) => state.session], ({ token, stayStatus }) => {
  const claims = token ? jwtDecode(token) : {};
  const kind = getSessionKind(claims, stayStatus);
  const isStaff = kind === 'staff' || kind === 'owner';
  return {
    kind,
    token,
    id: claims.sub,
    role: claims.role,
    hostelId: claims.hostelId,
    hasOpenSession: kind !== 'signedOut' && kind !== 'endedGuest',
    isMember: isStaff || kind === 'guest',
    isStaff,
    isOwner: kind === 'owner',
  };
});

export function selectIsDeclined(state) {
  return state.session.stayStatus === 'declined';
}

/** True after the server signed a guest out, until the next session or restart. */
export function selectWasGuestSignedOut(state) {
  return state.session.revokedRole === 'guest';
}

/** Identifies whose data the cache may hold. The cache is cleared whenever this value changes. */
export function selectCacheOwner(state) {
  const { hasOpenSession, id, hostelId } = selectSession(state);
  return hasOpenSession ? `${id}:${hostelId}` : null;
}
