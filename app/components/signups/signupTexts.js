import { FORMER_GUEST_NAME } from '@bunkside/rules/displayName.js';
import { formatCount } from '@bunkside/rules/text.js';

/** A sign-up or a refund has no name once its guest has deleted their data. */
export function getSignerName(record) {
  return record.name ?? FORMER_GUEST_NAME;
}

/** Describes what one more sign-up does to a full activity. */
export function describeOverbooking({ signupCount, capacity }) {
  return `One more makes ${signupCount + 1} people for ${formatCount(capacity, 'seat')}.`;
}
