// Every schedule returned here is `{ startAt, endAt }`, as timestamps with the hostel's offset.
import { DEFAULT_DURATION_MS, shiftWallTime } from '@bunkside/rules/activitySchedule.js';
import { countDaysBetween, DAY_MS, formatDate, getDatePart, getTimePart } from '@bunkside/rules/time.js';
import { formatTimestamp, parseTimestamp } from '@bunkside/rules/zonedTime.js';
import { createValidationError } from '../http/errors.js';

/** Returns epoch milliseconds, or throws 400 on `fieldName` when a clock change skips the wall time `text`. */
function parseExistingTime(fieldName, text, timezone) {
  const instant = parseTimestamp(text, timezone);
  if (instant === null) {
    throw createValidationError({
      [fieldName]: `There is no ${getTimePart(text)} on ${formatDate(text)}, because the clocks go forward. Choose another time.`,
    });
  }
  return instant.getTime();
}

function getDurationMs({ startAt, endAt }) {
  return Date.parse(endAt) - Date.parse(startAt);
}

function buildSchedule(startMs, endMs, timezone) {
  const schedule = {
    startAt: formatTimestamp(new Date(startMs), timezone),
    endAt: formatTimestamp(new Date(endMs), timezone),
  };
  if (getDurationMs(schedule) <= 0) throw createValidationError({ endAt: 'The end must be after the start' });
  return schedule;
}

/** Resolves the times of a request. Without `endAt`, the activity lasts `durationMs`. */
export function resolveSchedule({ startAt, endAt }, timezone, durationMs = DEFAULT_DURATION_MS) {
  const startMs = parseExistingTime('startAt', startAt, timezone);
  const endMs = endAt ? parseExistingTime('endAt', endAt, timezone) : startMs + durationMs;
  return buildSchedule(startMs, endMs, timezone);
}

/** An omitted `changes.endAt` keeps the duration of `activity`, and null restores the default duration. */
export function resolveChangedSchedule(activity, changes, timezone) {
  const { startAt = activity.startAt, endAt } = changes;
  const durationMs = endAt === null ? DEFAULT_DURATION_MS : getDurationMs(activity);
  return resolveSchedule({ startAt, endAt }, timezone, durationMs);
}

/** Returns the wall times of `schedule`, starting on `date`. If a clock change skips the end, keeps the duration. */
export function moveScheduleToDate(schedule, date, timezone) {
  const shiftMs = countDaysBetween(getDatePart(schedule.startAt), date) * DAY_MS;
  const startAt = shiftWallTime(schedule.startAt, shiftMs);
  const endAt = shiftWallTime(schedule.endAt, shiftMs);
  const isEndSkipped = parseTimestamp(endAt, timezone) === null;
  return resolveSchedule({ startAt, endAt: isEndSkipped ? null : endAt }, timezone, getDurationMs(schedule));
}

export function isSameSchedule(first, second) {
  return first.startAt === second.startAt && first.endAt === second.endAt;
}

/** Throws 400 when saving `activity` would publish it already ended. A draft may have any time. */
export function assertNotEnded(activity, now) {
  if (activity.status === 'published' && new Date(activity.endAt) <= now) {
    throw createValidationError({ startAt: 'That time has already passed' });
  }
}
