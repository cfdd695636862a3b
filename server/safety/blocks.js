import { queryRow, queryRows } from '../database/queries.js';
import { HttpError, requireRecord } from '../http/errors.js';

/** Lists the guests whom `session` blocked, never those who blocked `session`. */
export function listBlockedGuests(database, session) {
  return queryRows(
    database,
    `SELECT id, display_name AS "displayName"
       FROM blocks JOIN memberships ON id = blocked_id
      WHERE blocker_id = $1 ORDER BY display_name`,
    [session.id],
  );
}

/** Accepts a guest whose stay has ended, since their messages are still in the chat. */
export async function blockGuest(database, session, guestId) {
  if (guestId === session.id) throw new HttpError(400, 'invalid', 'You can’t block yourself.');
  const guest = await queryRow(
    database,
    `WITH guest AS (SELECT id FROM memberships WHERE hostel_id = $1 AND id = $3 FOR KEY SHARE),
          inserted AS (INSERT INTO blocks (hostel_id, blocker_id, blocked_id)
                       SELECT $1, $2, id FROM guest ON CONFLICT DO NOTHING)
     SELECT id FROM guest`,
    [session.hostelId, session.id, guestId],
  );
  requireRecord(guest);
}

export async function unblockGuest(database, session, guestId) {
  const block = await queryRow(
    database,
    'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2 RETURNING blocked_id',
    [session.id, guestId],
  );
  requireRecord(block);
}
