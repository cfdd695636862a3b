import { formatTimeRange } from '@bunkside/rules/activitySchedule.js';
import {
  countDaysBetween,
  formatDate,
  formatDayAndTime,
  formatRelativeDay,
  getDatePart,
  getUtcOffsetMinutes,
} from '@bunkside/rules/time.js';

/** Returns true when the device's clock would show another wall time than the hostel's at `timestamp`. */
export function isDeviceInOtherZone(timestamp) {
  return -new Date(timestamp).getTimezoneOffset() !== getUtcOffsetMinutes(timestamp);
}

function appendZoneLabel(text, timestamp) {
  return isDeviceInOtherZone(timestamp) ? `${text} hostel time` : text;
}

/** Returns "22:00 – 02:00", followed by "hostel time" on a device in another zone. */
export function formatActivityTimes(activity) {
  return appendZoneLabel(formatTimeRange(activity), activity.startAt);
}

/** Returns "Today, 22:00", followed by "hostel time" on a device in another zone. */
export function formatActivityStart({ startAt }, now) {
  return appendZoneLabel(formatDayAndTime(startAt, now), startAt);
}

/** Returns "Today, 22:00 · Pub crawl". */
export function formatStartAndTitle(activity, now) {
  return `${formatActivityStart(activity, now)} · ${activity.title}`;
}

/** Returns "3/12 going", or "3 going" without a capacity. */
export function formatSignupCount({ signupCount, capacity, status }) {
  const count = capacity === null ? signupCount : `${signupCount}/${capacity}`;
  return `${count} ${status === 'published' ? 'going' : 'signed up'}`;
}

/** Returns "Yesterday", "Today", "Tomorrow" or the weekday, as in "Saturday". */
export function formatDayName(date, now) {
  const isNearby = Math.abs(countDaysBetween(getDatePart(now), date)) <= 1;
  return isNearby ? formatRelativeDay(date, now) : formatDate(date, 'cccc');
}

/** Returns "10 July", with the year when it is not the year of `now`. */
export function formatDayAndMonth(date, now) {
  const isSameYear = formatDate(date, 'yyyy') === formatDate(now, 'yyyy');
  return formatDate(date, isSameYear ? 'd LLLL' : 'd LLLL yyyy');
}
