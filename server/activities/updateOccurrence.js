import { isDeepStrictEqual } from 'node:util';
import { createFieldError } from '../http/errors.js';
import { handleActivityCancelled, handleActivityMoved, hasPayments } from '../signups/activityLifecycle.js';
import { promoteWaitlist } from '../signups/promotion.js';
import { hasNewPrice } from './activityNotices.js';
import { updateActivityRow } from './activityRows.js';
import { assertNotEnded, isSameSchedule } from './schedule.js';

async function assertCurrencyChangeAllowed(transaction, previous, activity) {
  if (activity.currency === previous.currency || !(await hasPayments(transaction, activity.id))) return;
  const message = `Someone has already paid in ${previous.currency}, so the currency can’t change.`;
  throw createFieldError(409, 'currency_fixed', 'currency', message);
}

function concernsSigners(previous, activity) {
  return (
    !isSameSchedule(previous, activity) ||
    !isDeepStrictEqual(previous.meetingPoint, activity.meetingPoint) ||
    hasNewPrice(previous, activity)
  );
}

/**
 * Saves `activity` over the locked record `previous` and applies the effects on its sign-ups.
 * Returns `{ event, signerIds }`, where `event` is "published", "cancelled", "edited", or "moved" for a new
 * time, meeting point or price.
 */
export async function updateOccurrence(transaction, { previous, activity, emailSigners, now }) {
  assertNotEnded(activity, now);
  await assertCurrencyChangeAllowed(transaction, previous, activity);
  await updateActivityRow(transaction, activity);
  if (activity.status === 'draft') return { event: 'edited', signerIds: [] };
  if (previous.status === 'draft') return { event: 'published', signerIds: [] };

  const options = { activityId: activity.id, emailSigners, now };
  if (activity.status === 'cancelled') {
    return { event: 'cancelled', signerIds: await handleActivityCancelled(transaction, options) };
  }
  const result = concernsSigners(previous, activity)
    ? { event: 'moved', signerIds: await handleActivityMoved(transaction, options) }
    : { event: 'edited', signerIds: [] };
  await promoteWaitlist(transaction, { activityId: activity.id, now });
  return result;
}
