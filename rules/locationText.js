import { parseCoordinates } from './parseCoordinates.js';
import { collapseWhitespace } from './text.js';

// Unanchored, because a link is often pasted after text that the field already holds.
const LINK_PATTERN = /(?:https?:\/\/|geo:[-+\d]|www\.|(?:[\w-]+\.)+(?:com|org|gl)\/)\S*/i;
// Google Maps, Apple Maps and geo: links. Each pattern captures the percent-encoded name.
const NAME_PATTERNS = [
  /\/maps\/place\/(?!data=)([^/@?]+)/i,
  /maps\.apple\.com\S*[?&](?:name|q)=([^&#]+)/i,
  /^geo:.*\((.+)\)$/i,
];

export function containsLink(text) {
  return LINK_PATTERN.test(text);
}

export function removeLinks(text) {
  return collapseWhitespace(text.split(LINK_PATTERN).join(' '));
}

function decodeName(encodedName) {
  try {
    return collapseWhitespace(decodeURIComponent(encodedName.replace(/\+/g, ' ')));
  } catch {
    return null;
  }
}

function parseLinkName(link) {
  const match = NAME_PATTERNS.map((pattern) => link.match(pattern)).find(Boolean);
  const name = match && decodeName(match[1]);
  // The link of a dropped pin has coordinates where the name would be.
  return name && !parseCoordinates(name) && !containsLink(name) ? name : null;
}

/**
 * Returns `{ lat, lng, name, remainingText }` for coordinates or for text that contains a maps link, or null
 * when `text` has no coordinates. `name` is the link's place name or null; `remainingText` has no links.
 */
export function parseLocationText(text) {
  const link = text.match(LINK_PATTERN)?.[0];
  // A link with an unencoded space continues after the end of the match.
  const locationText = link && parseCoordinates(link) ? link : text;
  const coordinates = parseCoordinates(locationText);
  if (!coordinates) return null;
  return {
    ...coordinates,
    name: parseLinkName(locationText),
    remainingText: removeLinks(text.replace(locationText, ' ')),
  };
}
