import { foldText } from './text.js';

// Scripts that are written without spaces have no word boundaries, so their words match anywhere.
const UNSPACED_CHARACTER = String.raw`[\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const TOKEN_PATTERN = new RegExp(
  String.raw`${UNSPACED_CHARACTER}|(?:(?!${UNSPACED_CHARACTER})[\p{L}\p{N}\p{M}])+|\S`,
  'gu',
);

/** Returns the folded words and symbols of `text`, with a space before and after each. */
function delimitTokens(text) {
  const visibleText = text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  const tokens = foldText(visibleText).match(TOKEN_PATTERN) ?? [];
  return ` ${tokens.join(' ')} `;
}

/**
 * Returns a function that gives the first of `words` that a text contains as a whole word or phrase,
 * or undefined. It ignores case, accents and invisible characters.
 */
export function createBlockedWordFinder(words) {
  const entries = words.map((word) => ({ word, tokens: delimitTokens(word) }));
  return function findBlockedWord(text) {
    if (entries.length === 0) return undefined;
    const textTokens = delimitTokens(text);
    return entries.find(({ tokens }) => textTokens.includes(tokens))?.word;
  };
}
