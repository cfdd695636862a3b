// Conversions that need the IANA zone database. Only the server calls them.
import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';
import { MINUTE_MS } from './time.js';

// Zones change their offset only on a quarter of an hour, and each lookup costs an Intl call.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_CACHED_OFFSETS = 50_000;
const offsetCache = new Map();

function getOffset(epochMs, timezone) {
  const cacheKey = `${Math.floor(epochMs / OFFSET_INTERVAL_MS)}${timezone}`;
  let offset = offsetCache.get(cacheKey);
  if (!offset) {
    const minutes = Math.round(IANAZone.create(timezone).offset(epochMs));
    offset = { minutes, text: FixedOffsetZone.instance(minutes).formatOffset(epochMs, 'short') };
    if (offsetCache.size >= MAX_CACHED_OFFSETS) offsetCache.clear();
    offsetCache.set(cacheKey, offset);
  }
  return offset;
}

/** Formats the Date `instant` as ISO 8601 with the offset of `timezone`. Returns null for null. */
export function formatTimestamp(instant, timezone) {
  if (instant === null) return null;
  const offset = getOffset(instant.getTime(), timezone);
  return new Date(instant.getTime() + offset.minutes * MINUTE_MS).toISOString().slice(0, 19) + offset.text;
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
