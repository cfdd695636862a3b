// Conversions that need the IANA zone database. Only the server calls them.
import { DateTime } from 'luxon';

/** Formats the Date `instant` as ISO 8601 with the offset of `timezone`. Returns null for null. */
export function formatTimestamp(instant, timezone) {
  if (instant === null) return null;
  return DateTime.fromJSDate(instant, { zone: timezone }).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ", {
    locale: 'en-US',
  });
}

export function getLocalDate(instant, timezone) {
  return DateTime.fromJSDate(instant, { zone: timezone }).toISODate();
}

/** Returns the first instant of `date` in `timezone`. */
export function getStartOfDay(date, timezone) {
  return DateTime.fromISO(date, { zone: timezone }).toJSDate();
}

/**
 * Converts valid ISO 8601 `text` to a Date. Text without an offset is wall time in `timezone`.
 * Returns null for a wall time that a clock change skips, and the earlier instant for a repeated one.
 */
export function parseTimestamp(text, timezone) {
  const dateTime = DateTime.fromISO(text, { zone: timezone });
  const hasOffset = /T.*[Z+-]/.test(text);
  if (hasOffset) return dateTime.toJSDate();
  if (dateTime.toISO().slice(0, 16) !== text.slice(0, 16)) return null;
  return DateTime.min(...dateTime.getPossibleOffsets()).toJSDate();
}
