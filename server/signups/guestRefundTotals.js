import { normalizeAmount } from '@bunkside/rules/money.js';
import { queryRows } from '../database/queries.js';

const SELECT_REFUND_TOTALS = `
  SELECT currency, sum(amount) AS amount
    FROM (SELECT currency, amount_paid AS amount FROM signups JOIN activities ON activities.id = activity_id
           WHERE membership_id = $1 AND paid AND amount_paid > 0 AND start_at > $2
          UNION ALL
          SELECT currency, amount FROM refunds JOIN activities ON activities.id = activity_id
           WHERE membership_id = $1 AND refunds.status = 'due') payments
   GROUP BY currency ORDER BY currency`;

/**
 * Resolves with `{ currency, amount }` for what the guest is owed if staff end the stay at `now`: payments for
 * activities that have not started, and refunds that are already due.
 */
export async function listGuestRefundTotals(database, { membershipId, now }) {
  const rows = await queryRows(database, SELECT_REFUND_TOTALS, [membershipId, now]);
  return rows.map(({ currency, amount }) => ({ currency, amount: normalizeAmount(amount, currency) }));
}
