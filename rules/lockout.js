import { MINUTE_MS } from './time.js';

export const MAX_DEVICE_FAILURES = 5;
export const MAX_ADDRESS_FAILURES = 50;

const FAILURE_WINDOW_MS = 10 * MINUTE_MS;
const LOCKOUT_DURATION_MS = 10 * MINUTE_MS;

/** A failure older than this cannot affect getLockoutRemainingMs. */
export const FAILURE_RETENTION_MS = FAILURE_WINDOW_MS + LOCKOUT_DURATION_MS;

/**
 * Returns the remaining lockout, or 0. A lockout starts with the failure that brings the sliding window to
 * `maxFailures`. `failureTimes` are Dates in ascending order; attempts during a lockout are not among them.
 */
export function getLockoutRemainingMs(failureTimes, maxFailures, now) {
  if (failureTimes.length < maxFailures) return 0;
  const lastFailureTime = failureTimes.at(-1);
  if (lastFailureTime - failureTimes.at(-maxFailures) >= FAILURE_WINDOW_MS) return 0;
  return Math.max(0, LOCKOUT_DURATION_MS - (now - lastFailureTime));
}

/** Returns "9:05" for 545. */
export function formatCountdown(totalSeconds) {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
