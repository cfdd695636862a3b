// Effects of activity changes on sign-ups. The caller has already updated or locked the activity row.
import { queryRow, queryRows } from '../database/queries.js';
import { enqueueSignupMail } from './queuedMail.js';
import { createRefunds } from './refunds.js';

function findSigners(transaction, activityId) {
  return queryRows(transaction, 'SELECT id, membership_id, email FROM signups WHERE activity_id = $1', [
    activityId,
  ]);
}

function getMembershipIds(signups) {
  return signups.map((signup) => signup.membership_id).filter(Boolean);
}

/** Moves payments to refunds due and empties the waiting list. Resolves with the signers' membership ids. */
export async function handleActivityCancelled(transaction, { activityId, emailSigners, now }) {
  const signups = await findSigners(transaction, activityId);
  const signupIds = signups.map(({ id }) => id);
  await createRefunds(transaction, { signupIds, reason: 'activity_cancelled', now });
  await transaction.query(
    'UPDATE signups SET paid = false, amount_paid = 0, paid_at = NULL WHERE activity_id = $1 AND paid',
    [activityId],
  );
  await transaction.query('DELETE FROM waitlist_entries WHERE activity_id = $1', [activityId]);
  if (emailSigners) await enqueueSignupMail(transaction, 'activity_cancelled', signups);
  return getMembershipIds(signups);
}

/** Handles a new time, meeting point or price. Resolves with the signers' membership ids. */
export async function handleActivityMoved(transaction, { activityId, emailSigners }) {
  const signups = await findSigners(transaction, activityId);
  if (emailSigners) await enqueueSignupMail(transaction, 'activity_moved', signups);
  return getMembershipIds(signups);
}

/** Settled refunds count too: their records must keep their activity and its currency. */
export async function hasPayments(database, activityId) {
  const row = await queryRow(
    database,
    `SELECT EXISTS (SELECT FROM signups WHERE activity_id = $1 AND paid AND amount_paid > 0)
         OR EXISTS (SELECT FROM refunds WHERE activity_id = $1) AS has_payments`,
    [activityId],
  );
  return row.has_payments;
}
