import { queryRow } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';

/** Mutes the guest's device, so that joining again does not lift it. A null `mutedUntil` unmutes. */
export async function setMute(database, { hostelId, guestId, mutedUntil }) {
  const restriction = await queryRow(
    database,
    `INSERT INTO device_restrictions (hostel_id, device_hash, muted_until)
     SELECT hostel_id, device_hash, $3 FROM memberships WHERE hostel_id = $1 AND id = $2
     ON CONFLICT (hostel_id, device_hash) DO UPDATE SET muted_until = excluded.muted_until
     RETURNING id`,
    [hostelId, guestId, mutedUntil],
  );
  requireRecord(restriction);
}
