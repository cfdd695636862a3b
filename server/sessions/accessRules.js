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
