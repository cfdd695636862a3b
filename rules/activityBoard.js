import { getCurrentStatus, hasStarted } from './activityStates.js';
import { getDatePart } from './time.js';

export function isOwnActivity({ signedUp, waitlistPosition }) {
  return signedUp || waitlistPosition !== null;
}

/**
 * Returns list items for `activities`, which are sorted by start: `{ type: "day", id, date }` before each
 * day's `{ type: "activity", id, activity }`. Ended activities are omitted, and running ones count as today.
 */
export function buildBoardItems(activities, now) {
  const items = [];
  let currentDate = null;
  for (const activity of activities) {
    if (getCurrentStatus(activity, now) === 'past') continue;
    const date = getDatePart(hasStarted(activity, now) ? now : activity.startAt);
    if (date !== currentDate) items.push({ type: 'day', id: date, date });
    currentDate = date;
    items.push({ type: 'activity', id: activity.id, activity });
  }
  return items;
}
