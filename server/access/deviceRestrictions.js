import { FORMER_GUEST_NAME } from '@bunkside/rules/displayName.js';
import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { acquireAdvisoryLock } from '../database/advisoryLock.js';
import { queryRow, queryRows } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';

/** Returns the `{ hostelId, deviceHash }` of the membership `guestId`, or undefined. */
export function findGuestDevice(database, { hostelId, guestId }) {
  return queryRow(
    database,
    'SELECT hostel_id AS "hostelId", device_hash AS "deviceHash" FROM memberships WHERE hostel_id = $1 AND id = $2',
    [hostelId, guestId],
  );
}

/** Serializes the joins, blocks and removals of one device. Returns its open membership row, if any. */
export async function lockDevice(transaction, { hostelId, deviceHash }) {
  await acquireAdvisoryLock(transaction, `device:${deviceHash}`);
  return queryRow(
    transaction,
    `SELECT * FROM memberships WHERE hostel_id = $1 AND device_hash = $2 AND status <> 'ended' FOR NO KEY UPDATE`,
    [hostelId, deviceHash],
  );
}

export function findRestrictions(database, { hostelId, deviceHash }) {
  return queryRow(database, 'SELECT * FROM device_restrictions WHERE hostel_id = $1 AND device_hash = $2', [
    hostelId,
    deviceHash,
  ]);
}

async function upsertRestriction(database, { hostelId, deviceHash }, columnName, value) {
  await database.query(
    `INSERT INTO device_restrictions (hostel_id, device_hash, ${columnName}) VALUES ($1, $2, $3)
     ON CONFLICT (hostel_id, device_hash) DO UPDATE SET ${columnName} = $3`,
    [hostelId, deviceHash, value],
  );
}

export function requireDeviceApproval(database, device) {
  return upsertRestriction(database, device, 'approval_required', true);
}

export async function clearDeviceApproval(database, { hostelId, deviceHash }) {
  await database.query(
    'UPDATE device_restrictions SET approval_required = false WHERE hostel_id = $1 AND device_hash = $2',
    [hostelId, deviceHash],
  );
}

/** A null `mutedUntil` unmutes. */
export function setDeviceMute(database, device, mutedUntil) {
  return upsertRestriction(database, device, 'muted_until', mutedUntil);
}

export function barDevice(database, device, now) {
  return upsertRestriction(database, device, 'barred_at', now);
}

/** A bar stores no name, so that "Delete my data" leaves none. The device's latest stay supplies it. */
export async function listBars(database, { hostelId, timezone }) {
  const rows = await queryRows(
    database,
    `SELECT id, barred_at,
            (SELECT display_name FROM memberships
              WHERE hostel_id = bars.hostel_id AND device_hash = bars.device_hash
              ORDER BY joined_at DESC LIMIT 1) AS display_name
       FROM device_restrictions bars WHERE hostel_id = $1 AND barred_at IS NOT NULL ORDER BY barred_at DESC`,
    [hostelId],
  );
  return rows.map((row) => ({
    id: row.id,
    displayName: row.display_name ?? FORMER_GUEST_NAME,
    barredAt: formatTimestamp(row.barred_at, timezone),
  }));
}

export async function removeBar(database, { hostelId, barId }) {
  requireRecord(
    await queryRow(
      database,
      'UPDATE device_restrictions SET barred_at = NULL WHERE id = $1 AND hostel_id = $2 RETURNING id',
      [barId, hostelId],
    ),
  );
}
