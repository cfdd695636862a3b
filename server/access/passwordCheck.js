// Guesses for one hostel are checked one at a time, so each sees the failures before it. Counting an attempt
// first and refunding it afterwards would refuse correct passwords that arrive together from one IP address.
import {
  FAILURE_RETENTION_MS,
  getLockoutRemainingMs,
  MAX_ADDRESS_FAILURES,
  MAX_DEVICE_FAILURES,
} from '@bunkside/rules/lockout.js';
import { formatCount } from '@bunkside/rules/text.js';
import { MINUTE_MS } from '@bunkside/rules/time.js';
import { acquireAdvisoryLock } from '../database/advisoryLock.js';
import { createKeyedQueue } from '../database/keyedQueue.js';
import { queryRow, runTransaction } from '../database/queries.js';
import { createRateLimitError, HttpError, requireRecord } from '../http/errors.js';
import { verifyPassword } from '../sessions/secrets.js';
import { hashIpAddress } from './clientHashes.js';

const INCORRECT_PASSWORD_MESSAGE = 'Incorrect hostel password';

// Waiting here, and not on the advisory lock, keeps a burst of joins from occupying the connection pool.
const enqueueCheck = createKeyedQueue();

/** `lockoutMs` is positive when this failure started a lockout. */
export function createIncorrectPasswordError(lockoutMs = 0) {
  return new HttpError(401, 'incorrect_password', INCORRECT_PASSWORD_MESSAGE, {
    fields: { password: INCORRECT_PASSWORD_MESSAGE },
    ...(lockoutMs > 0 && { retryAfter: Math.ceil(lockoutMs / 1000) }),
  });
}

function createLockoutError(lockoutMs) {
  const waitTime = formatCount(Math.ceil(lockoutMs / MINUTE_MS), 'minute');
  return createRateLimitError(`Too many wrong passwords. Try again in ${waitTime}.`, lockoutMs, 'locked_out');
}

async function findLockoutMs(transaction, { hostelId, deviceHash, addressHash }, now) {
  const failures = await queryRow(
    transaction,
    `SELECT array_agg(failed_at ORDER BY failed_at) FILTER (WHERE device_hash = $2) AS device_times,
            array_agg(failed_at ORDER BY failed_at) FILTER (WHERE address_hash = $3) AS address_times
       FROM password_failures WHERE hostel_id = $1`,
    [hostelId, deviceHash, addressHash],
  );
  return Math.max(
    getLockoutRemainingMs(failures.device_times ?? [], MAX_DEVICE_FAILURES, now),
    getLockoutRemainingMs(failures.address_times ?? [], MAX_ADDRESS_FAILURES, now),
  );
}

async function checkPassword(transaction, { client, password, clock }) {
  await acquireAdvisoryLock(transaction, `guest_password:${client.hostelId}`);
  const now = clock.now();
  const lockoutMs = await findLockoutMs(transaction, client, now);
  if (lockoutMs > 0) throw createLockoutError(lockoutMs);

  const { password_hash: passwordHash } = requireRecord(
    await queryRow(transaction, 'SELECT password_hash FROM hostels WHERE id = $1 FOR KEY SHARE', [
      client.hostelId,
    ]),
  );
  if (await verifyPassword(passwordHash, password)) return { isCorrect: true, passwordHash };

  await transaction.query(
    'INSERT INTO password_failures (hostel_id, device_hash, address_hash, failed_at) VALUES ($1, $2, $3, $4)',
    [client.hostelId, client.deviceHash, client.addressHash, now],
  );
  return { isCorrect: false, lockoutMs: await findLockoutMs(transaction, client, now) };
}

/**
 * Resolves with the stored hash that `password` matched. Throws 401 when it is wrong and 429 during a lockout.
 * Without `deviceHash`, the device limit applies to `ipAddress`.
 */
export async function verifyGuestPassword(context, { hostelId, password, deviceHash, ipAddress }) {
  const { pool, clock, settings } = context;
  const addressHash = hashIpAddress(settings, hostelId, ipAddress);
  const client = { hostelId, deviceHash: deviceHash ?? addressHash, addressHash };
  const result = await enqueueCheck(hostelId, () =>
    runTransaction(pool, (transaction) => checkPassword(transaction, { client, password, clock })),
  );
  // Thrown after the commit, which stores the failure.
  if (!result.isCorrect) throw createIncorrectPasswordError(result.lockoutMs);
  return result.passwordHash;
}

export async function deleteOldPasswordFailures({ pool, clock }) {
  await pool.query('DELETE FROM password_failures WHERE failed_at < $1', [
    new Date(clock.now() - FAILURE_RETENTION_MS),
  ]);
}
