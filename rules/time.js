// Date arithmetic and formatting that need no zone database, so they also run on Hermes.
// A "date" is YYYY-MM-DD. A "timestamp" is ISO 8601 with the hostel's UTC offset.
import { DateTime, FixedOffsetZone } from 'luxon';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function parseIso(text) {
  return DateTime.fromISO(text, { zone: FixedOffsetZone.utcInstance, setZone: true, locale: 'en-US' });
}

export function isCalendarDate(value) {
  return typeof value === 'string' && /^[12]\d{3}-\d{2}-\d{2}$/.test(value) && parseIso(value).isValid;
}

export function getDatePart(timestamp) {
  return timestamp.slice(0, 10);
}

/** Returns the wall-clock time of `timestamp`, as in "22:00". */
export function getTimePart(timestamp) {
  return timestamp.slice(11, 16);
}

export function getUtcOffsetMinutes(timestamp) {
  return parseIso(timestamp).offset;
}

export function addDays(date, dayCount) {
  return parseIso(date).plus({ days: dayCount }).toISODate();
}

/** Keeps the UTC offset of `timestamp`, so it does not follow daylight saving changes. */
export function addMilliseconds(timestamp, milliseconds) {
  return parseIso(timestamp).plus(milliseconds).startOf('second').toISO({ suppressMilliseconds: true });
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Formats a date or a timestamp with Luxon tokens. The default gives "Sat 10 Jul". */
export function formatDate(dateOrTimestamp, format = 'ccc d LLL') {
  return parseIso(dateOrTimestamp).toFormat(format);
}

/** Returns "Yesterday", "Today", "Tomorrow" or "Sat 10 Jul". The year is added for distant dates. */
export function formatRelativeDay(dateOrTimestamp, now) {
  const date = getDatePart(dateOrTimestamp);
  const dayCount = countDaysBetween(getDatePart(now), date);
  return (
    RELATIVE_DAY_NAMES[dayCount] ?? formatDate(date, Math.abs(dayCount) > 300 ? 'ccc d LLL yyyy' : undefined)
  );
}

/** Returns "Today, 22:00" or "Sat 10 Jul, 22:00". */
export function formatDayAndTime(timestamp, now) {
  return `${formatRelativeDay(timestamp, now)}, ${getTimePart(timestamp)}`;
}

/** Returns "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatElapsedTime(elapsedMs) {
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < 2 * DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  return `${Math.floor(elapsedMs / DAY_MS)} days ago`;
}
