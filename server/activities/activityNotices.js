// Notices stay in the chat history, so they state absolute dates and never "today".
import { formatTimeRange } from '@bunkside/rules/activitySchedule.js';
import { isLastMinute } from '@bunkside/rules/activityStates.js';
import { formatPrice } from '@bunkside/rules/money.js';
import { formatCount } from '@bunkside/rules/text.js';
import { formatDate, getTimePart } from '@bunkside/rules/time.js';
import { postNotice } from '../chat/notices.js';

function describeOccurrence({ title, startAt }) {
  return `${title} on ${formatDate(startAt)} at ${getTimePart(startAt)}`;
}

function describePrice({ price, currency }) {
  return formatPrice(price, currency);
}

export function hasNewPrice(previous, activity) {
  return describePrice(previous) !== describePrice(activity);
}

/** Posts one notice for all `updates` of a series, linked to the first and marked for all their signers. */
function postSeriesNotice(transaction, { kind, text, updates, now }) {
  const [{ activity }, ...laterUpdates] = updates;
  const laterDates = formatCount(laterUpdates.length, 'later date');
  return postNotice(transaction, {
    hostelId: activity.hostelId,
    activityId: activity.id,
    kind,
    body: laterUpdates.length > 0 ? `${text} This also goes for ${laterDates}.` : text,
    recipientIds: [...new Set(updates.flatMap((update) => update.signerIds))],
    now,
  });
}

/** `updates` lists `{ activity, signerIds }` for each cancelled occurrence. */
export async function announceCancellations(transaction, updates, now) {
  if (updates.length === 0) return;
  const text = `${describeOccurrence(updates[0].activity)} is cancelled.`;
  await postSeriesNotice(transaction, { kind: 'activity_cancelled', text, updates, now });
}

/** `updates` lists `{ previous, activity, signerIds }` for each moved occurrence. */
export async function announceMoves(transaction, updates, now) {
  // Correcting a distant activity that nobody has joined concerns no guest.
  const affectsGuests = ({ previous }) =>
    previous.signupCount > 0 || isLastMinute(Date.parse(previous.startAt), now.getTime());
  if (!updates.some(affectsGuests)) return;

  const [{ previous, activity }] = updates;
  const newTime = `${formatDate(activity.startAt)}, ${formatTimeRange(activity)}`;
  const newPrice = hasNewPrice(previous, activity) ? ` New price: ${describePrice(activity)}.` : '';
  const text = `${describeOccurrence(previous)} has changed. When: ${newTime}. Where: ${activity.meetingPoint.label}.${newPrice}`;
  await postSeriesNotice(transaction, { kind: 'activity_moved', text, updates, now });
}

/** Posts a chat card for a newly published `activity` that starts within 24 hours. */
export async function announcePublication(transaction, activity, now) {
  if (!isLastMinute(Date.parse(activity.startAt), now.getTime())) return;
  await postNotice(transaction, {
    hostelId: activity.hostelId,
    activityId: activity.id,
    kind: 'activity_added',
    body: `Just added: ${describeOccurrence(activity)}.`,
    recipientIds: [],
    now,
  });
}
