import { queryRow, runTransaction } from '../database/queries.js';
import { createFieldError, HttpError } from '../http/errors.js';
import { findAccountById } from './accounts.js';
import { getStaffRateLimits, limitFailedAttempts } from './rateLimits.js';

const INVALID_INVITE_MESSAGE =
  'This code is wrong, used or expired. Check it, or ask the owner for a new one.';

export function limitInviteAttempts(context, ipAddress, attempt) {
  return limitFailedAttempts([{ limit: getStaffRateLimits(context).inviteByIp, key: ipAddress }], attempt);
}

/** Adds `userId` to the invite's hostel. Of concurrent calls, the conditional update lets one succeed. */
export async function redeemInvite(transaction, { userId, inviteCode, now }) {
  const invite = await queryRow(
    transaction,
    `UPDATE invites SET used_by = $2, used_at = $3
      WHERE code = $1 AND used_at IS NULL AND expires_at > $3 RETURNING hostel_id`,
    [inviteCode, userId, now],
  );
  if (!invite) throw createFieldError(400, 'invalid_invite', 'inviteCode', INVALID_INVITE_MESSAGE);

  const { rowCount } = await transaction.query(
    `INSERT INTO staff_members (user_id, hostel_id, role, added_at) VALUES ($1, $2, 'staff', $3)
     ON CONFLICT (user_id) DO NOTHING`,
    [userId, invite.hostel_id, now],
  );
  if (rowCount === 0) throw new HttpError(409, 'already_staff', 'Your account already belongs to a hostel.');
}

/** Redeems `inviteCode` for an existing account, and returns the updated account. */
export function joinHostelStaff(context, { userId, inviteCode, ipAddress }) {
  return limitInviteAttempts(context, ipAddress, () =>
    runTransaction(context.pool, async (transaction) => {
      await redeemInvite(transaction, { userId, inviteCode, now: context.clock.now() });
      return findAccountById(transaction, userId);
    }),
  );
}
