import { queryRow } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import { formatRefund } from './records.js';

/** Copies each payment among `signupIds` into a refund. The caller then deletes or resets those sign-ups. */
export async function createRefunds(transaction, { signupIds, reason, status = 'due', now }) {
  await transaction.query(
    `INSERT INTO refunds (hostel_id, activity_id, membership_id, name, email, note, amount, paid_at,
                          reason, status, created_at)
     SELECT hostel_id, activity_id, membership_id, name, email, note, amount_paid, paid_at, $2, $3, $4
       FROM signups WHERE id = ANY($1) AND paid AND amount_paid > 0`,
    [signupIds, reason, status, now],
  );
}

export async function updateRefundStatus({ pool }, session, { refundId, status }) {
  const row = await queryRow(
    pool,
    `UPDATE refunds SET status = $3 FROM activities
      WHERE refunds.id = $1 AND refunds.hostel_id = $2 AND activities.id = activity_id
     RETURNING refunds.*, currency`,
    [refundId, session.hostelId, status],
  );
  return formatRefund(requireRecord(row), { currency: row.currency, timezone: session.timezone });
}
