// A pin is anything that the map shows: `{ id, category, name, address, lat, lng, distance }`.
// `category` is a place's category, "activity" or "hostel". `distance` is in metres from the hostel.
import { hasEnded } from './activityStates.js';
import { measureDistance } from './distance.js';
import { matchesSearch } from './text.js';

export function createHostelPin({ id, name, address, lat, lng }) {
  return { id, category: 'hostel', name, address, lat, lng, distance: 0 };
}

/** Returns the pins nearest first. */
export function createPlacePins(places, hostel) {
  return places
    .map((place) => ({ ...place, distance: measureDistance(hostel, place) }))
    .sort((first, second) => first.distance - second.distance);
}

/** `activities` is ordered by start time. A repeating activity gets a pin for its next date only. */
export function createMeetingPins(activities, hostel, now) {
  const nextActivities = new Map();
  for (const activity of activities) {
    const key = activity.seriesId ?? activity.id;
    if (!hasEnded(activity, now) && !nextActivities.has(key)) nextActivities.set(key, activity);
  }
  return [...nextActivities.values()].map(({ id, title, startAt, meetingPoint }) => ({
    id,
    category: 'activity',
    name: title,
    address: meetingPoint.label,
    lat: meetingPoint.lat,
    lng: meetingPoint.lng,
    distance: measureDistance(hostel, meetingPoint),
    startAt,
  }));
}

/** `filter` is "all", "staffPicks" or a category. */
export function filterPins(pins, filter) {
  if (filter === 'all') return pins;
  return pins.filter((pin) => (filter === 'staffPicks' ? pin.staffPick : pin.category === filter));
}

/** The category is searched in the plural, which also matches the singular. */
export function searchPins(pins, query) {
  if (query === '') return pins;
  return pins.filter((pin) => matchesSearch(query, [pin.name, `${pin.category}s`, pin.address, pin.note]));
}
