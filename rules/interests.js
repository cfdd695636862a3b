import { foldText } from './text.js';

export const MAX_INTERESTS = 10;
export const MAX_DESTINATIONS = 5;

export const INTERESTS = [
  'Hiking',
  'Food',
  'Nightlife',
  'Beaches',
  'Museums',
  'Live music',
  'Photography',
  'Surfing',
  'Coffee',
  'Cycling',
  'History',
  'Art',
  'Yoga',
  'Running',
  'Climbing',
  'Cooking',
  'Board games',
  'Dancing',
  'Football',
  'Languages',
];

/** A tag is an interest, a destination or a blocked word. Tags compare without case, accents or extra spaces. */
export function isSameTag(first, second) {
  return foldText(first) === foldText(second);
}

export function includesTag(tags, tag) {
  return tags.some((candidate) => isSameTag(candidate, tag));
}

/** Keeps the first spelling of each tag. */
export function removeDuplicateTags(tags) {
  const keys = tags.map(foldText);
  return tags.filter((tag, index) => keys.indexOf(keys[index]) === index);
}

function intersectTags(tags, otherTags) {
  const otherKeys = new Set(otherTags.map(foldText));
  return tags.filter((tag) => otherKeys.has(foldText(tag)));
}

/** Returns the interests and destinations that `guest` shares with `viewer`, as `guest` spells them. */
export function findSharedTags(viewer, guest) {
  const interests = intersectTags(guest.interests, viewer.interests);
  const destinations = intersectTags(guest.destinations, viewer.destinations);
  return { interests, destinations, count: interests.length + destinations.length };
}

/** Returns `guests` with a `shared` property, those with most in common first. Ties keep their order. */
export function rankBySharedTags(viewer, guests) {
  return guests
    .map((guest) => ({ ...guest, shared: findSharedTags(viewer, guest) }))
    .sort((first, second) => second.shared.count - first.shared.count);
}

function formatList(items) {
  return items.length === 1 ? items[0] : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** A custom interest keeps its case, since it may be a proper noun. */
function formatInterestInSentence(interest) {
  return includesTag(INTERESTS, interest) ? interest.toLowerCase() : interest;
}

/** Returns "You both like hiking and food. You’re both heading to Porto." */
export function describeSharedTags({ interests, destinations }) {
  const sentences = [
    interests.length > 0 && `You both like ${formatList(interests.map(formatInterestInSentence))}.`,
    destinations.length > 0 && `You’re both heading to ${formatList(destinations)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns the distinct interests of `guests`, most frequent first. */
export function listInterestsByFrequency(guests) {
  const entriesByKey = new Map();
  for (const interest of guests.flatMap((guest) => guest.interests)) {
    const key = foldText(interest);
    const entry = entriesByKey.get(key) ?? { interest, count: 0 };
    entriesByKey.set(key, { ...entry, count: entry.count + 1 });
  }
  return [...entriesByKey.values()]
    .sort((first, second) => second.count - first.count)
    .map(({ interest }) => interest);
}
