// The owner's controls: the guest password, the QR key and the approval switch.
import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { queryRow, runTransaction } from '../database/queries.js';
import { createValidationError, requireRecord } from '../http/errors.js';
import { incrementInsight } from '../insights/counters.js';
import { generateSecretKey, hashPassword, verifyPassword } from '../sessions/secrets.js';

async function findAccessColumns(database, hostelId) {
  return requireRecord(
    await queryRow(
      database,
      `SELECT name, password_hash, password_changed_at, join_key, approval_required, listed
         FROM hostels WHERE id = $1`,
      [hostelId],
    ),
  );
}

export async function findAccessSettings({ pool, settings }, { hostelId, timezone }) {
  const hostel = await findAccessColumns(pool, hostelId);
  return {
    hostelName: hostel.name,
    // Browsers never send a fragment, so the key stays out of server and proxy logs.
    joinUrl: `${settings.publicUrl}/app/join#${hostel.join_key}`,
    approvalRequired: hostel.approval_required,
    listed: hostel.listed,
    passwordChangedAt: formatTimestamp(hostel.password_changed_at, timezone),
  };
}

export async function replaceJoinKey(database, hostelId) {
  await database.query('UPDATE hostels SET join_key = $2 WHERE id = $1', [hostelId, generateSecretKey()]);
}

export async function changeGuestPassword({ pool, clock }, hostelId, { password, signOutGuests }) {
  const { password_hash: currentHash } = await findAccessColumns(pool, hostelId);
  if (await verifyPassword(currentHash, password)) {
    throw createValidationError({ password: 'That is the current password. Choose a new one.' });
  }

  const passwordHash = await hashPassword(password);
  await runTransaction(pool, async (transaction) => {
    await transaction.query('UPDATE hostels SET password_hash = $2, password_changed_at = $3 WHERE id = $1', [
      hostelId,
      passwordHash,
      clock.now(),
    ]);
    await replaceJoinKey(transaction, hostelId);
    if (!signOutGuests) return;
    // The token of an ended stay stays valid, because DELETE /me accepts it.
    await transaction.query(
      `UPDATE memberships SET session_version = session_version + 1 WHERE hostel_id = $1 AND status <> 'ended'`,
      [hostelId],
    );
  });
}

/** Turning approval off admits the waiting guests, except those whose own device needs approval. */
export async function setApprovalRequired({ pool, clock }, { hostelId, timezone }, approvalRequired) {
  await runTransaction(pool, async (transaction) => {
    await transaction.query('UPDATE hostels SET approval_required = $2 WHERE id = $1', [
      hostelId,
      approvalRequired,
    ]);
    if (approvalRequired) return;
    const { rowCount: amount } = await transaction.query(
      `UPDATE memberships SET status = 'active'
        WHERE hostel_id = $1 AND status = 'waiting'
          AND NOT EXISTS (SELECT FROM device_restrictions
                           WHERE hostel_id = $1 AND device_hash = memberships.device_hash AND approval_required)`,
      [hostelId],
    );
    if (amount === 0) return;
    await incrementInsight(transaction, {
      hostelId,
      timezone,
      now: clock.now(),
      metric: 'guestsJoined',
      amount,
    });
  });
}
