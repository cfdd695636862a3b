import { countFreeSeats } from './signups.js';

/**
 * Returns where the viewing guest stands with `activity` at the timestamp `now`: cancelled, ended, going,
 * goingStarted, waiting, closed, full, fullStarted or open. The server makes the final decision.
 */
export function getSignupState(activity, now) {
  const hasStarted = Date.parse(activity.startAt) <= Date.parse(now);
  if (activity.status === 'cancelled') return 'cancelled';
  if (Date.parse(activity.endAt) <= Date.parse(now)) return 'ended';
  if (activity.signedUp) return hasStarted ? 'goingStarted' : 'going';
  if (activity.waitlistPosition && !hasStarted) return 'waiting';
  if (!activity.signupOpen) return 'closed';
  if (countFreeSeats(activity) <= 0) return hasStarted ? 'fullStarted' : 'full';
  return 'open';
}
