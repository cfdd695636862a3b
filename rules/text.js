// Letters that NFKD does not split into a base letter and a combining mark.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
  '’': "'",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

export function countCodePoints(text) {
  return [...text].length;
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns a comparison key for `text` that ignores case, accents and extra whitespace. */
export function foldText(text) {
  return collapseWhitespace(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]);
}

function foldSearchText(text) {
  return foldText(text).replaceAll("'", '');
}

/** Returns true when every word of `query` occurs in `values`, ignoring apostrophes. Null values are skipped. */
export function matchesSearch(query, values) {
  const searchedText = foldSearchText(values.filter(Boolean).join(' '));
  return foldSearchText(query)
    .split(/[ ,]/)
    .every((word) => searchedText.includes(word));
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns true when `text` has a control character or a lone surrogate. */
export function hasUnprintableCharacter(text) {
  return /[\p{Cc}\p{Cs}]/u.test(text);
}
