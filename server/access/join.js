import { queryRow, runTransaction } from '../database/queries.js';
import { findOwnMembership } from '../profiles/ownRecord.js';
import { assertNoBlockedWords } from '../safety/blockedWords.js';
import { generateSecretKey } from '../sessions/secrets.js';
import { hashDeviceId } from './clientHashes.js';
import { endExpiredStays } from './endStay.js';
import { createInvalidJoinKeyError } from './hostelDirectory.js';
import { createIncorrectPasswordError, verifyGuestPassword } from './passwordCheck.js';
import { startOrResumeStay } from './startStay.js';

/**
 * Returns the hostel that still has `joinKey` or `passwordHash`. The share lock makes a concurrent password
 * change wait, so that its "sign all guests out" also covers this guest.
 */
async function lockHostel(transaction, { hostelId, joinKey, passwordHash }) {
  const hostel = await queryRow(
    transaction,
    `SELECT id, timezone, approval_required, listed FROM hostels
      WHERE id = $1 AND (join_key = $2 OR password_hash = $3) FOR SHARE`,
    [hostelId, joinKey, passwordHash],
  );
  if (!hostel) throw joinKey ? createInvalidJoinKeyError() : createIncorrectPasswordError();
  return hostel;
}

/** `input` has been cast by guestJoinSchema. Resolves with `{ token, membership }`. */
export async function joinHostel(context, input, ipAddress) {
  const { hostelId, joinKey, password, deviceUserId, ...details } = input;
  const deviceHash = deviceUserId ? hashDeviceId(context.settings, hostelId, deviceUserId) : null;
  const passwordHash = joinKey
    ? null
    : await verifyGuestPassword(context, { hostelId, password, deviceHash, ipAddress });

  await endExpiredStays(context, hostelId);
  const now = context.clock.now();
  return runTransaction(context.pool, async (transaction) => {
    const hostel = await lockHostel(transaction, { hostelId, joinKey, passwordHash });
    await assertNoBlockedWords(transaction, hostelId, { displayName: details.displayName });
    // A client that sends no device id gets a stay that nothing can resume.
    const guest = { ...details, deviceHash: deviceHash ?? generateSecretKey() };
    const { id, session_version: sessionVersion } = await startOrResumeStay(transaction, {
      hostel,
      guest,
      now,
    });
    return {
      token: context.tokens.sign({ id, role: 'guest', hostelId, sessionVersion }),
      membership: await findOwnMembership(transaction, id, now),
    };
  });
}

/** Records that a guest who is already in scanned their hostel's code, which renews the 30-night limit. */
export async function recordOwnScan({ pool, clock }, session, joinKey) {
  const { rowCount } = await pool.query(
    `UPDATE memberships SET verified_at = $3 FROM hostels
      WHERE memberships.id = $1 AND hostels.id = memberships.hostel_id AND hostels.join_key = $2`,
    [session.id, joinKey, clock.now()],
  );
  if (rowCount === 0) throw createInvalidJoinKeyError();
}
