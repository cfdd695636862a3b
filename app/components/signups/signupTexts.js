import { FORMER_GUEST_NAME } from '@bunkside/rules/displayName.js';
import { formatMoney } from '@bunkside/rules/money.js';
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

/** Returns "€17.00 + £5.00", or an empty string when none of `refunds` is due. */
export function formatDueTotals(refunds) {
  return sumDueRefundsByCurrency(refunds)
    .map(({ amount, currency }) => formatMoney(amount, currency))
    .join(' + ');
}
