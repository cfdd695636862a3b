import { queryRows, runTransaction } from '../database/queries.js';
import { releaseGuestSeats } from '../signups/guestLifecycle.js';

/** `reason` is left, checked_out, removed, declined, expired or deleted. An ended stay is left unchanged. */
export async function endStay(transaction, { membershipId, reason, now }) {
  const { rowCount } = await transaction.query(
    `UPDATE memberships
        SET status = 'ended', end_reason = $2, ended_at = greatest(joined_at, least(access_ends_at, $3))
      WHERE id = $1 AND status <> 'ended'`,
    [membershipId, reason, now],
  );
  if (rowCount === 0) return;
  await releaseGuestSeats(transaction, { membershipId, keepPaidSeats: reason === 'expired', now });
}

export async function endExpiredStays({ pool, clock }, hostelId) {
  const now = clock.now();
  await runTransaction(pool, async (transaction) => {
    const expiredStays = await queryRows(
      transaction,
      `SELECT id FROM memberships WHERE hostel_id = $1 AND status <> 'ended' AND access_ends_at <= $2
        ORDER BY id FOR NO KEY UPDATE`,
      [hostelId, now],
    );
    for (const { id } of expiredStays)
      await endStay(transaction, { membershipId: id, reason: 'expired', now });
  });
}

export async function endAllExpiredStays(context) {
  const hostels = await queryRows(
    context.pool,
    `SELECT DISTINCT hostel_id FROM memberships WHERE status <> 'ended' AND access_ends_at <= $1`,
    [context.clock.now()],
  );
  for (const { hostel_id: hostelId } of hostels) await endExpiredStays(context, hostelId);
}
