import { hasEnded, hasStarted, isFull } from './activityStates.js';
import { isZeroAmount } from './money.js';

/** True when the viewing guest paid more than 0 for their seat, so that releasing it makes a refund due. */
export function hasOwnPayment({ amountPaid }) {
  return Boolean(amountPaid) && !isZeroAmount(amountPaid);
}

/**
 * Returns the viewing guest's sign-up state for `activity` at the timestamp `now`: cancelled, ended, going,
 * goingStarted, waiting, closed, full, fullStarted or open. The server makes the final decision.
 */
export function getSignupState(activity, now) {
  const isStarted = hasStarted(activity, now);
  if (activity.status === 'cancelled') return 'cancelled';
  if (hasEnded(activity, now)) return 'ended';
  if (activity.signedUp) return isStarted ? 'goingStarted' : 'going';
  if (activity.waitlistPosition && !isStarted) return 'waiting';
  if (!activity.signupOpen) return 'closed';
  if (isFull(activity)) return isStarted ? 'fullStarted' : 'full';
  return 'open';
}
