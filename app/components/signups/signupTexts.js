import { FORMER_GUEST_NAME } from '@bunkside/rules/displayName.js';
import { formatMoney, getRemainingAmount } from '@bunkside/rules/money.js';
import { sumDueRefundsByCurrency } from '@bunkside/rules/signups.js';
import { formatCount } from '@bunkside/rules/text.js';

/** A sign-up or a refund has no name once its guest has deleted their data. */
export function getSignerName(record) {
  return record.name ?? FORMER_GUEST_NAME;
}

/** Describes what one more sign-up does to a full activity. */
export function describeOverbooking({ signupCount, capacity }) {
  return `One more makes ${signupCount + 1} people for ${formatCount(capacity, 'seat')}.`;
}

/** Returns the `title` and `message` of a warning about a sign-up, or a waiting list entry with `isWaiting`. */
export function describeDuplicate(duplicate) {
  const name = getSignerName(duplicate);
  return {
    title: duplicate.isWaiting ? `${name} is on the waiting list` : `${name} already has a seat`,
    message: [duplicate.email ?? 'No email', duplicate.note].filter(Boolean).join(' · '),
  };
}

export function formatAmountOwed(signup, { price, currency }) {
  return formatMoney(getRemainingAmount(price, signup.amountPaid, currency), currency);
}

/** Returns "€17.00 + £5.00" for `{ amount, currency }` totals, or an empty string for none. */
function formatTotals(totals) {
  return totals.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');
}

/** Returns the paragraph that opens a check-out or removal question, or an empty string if nothing is owed. */
export function formatRefundParagraph(refundTotals) {
  if (refundTotals.length === 0) return '';
  return `Give back ${formatTotals(refundTotals)}, which they paid for activities they won’t attend.\n\n`;
}

/** Returns the toast `text`, followed by the amount to give back, if any. */
export function appendRefundReminder(text, refundTotals) {
  return refundTotals.length > 0 ? `${text}. Give back ${formatTotals(refundTotals)}` : text;
}

/** Returns an empty string when none of `refunds` is due. */
export function formatDueTotals(refunds) {
  return formatTotals(sumDueRefundsByCurrency(refunds));
}
