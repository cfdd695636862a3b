import { queryRows } from '../database/queries.js';

const SELECT_SESSIONS = {
  name: 'select_sessions',
  text: `
    SELECT subject.*, hostels.timezone,
           (SELECT min(access_ends_at) FROM memberships
             WHERE hostel_id = subject.hostel_id AND status <> 'ended') <= $3 AS has_expired_stays
      FROM (SELECT id, 'guest' AS role, hostel_id, display_name AS name, photo_url, session_version,
                   status, access_ends_at, device_hash
              FROM memberships WHERE id = ANY($1)
            UNION ALL
            SELECT id, role, hostel_id, name, photo_url, session_version, NULL, NULL, NULL
              FROM users LEFT JOIN staff_members ON user_id = id WHERE id = ANY($2)) subject
      LEFT JOIN hostels ON hostels.id = subject.hostel_id`,
};

function getSessionKind(row, now) {
  if (row.role !== 'guest') return row.role ?? 'account';
  if (row.status === 'ended' || row.access_ends_at <= now) return 'endedGuest';
  return row.status === 'waiting' ? 'waitingGuest' : 'guest';
}

function buildSession(claims, row, now) {
  if (!row || row.session_version !== claims.sessionVersion) return null;
  if (claims.hostelId !== null && claims.hostelId !== row.hostel_id) return null;
  return {
    id: row.id,
    kind: getSessionKind(row, now),
    role: row.role ?? 'staff',
    hostelId: row.hostel_id,
    name: row.name,
    photoUrl: row.photo_url,
    timezone: row.timezone,
    sessionVersion: row.session_version,
    accessEndsAt: row.access_ends_at,
    deviceHash: row.device_hash,
    hasExpiredStays: row.has_expired_stays === true,
  };
}

/** Checks verified token claims against the database. Returns a session, or null, for each item of `claimsList`. */
export async function loadSessions({ pool, clock }, claimsList) {
  const now = clock.now();
  const membershipIds = claimsList.filter(({ role }) => role === 'guest').map(({ sub }) => sub);
  const userIds = claimsList.filter(({ role }) => role !== 'guest').map(({ sub }) => sub);
  const rows = await queryRows(pool, SELECT_SESSIONS, [membershipIds, userIds, now]);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return claimsList.map((claims) => buildSession(claims, rowsById.get(claims.sub), now));
}
