// Every schedule returned here is `{ startAt, endAt }`, as timestamps with the hostel's offset.
import { DEFAULT_DURATION_MS, getWallDurationMs, shiftWallTime } from '@bunkside/rules/activitySchedule.js';
import { hasEnded } from '@bunkside/rules/activityStates.js';
import {
  addDays,
  addMilliseconds,
  countDaysBetween,
  DAY_MS,
  formatDate,
  getDatePart,
  getTimePart,
} from '@bunkside/rules/time.js';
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

/** Changes the date, start time and duration of `schedule`, each only if it differs from `before` to `after`. */
export function applyScheduleChange(schedule, { before, after }, timezone) {
  const dayShift = countDaysBetween(getDatePart(before.startAt), getDatePart(after.startAt));
  const isStartTimeChanged = getTimePart(before.startAt) !== getTimePart(after.startAt);
  const isDurationChanged = getWallDurationMs(before) !== getWallDurationMs(after);
  const { startAt } = isStartTimeChanged ? after : schedule;
  const endAt = addMilliseconds(startAt, getWallDurationMs(isDurationChanged ? after : schedule));
  return moveScheduleToDate({ startAt, endAt }, addDays(getDatePart(schedule.startAt), dayShift), timezone);
}

export function isSameSchedule(first, second) {
  return first.startAt === second.startAt && first.endAt === second.endAt;
}

/** Throws 400 when saving `activity` would publish it already ended. A draft may have any time. */
export function assertNotEnded(activity, now) {
  if (activity.status === 'published' && hasEnded(activity, now)) {
    throw createValidationError({
      startAt: `That time has already passed on ${formatDate(activity.startAt)}. Check the date.`,
    });
  }
}
