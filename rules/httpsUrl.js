// URLs are edited as text. Serializing through URL would percent-encode the braces of placeholders.
import { createField } from './fields.js';
import { hasUnprintableCharacter } from './text.js';

const MAX_URL_LENGTH = 2000;
const MALFORMED_MESSAGE = 'Enter a link like https://example.com';

const CREDENTIALS_PATTERN = /^(https:)?\/*[^/?#]*@/i;
// Excludes dots, so that "example.com:8443" is read as a host and a port.
const SCHEME_PATTERN = /^[a-z][a-z\d+-]{0,30}:/i;
const URL_PARTS_PATTERN = /^(?:https:)?\/*([^/?#]*)(.*)$/i;
const HOST_PATTERN = /^([\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+(:\d+)?$/u;

/** Removes invisible characters, line breaks, and spaces at either end or beside a URL delimiter. */
function removeStrayWhitespace(text) {
  return text
    .replace(/[\p{Cf}\t\r\n]/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?([:/?&=#.{}]) ?/g, '$1')
    .trim();
}

/** Returns `host` in canonical form, or null when it is not a domain name with an optional port. */
function normalizeHost(host) {
  if (!HOST_PATTERN.test(host)) return null;
  try {
    return new URL(`https://${host.toLowerCase()}`).host;
  } catch {
    return null;
  }
}

/** Parses a typed or pasted link. Returns `{ url }`, or `{ error }` with a message for the user. */
export function parseHttpsUrl(input) {
  const text = removeStrayWhitespace(input);
  if (hasUnprintableCharacter(text)) return { error: MALFORMED_MESSAGE };
  if (CREDENTIALS_PATTERN.test(text)) return { error: 'Links with a username or password aren’t allowed' };

  const scheme = SCHEME_PATTERN.exec(text)?.[0].toLowerCase() ?? 'https:';
  if (scheme !== 'https:') {
    return { error: `“${scheme}” links aren’t allowed. Use one that starts with https://` };
  }

  const [, typedHost, pathQueryAndFragment] = URL_PARTS_PATTERN.exec(text);
  const host = normalizeHost(typedHost);
  if (!host) return { error: MALFORMED_MESSAGE };

  // Only spaces and non-ASCII characters are encoded, which leaves existing escapes intact.
  const url = `https://${host}${pathQueryAndFragment.replace(/[^!-~]+/g, encodeURI)}`;
  if (url.length > MAX_URL_LENGTH) return { error: `A link can have at most ${MAX_URL_LENGTH} characters` };
  return { url };
}

/** Returns the host of a `url` from parseHttpsUrl, without a leading "www.". */
export function getDomain(url) {
  const [, host] = URL_PARTS_PATTERN.exec(url);
  return host.replace(/^www\./, '');
}

/** `parseUrl` has the signature of parseHttpsUrl. */
export function createHttpsUrlField({ label, required = false, parseUrl = parseHttpsUrl }) {
  return createField({
    isValid: (value) => typeof value === 'string',
    invalidMessage: MALFORMED_MESSAGE,
    requiredMessage: required && `${label} is required`,
    parseText: (text) => parseUrl(text).url ?? text,
  }).test({
    name: 'httpsUrl',
    skipAbsent: true,
    test(text, { createError }) {
      const { error } = parseUrl(text);
      return error ? createError({ message: error }) : true;
    },
  });
}
