import { findGuestDevice } from '../access/deviceRestrictions.js';
import { queryRow } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';

const SELECT_REPORTED_DEVICE = `
  SELECT hostel_id AS "hostelId", guest_device_hash AS "deviceHash"
    FROM reports WHERE hostel_id = $1 AND guest_id = $2 LIMIT 1`;

/** Returns the device to bar or mute for `guestId`, or throws 404. After "Delete my data", an open report supplies it. */
export async function findRestrictableDevice(database, { hostelId, guestId }) {
  const device = await findGuestDevice(database, { hostelId, guestId });
  return device ?? requireRecord(await queryRow(database, SELECT_REPORTED_DEVICE, [hostelId, guestId]));
}
