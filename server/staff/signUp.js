import { queryRow, runTransaction } from '../database/queries.js';
import { createFieldError } from '../http/errors.js';
import { hashPassword } from '../sessions/secrets.js';
import { findAccountById } from './accounts.js';
import { limitInviteAttempts, redeemInvite } from './inviteRedemption.js';
import { getStaffRateLimits } from './rateLimits.js';

/** One transaction, so that a refused `inviteCode` leaves no account behind. */
async function insertAccount({ pool, clock }, { name, email, password, inviteCode }) {
  const passwordHash = await hashPassword(password);
  const now = clock.now();
  return runTransaction(pool, async (transaction) => {
    const user = await queryRow(
      transaction,
      `INSERT INTO users (name, email, password_hash, created_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (email) DO NOTHING RETURNING id`,
      [name, email, passwordHash, now],
    );
    if (!user) {
      throw createFieldError(
        409,
        'email_taken',
        'email',
        'This email already has an account. Sign in instead.',
      );
    }
    if (inviteCode) await redeemInvite(transaction, { userId: user.id, inviteCode, now });
    return findAccountById(transaction, user.id);
  });
}

export async function createAccount(context, { ipAddress, ...input }) {
  await getStaffRateLimits(context).signUpByIp.consume(ipAddress);
  if (!input.inviteCode) return insertAccount(context, input);
  return limitInviteAttempts(context, ipAddress, () => insertAccount(context, input));
}
