import { HttpError } from '../http/errors.js';

/** Maps each access rule to the session kinds that it admits. "public" reads no session at all. */
export const SESSION_KINDS_BY_RULE = {
  public: null,
  anySession: ['endedGuest', 'waitingGuest', 'guest', 'account', 'staff', 'owner'],
  openSession: ['waitingGuest', 'guest', 'account', 'staff', 'owner'],
  openStay: ['waitingGuest', 'guest'],
  member: ['guest', 'staff', 'owner'],
  guest: ['guest'],
  staffAccount: ['account', 'staff', 'owner'],
  staff: ['staff', 'owner'],
  owner: ['owner'],
};

/** Returns the Fastify route options that state who may call the route. */
export function allowAccess(accessRule) {
  return { config: { accessRule } };
}

/** Returns the 401 or 403 error for a `session` that `accessRule` does not admit, and otherwise null. */
export function findAccessError(session, accessRule) {
  if (!session) return new HttpError(401, 'session_ended', 'Please sign in again.');
  if (SESSION_KINDS_BY_RULE[accessRule].includes(session.kind)) return null;
  if (session.kind === 'endedGuest') return new HttpError(401, 'stay_ended', 'Your stay has ended');
  if (session.kind === 'waitingGuest')
    return new HttpError(403, 'approval_pending', 'Reception has not let you in yet.');
  return new HttpError(403, 'forbidden', 'You don’t have permission to do that.');
}

export function assertAccess(session, accessRule) {
  const error = findAccessError(session, accessRule);
  if (error) throw error;
}
