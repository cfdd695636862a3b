// `now` is a Date or a timestamp.
import { DAY_MS } from './time.js';

export const ACTIVITY_STATUSES = ['draft', 'published', 'cancelled', 'past'];

// The transitions that staff may request. published → past follows from the clock.
const NEXT_STATUSES = { draft: 'published', published: 'cancelled' };

export function canChangeStatus(currentStatus, nextStatus) {
  return nextStatus === currentStatus || nextStatus === NEXT_STATUSES[currentStatus];
}

export function isEditableStatus(status) {
  return status === 'draft' || status === 'published';
}

/** Returns the status at `now`. A cached record may have ended since it was read. */
export function getCurrentStatus({ status, endAt }, now) {
  return status === 'published' && hasEnded({ endAt }, now) ? 'past' : status;
}

export function isOnBoard(activity, now) {
  return getCurrentStatus(activity, now) === 'published';
}

export function hasStarted({ startAt }, now) {
  return new Date(startAt) <= new Date(now);
}

export function hasEnded({ endAt }, now) {
  return new Date(endAt) <= new Date(now);
}

export function isFull({ capacity, signupCount }) {
  return capacity !== null && signupCount >= capacity;
}

export function isOverCapacity({ capacity, signupCount }) {
  return capacity !== null && signupCount > capacity;
}

/** Both arguments are epoch milliseconds. */
export function isLastMinute(startMs, announcedMs) {
  return startMs - announcedMs < DAY_MS;
}
