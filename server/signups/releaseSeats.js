import { queryRows } from '../database/queries.js';
import { promoteWaitlist } from './promotion.js';
import { createRefunds } from './refunds.js';

const DELETE_SIGNUPS = `
  WITH deleted AS (DELETE FROM signups WHERE id = ANY($1) RETURNING activity_id)
  UPDATE activities SET signup_count = signup_count - released.seat_count
    FROM (SELECT activity_id, count(*) AS seat_count FROM deleted GROUP BY activity_id) released
   WHERE id = released.activity_id
  RETURNING id`;

/**
 * Deletes sign-ups, moves their payments to refunds and gives their seats to the waiting list.
 * The caller holds the lock of each affected activity.
 */
export async function releaseSeats(transaction, { signupIds, reason, refundStatus, now }) {
  if (signupIds.length === 0) return;
  await createRefunds(transaction, { signupIds, reason, status: refundStatus, now });
  const activities = await queryRows(transaction, DELETE_SIGNUPS, [signupIds]);
  for (const { id } of activities) await promoteWaitlist(transaction, { activityId: id, now });
}
