import { planExtension } from './extension.js';
import { parseHttpsUrl } from './httpsUrl.js';

export const SAMPLE_NIGHT_COUNT = 2;

const PLACEHOLDER_PATTERN = /\{(checkin|checkout|nights)\}/g;
// Browsers percent-encode braces in a link that is copied from the address bar.
const TYPED_PLACEHOLDER_PATTERN = /(?:\{|%7B)(checkin|checkout|nights)(?:\}|%7D)/gi;
const PLACEHOLDER_PARAMETER_PATTERN = /[^/?&#=]*=[^?&#]*\{(checkin|checkout|nights)\}[^?&#]*&?/g;
const PLACEHOLDER_SEGMENT_PATTERN = /\/?[^/?&#]*\{(checkin|checkout|nights)\}[^/?&#]*/g;
const DANGLING_DELIMITER_PATTERN = /[?&#]+(?=#|$)/g;
const ISO_DATE_PATTERN = /\b\d{4}-\d{2}-\d{2}\b/g;
const BRACED_NAME_PATTERN = /\{[\w%-]{1,30}\}/;

/** parseHttpsUrl that also normalizes the known placeholders and refuses unknown ones. */
export function parseReservationUrl(input) {
  const { url: httpsUrl, error } = parseHttpsUrl(input);
  if (error) return { error };

  const url = httpsUrl.replace(TYPED_PLACEHOLDER_PATTERN, (match, name) => `{${name.toLowerCase()}}`);
  const unknownPlaceholder = BRACED_NAME_PATTERN.exec(url.replace(PLACEHOLDER_PATTERN, ''))?.[0];
  if (unknownPlaceholder) {
    return { error: `${unknownPlaceholder} can’t be filled in. Use {checkin}, {checkout} or {nights}` };
  }
  return { url };
}

/** Replaces the two dates of a pasted search link with placeholders. Returns null for any other link. */
export function replaceDatesWithPlaceholders(reservationUrl) {
  const dates = [...new Set(reservationUrl.match(ISO_DATE_PATTERN))].sort();
  if (dates.length !== 2 || hasPlaceholders(reservationUrl)) return null;
  return reservationUrl.replace(ISO_DATE_PATTERN, (date) => (date === dates[0] ? '{checkin}' : '{checkout}'));
}

export function hasPlaceholders(reservationUrl) {
  return reservationUrl.search(PLACEHOLDER_PATTERN) !== -1;
}

/** Removes each `name=value` parameter and each path segment that holds a placeholder. */
export function removePlaceholders(reservationUrl) {
  if (!hasPlaceholders(reservationUrl)) return reservationUrl;
  return reservationUrl
    .replace(PLACEHOLDER_PARAMETER_PATTERN, '')
    .replace(PLACEHOLDER_SEGMENT_PATTERN, '')
    .replace(DANGLING_DELIMITER_PATTERN, '');
}

/** `extension` is the `{ checkin, checkout, nights }` of planExtension. */
export function fillPlaceholders(reservationUrl, extension) {
  return reservationUrl.replace(PLACEHOLDER_PATTERN, (match, name) => extension[name]);
}

/** Returns the link that staff preview and test: SAMPLE_NIGHT_COUNT nights from `today`. */
export function buildSampleUrl(reservationUrl, today) {
  return fillPlaceholders(
    reservationUrl,
    planExtension({ departureDate: today, today, nightCount: SAMPLE_NIGHT_COUNT }),
  );
}
