import { runTransaction } from '../database/queries.js';
import { createFieldError, requireRecord } from '../http/errors.js';
import { hashPassword, verifyPassword } from '../sessions/secrets.js';
import { findAccountById } from './accounts.js';
import { getStaffRateLimits, limitFailedAttempts } from './rateLimits.js';

/** Throws 401 on `fieldName` unless `password` is the current password of `userId`. */
export function assertCurrentPassword(context, { userId, password, fieldName }) {
  const counters = [{ limit: getStaffRateLimits(context).passwordCheckByUser, key: userId }];
  return limitFailedAttempts(counters, async () => {
    const account = requireRecord(await findAccountById(context.pool, userId));
    const isCorrect = await verifyPassword(account.password_hash, password);
    if (!isCorrect) throw createFieldError(401, 'incorrect_password', fieldName, 'Incorrect password');
  });
}

/** Stores `passwordHash`, invalidates the user's tokens and reset links, and returns the updated account. */
export async function replacePasswordHash(transaction, userId, passwordHash) {
  await transaction.query(
    'UPDATE users SET password_hash = $2, session_version = session_version + 1 WHERE id = $1',
    [userId, passwordHash],
  );
  await transaction.query('DELETE FROM password_resets WHERE user_id = $1', [userId]);
  return requireRecord(await findAccountById(transaction, userId));
}

export async function changePassword(context, userId, { currentPassword, password }) {
  await assertCurrentPassword(context, { userId, password: currentPassword, fieldName: 'currentPassword' });
  const passwordHash = await hashPassword(password);
  return runTransaction(context.pool, (transaction) =>
    replacePasswordHash(transaction, userId, passwordHash),
  );
}
