// A "wall time" is YYYY-MM-DDTHH:mm in the hostel's zone, without an offset.
// A "schedule" is `{ startAt, endAt }`, as timestamps or as wall times.
import { MAX_REPEAT_DAYS } from './activityLimits.js';
import {
  addDays,
  addMilliseconds,
  countDaysBetween,
  DAY_MS,
  formatDate,
  getDatePart,
  getTimePart,
  HOUR_MS,
} from './time.js';

export const DEFAULT_DURATION_MS = 2 * HOUR_MS;

function getWallTime(timestamp) {
  return `${getDatePart(timestamp)}T${getTimePart(timestamp)}`;
}

export function shiftWallTime(timestamp, milliseconds) {
  return getWallTime(addMilliseconds(timestamp, milliseconds));
}

/** Returns the duration that a wall clock shows, which ignores clock changes. */
export function getWallDurationMs({ startAt, endAt }) {
  return Date.parse(`${getWallTime(endAt)}:00Z`) - Date.parse(`${getWallTime(startAt)}:00Z`);
}

export function isMultiDay(schedule) {
  return getWallDurationMs(schedule) >= DAY_MS;
}

/** Returns "22:00 – 02:00", or "09:00 – Sun 11 Jul, 18:00" for 24 hours or more. */
export function formatTimeRange(schedule) {
  const endDay = isMultiDay(schedule) ? `${formatDate(schedule.endAt)}, ` : '';
  return `${getTimePart(schedule.startAt)} – ${endDay}${getTimePart(schedule.endAt)}`;
}

/** Returns the ISO weekday of `date`: 1 for Monday to 7 for Sunday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the dates after `firstDate`, up to and including `until`, that fall on one of `weekdays`. */
export function listRepeatDates(firstDate, { weekdays, until }) {
  const dayCount = Math.max(0, countDaysBetween(firstDate, until));
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index + 1));
  return dates.filter((date) => weekdays.includes(getWeekday(date)));
}

/** Returns the user's message for a `repeat.until` that does not suit `firstDate`, or undefined. */
export function findRepeatError(firstDate, repeat) {
  if (countDaysBetween(firstDate, repeat.until) > MAX_REPEAT_DAYS) {
    return `An activity can repeat for at most ${MAX_REPEAT_DAYS} days at a time`;
  }
  if (listRepeatDates(firstDate, repeat).length === 0) {
    return 'Choose a later date, so that it repeats at least once';
  }
  return undefined;
}
