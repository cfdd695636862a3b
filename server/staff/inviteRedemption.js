import { queryRow, runTransaction } from '../database/queries.js';
import { createFieldError } from '../http/errors.js';
import { addStaffMember, findAccountById } from './accounts.js';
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
  await addStaffMember(transaction, { userId, hostelId: invite.hostel_id, role: 'staff', now });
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
