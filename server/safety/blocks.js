// A block follows the blocked guest's device: each later stay of that device inherits a copy of the row.
import { FORMER_GUEST_NAME } from '@bunkside/rules/displayName.js';
import { findGuestDevice, lockDevice } from '../access/deviceRestrictions.js';
import { queryRow, queryRows, runTransaction } from '../database/queries.js';
import { HttpError, requireRecord } from '../http/errors.js';

const SELECT_BLOCKED_IDS = {
  name: 'select_blocked_ids',
  text: `SELECT blocked_id AS id FROM blocks WHERE blocker_id = $1
         UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = $1`,
};

/** Returns the ids of the guests whom `personId` has blocked, and of those who have blocked `personId`. */
export async function listBlockedIds(database, personId) {
  const rows = await queryRows(database, SELECT_BLOCKED_IDS, [personId]);
  return rows.map(({ id }) => id);
}

/** Omits inherited blocks, which would tell `session` who else has used a blocked guest's device. */
export function listBlockedGuests(database, session) {
  return queryRows(
    database,
    `SELECT blocked_id AS id, coalesce(display_name, $2) AS "displayName"
       FROM blocks LEFT JOIN memberships ON memberships.id = blocked_id
      WHERE blocker_id = $1 AND NOT inherited ORDER BY display_name`,
    [session.id, FORMER_GUEST_NAME],
  );
}

/** Applies current guests' blocks of a device to its membership row `stay`. The caller has run lockDevice. */
export async function inheritBlocks(transaction, stay) {
  await transaction.query(
    `INSERT INTO blocks (hostel_id, blocker_id, blocked_id, blocked_device_hash, inherited)
     SELECT blocks.hostel_id, blocker_id, $3, blocked_device_hash, true
       FROM blocks JOIN memberships blockers ON blockers.id = blocker_id
      WHERE blocks.hostel_id = $1 AND blocked_device_hash = $2 AND blockers.status <> 'ended' AND blocker_id <> $3
     ON CONFLICT DO NOTHING`,
    [stay.hostel_id, stay.device_hash, stay.id],
  );
}

/** Accepts a guest whose stay has ended, since their messages are still in the chat. */
export async function blockGuest(pool, { id: blockerId, hostelId }, guestId) {
  if (guestId === blockerId) throw new HttpError(400, 'invalid', 'You can’t block yourself.');
  await runTransaction(pool, async (transaction) => {
    const device = requireRecord(await findGuestDevice(transaction, { hostelId, guestId }));
    const openStay = await lockDevice(transaction, device);
    await transaction.query(
      `INSERT INTO blocks (hostel_id, blocker_id, blocked_id, blocked_device_hash) VALUES ($1, $2, $3, $4)
       ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET inherited = false`,
      [hostelId, blockerId, guestId, device.deviceHash],
    );
    if (openStay) await inheritBlocks(transaction, openStay);
  });
}

/** Unblocks every stay of the guest's device. */
export async function unblockGuest(database, session, guestId) {
  const block = await queryRow(
    database,
    `DELETE FROM blocks
      WHERE blocker_id = $1
        AND blocked_device_hash = (SELECT blocked_device_hash FROM blocks WHERE blocker_id = $1 AND blocked_id = $2)
     RETURNING blocked_id`,
    [session.id, guestId],
  );
  requireRecord(block);
}
