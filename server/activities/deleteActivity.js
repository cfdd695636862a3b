import { formatDate } from '@bunkside/rules/time.js';
import { HttpError } from '../http/errors.js';
import { handleActivityCancelled, hasPayments } from '../signups/activityLifecycle.js';
import { announceCancellations } from './activityNotices.js';

function deleteActivityRow(transaction, activityId) {
  return transaction.query('DELETE FROM activities WHERE id = $1', [activityId]);
}

async function assertNoPayments(transaction, activity) {
  if (!(await hasPayments(transaction, activity.id))) return;
  throw new HttpError(
    409,
    'has_payments',
    `Money has been taken for ${formatDate(activity.startAt)}. An activity with payments can be cancelled, but not deleted.`,
  );
}

/** Deletes the locked `occurrences`. Signers of an upcoming one are told in the chat that it is cancelled. */
export async function deleteOccurrences(transaction, occurrences, now) {
  const cancellations = [];
  for (const activity of occurrences) {
    await assertNoPayments(transaction, activity);
    if (activity.status === 'published' && activity.signupCount > 0) {
      const options = { activityId: activity.id, emailSigners: false, now };
      const signerIds = await handleActivityCancelled(transaction, options);
      // The null id keeps the notice from linking to a deleted activity.
      cancellations.push({ activity: { ...activity, id: null }, signerIds });
    }
    await deleteActivityRow(transaction, activity.id);
  }
  await announceCancellations(transaction, cancellations, now);
}

/** Deletes those of the locked `occurrences` that have neither sign-ups nor payments. */
export async function deleteUnusedOccurrences(transaction, occurrences) {
  for (const { id, signupCount } of occurrences) {
    if (signupCount === 0 && !(await hasPayments(transaction, id))) await deleteActivityRow(transaction, id);
  }
}
