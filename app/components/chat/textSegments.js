import { find as findLinks } from 'linkifyjs';

const WEB_URL_PATTERN = /^https?:\/\//i;
const WWW_PATTERN = /^www\./i;
// One to three emoji, each a flag or a sequence of pictographs with optional modifiers and joiners.
const SHORT_EMOJI_PATTERN =
  /^(?:(?:\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\ufe0f|\u200d\p{Extended_Pictographic})*) ?){1,3}$/u;

/** Splits `body` into `{ text, url? }` segments. Only http, https and www addresses get a `url`. */
export function splitLinks(body) {
  const segments = [];
  let offset = 0;
  for (const { value, start, end } of findLinks(body, 'url')) {
    const address = WWW_PATTERN.test(value) ? `https://${value}` : value;
    if (!WEB_URL_PATTERN.test(address)) continue;
    // Android matches the scheme of an intent case-sensitively.
    const url = address.replace(WEB_URL_PATTERN, (scheme) => scheme.toLowerCase());
    segments.push({ text: body.slice(offset, start) }, { text: value, url });
    offset = end;
  }
  return [...segments, { text: body.slice(offset) }].filter(({ text }) => text !== '');
}

export function isShortEmojiText(body) {
  return SHORT_EMOJI_PATTERN.test(body);
}
