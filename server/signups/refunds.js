import { DAY_MS } from '@bunkside/rules/time.js';
import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { queryRow, queryRows } from '../database/queries.js';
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

/** Lists the due refunds of all activities. Those settled in the last 24 hours stay, so that staff can undo. */
export async function listHostelRefunds({ pool, clock }, { hostelId, timezone }) {
  const rows = await queryRows(
    pool,
    `SELECT refunds.*, title, start_at, currency
       FROM refunds JOIN activities ON activities.id = activity_id
      WHERE refunds.hostel_id = $1 AND (refunds.status = 'due' OR settled_at > $2)
      ORDER BY refunds.created_at DESC, refunds.id`,
    [hostelId, new Date(clock.now().getTime() - DAY_MS)],
  );
  return rows.map((row) => ({
    ...formatRefund(row, { currency: row.currency, timezone }),
    activity: { title: row.title, startAt: formatTimestamp(row.start_at, timezone) },
  }));
}

export async function updateRefundStatus({ pool, clock }, session, { refundId, status }) {
  const row = await queryRow(
    pool,
    `UPDATE refunds SET status = $3, settled_at = $4 FROM activities
      WHERE refunds.id = $1 AND refunds.hostel_id = $2 AND activities.id = activity_id
     RETURNING refunds.*, currency`,
    [refundId, session.hostelId, status, status === 'due' ? null : clock.now()],
  );
  return formatRefund(requireRecord(row), { currency: row.currency, timezone: session.timezone });
}
