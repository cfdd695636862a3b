import { normalizeAmount } from '@bunkside/rules/money.js';
import { queryRows } from '../database/queries.js';

/** Resolves with `{ date, count }` for each day in `timezone` that has sign-ups made at or after `since`. */
export function countSignupsByDay(database, { hostelId, timezone, since }) {
  return queryRows(
    database,
    `SELECT (created_at AT TIME ZONE $2)::date AS date, count(*)::integer AS count
       FROM signups WHERE hostel_id = $1 AND created_at >= $3
      GROUP BY date ORDER BY date`,
    [hostelId, timezone, since],
  );
}

/** Resolves with `{ currency, amount }` for payments made at or after `since`: paid seats and kept money. */
export async function sumTakings(database, { hostelId, since }) {
  const rows = await queryRows(
    database,
    `SELECT currency, sum(amount) AS amount
       FROM (SELECT activity_id, amount_paid AS amount FROM signups
              WHERE hostel_id = $1 AND paid AND coalesce(paid_at, created_at) >= $2
             UNION ALL
             SELECT activity_id, amount FROM refunds
              WHERE hostel_id = $1 AND status = 'kept' AND coalesce(paid_at, created_at) >= $2) payments
       JOIN activities ON activities.id = activity_id
      WHERE amount > 0
      GROUP BY currency ORDER BY currency`,
    [hostelId, since],
  );
  return rows.map(({ currency, amount }) => ({ currency, amount: normalizeAmount(amount, currency) }));
}
