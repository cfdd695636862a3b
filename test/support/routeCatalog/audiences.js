// Stated here independently of the server's access rules, so that a change to either fails a test.
export const OWNER = ['owner'];
export const STAFF = ['staff', ...OWNER];
export const STAFF_ACCOUNTS = ['account', ...STAFF];
export const GUESTS = ['guest'];
export const OPEN_STAYS = ['waitingGuest', ...GUESTS];
export const MEMBERS = [...GUESTS, ...STAFF];
export const OPEN_SESSIONS = [...OPEN_STAYS, ...STAFF_ACCOUNTS];
export const ALL_SESSIONS = ['endedGuest', ...OPEN_SESSIONS];
export const EVERYONE = ['nobody', 'removedStaff', ...ALL_SESSIONS];
