import { createHash } from 'node:crypto';
import { RESET_LINK_LIFETIME_MINUTES } from '@bunkside/rules/staffAccounts.js';
import { MINUTE_MS } from '@bunkside/rules/time.js';
import { queryRow, runTransaction } from '../database/queries.js';
import { HttpError } from '../http/errors.js';
import { enqueueJob } from '../jobs/queue.js';
import { sendQueuedMail } from '../mail/mailQueue.js';
import { generateSecretKey, hashPassword } from '../sessions/secrets.js';
import { findAccountByEmail, findAccountById } from './accounts.js';
import { replacePasswordHash } from './passwords.js';
import { getStaffRateLimits } from './rateLimits.js';

function hashResetToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

function createInvalidLinkError() {
  return new HttpError(400, 'invalid_reset_link', 'This link has expired or was already used.');
}

/** Runs the same statements whether or not `email` has an account, so that the timing reveals nothing. */
export async function requestPasswordReset(context, { email, ipAddress }) {
  const limits = getStaffRateLimits(context);
  await limits.resetByIp.consume(ipAddress);
  await limits.resetByEmail.consume(email);
  const account = await findAccountByEmail(context.pool, email);
  await enqueueJob(context.pool, 'send_password_reset', { userId: account?.id ?? null });
}

/** The job task. It generates the token itself, so that the queue's payload never holds one. */
export async function sendPasswordResetMail(context, { userId }) {
  const { pool, clock, settings } = context;
  const account = await findAccountById(pool, userId);
  if (!account) return;

  const now = clock.now();
  const token = generateSecretKey();
  await pool.query('DELETE FROM password_resets WHERE user_id = $1 AND expires_at <= $2', [userId, now]);
  await pool.query('INSERT INTO password_resets (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    hashResetToken(token),
    userId,
    new Date(now.getTime() + RESET_LINK_LIFETIME_MINUTES * MINUTE_MS),
  ]);
  await sendQueuedMail(context, {
    to: account.email,
    subject: 'Reset your Bunkside password',
    content: {
      heading: 'Reset your password',
      paragraphs: [
        'Someone asked to reset the password of your Bunkside staff account.',
        `The link works once, for the next ${RESET_LINK_LIFETIME_MINUTES} minutes.`,
      ],
      // Browsers do not send the fragment, so the token stays out of access logs.
      action: {
        label: 'Choose a new password',
        url: `${settings.publicUrl}/app/reset-password#token=${token}`,
      },
      footer: 'If it wasn’t you, ignore this email. Your password stays as it is.',
    },
  });
}

/** Returns the `{ email }` of the account that `token` can reset, without consuming `token`. */
export async function checkResetToken({ pool, clock }, token) {
  const account = await queryRow(
    pool,
    'SELECT email FROM password_resets JOIN users ON id = user_id WHERE token_hash = $1 AND expires_at > $2',
    [hashResetToken(token), clock.now()],
  );
  if (!account) throw createInvalidLinkError();
  return account;
}

/** Consumes `token`, sets `password`, and returns the updated account. */
export function resetPassword({ pool, clock }, { token, password }) {
  return runTransaction(pool, async (transaction) => {
    const reset = await queryRow(
      transaction,
      'DELETE FROM password_resets WHERE token_hash = $1 AND expires_at > $2 RETURNING user_id',
      [hashResetToken(token), clock.now()],
    );
    if (!reset) throw createInvalidLinkError();
    // Hashed after the token check, so that a request without a valid token costs no Argon2 run.
    return replacePasswordHash(transaction, reset.user_id, await hashPassword(password));
  });
}
