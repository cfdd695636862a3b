import { FORMER_GUEST_NAME } from '@bunkside/rules/displayName.js';
import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { queryRow, queryRows } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import { acquireAdvisoryLock } from './advisoryLock.js';

/** Serialises the joins, check-outs and removals of one device. Returns its open membership row, if any. */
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

export async function requireDeviceApproval(database, { hostelId, deviceHash }) {
  await database.query(
    `INSERT INTO device_restrictions (hostel_id, device_hash, approval_required) VALUES ($1, $2, true)
     ON CONFLICT (hostel_id, device_hash) DO UPDATE SET approval_required = true`,
    [hostelId, deviceHash],
  );
}

export async function clearDeviceApproval(database, { hostelId, deviceHash }) {
  await database.query(
    'UPDATE device_restrictions SET approval_required = false WHERE hostel_id = $1 AND device_hash = $2',
    [hostelId, deviceHash],
  );
}

export async function barDevice(database, { hostelId, deviceHash }, now) {
  await database.query(
    `INSERT INTO device_restrictions (hostel_id, device_hash, barred_at) VALUES ($1, $2, $3)
     ON CONFLICT (hostel_id, device_hash) DO UPDATE SET barred_at = $3`,
    [hostelId, deviceHash, now],
  );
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

export async function liftBar(database, { hostelId, barId }) {
  requireRecord(
    await queryRow(
      database,
      'UPDATE device_restrictions SET barred_at = NULL WHERE id = $1 AND hostel_id = $2 RETURNING id',
      [barId, hostelId],
    ),
  );
}
