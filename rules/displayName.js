import { createTextField } from './fields.js';
import { foldText } from './text.js';

export const FORMER_GUEST_NAME = 'Former guest';

const RESERVED_WORD_PATTERN =
  /^(hostel)?(staff|reception(ist)?|frontdesk|owner|manager|admin(istrator)?|moderator|bunkside|formerguest)$/;
const BADGE_SYMBOL_PATTERN = /[✓✔☑✅🛡]/u;
// Format characters, and the Hangul fillers, which are letters that render as blank space.
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cf}\u115f\u1160\u3164\uffa0]/gu;
// Digits, symbols, small capitals, and Cyrillic and Greek letters that resemble each Latin letter.
const HOMOGLYPHS = {
  a: '4@аαᴀ',
  c: 'сᴄ',
  e: '3еεᴇ',
  f: 'ꜰғƒ',
  i: '1іιɪ',
  m: 'мμᴍ',
  n: 'νɴ',
  o: '0оοᴏ',
  p: 'рρᴘ',
  r: 'ʀ',
  s: '5$ѕꜱ',
  t: '7тτᴛ',
};

function replaceHomoglyphs(text) {
  const findLatinLetter = (character) =>
    Object.keys(HOMOGLYPHS).find((letter) => HOMOGLYPHS[letter].includes(character));
  return [...text].map((character) => findLatinLetter(character) ?? character).join('');
}

/** Also tests adjacent pairs ("front desk") and all words joined ("s t a f f"). "Staffan" does not match. */
function hasReservedWord(foldedName) {
  const words = foldedName.match(/\p{L}+/gu) ?? [];
  const pairs = words.slice(1).map((word, index) => words[index] + word);
  return [...words, ...pairs, words.join('')].some((word) => RESERVED_WORD_PATTERN.test(word));
}

function isReservedName(name) {
  const foldedName = foldText(name);
  return (
    BADGE_SYMBOL_PATTERN.test(name) ||
    hasReservedWord(foldedName) ||
    hasReservedWord(replaceHomoglyphs(foldedName))
  );
}

export function createDisplayNameField() {
  return createTextField({ label: 'Name', min: 2, max: 30, required: true }).test({
    name: 'displayName',
    skipAbsent: true,
    test(name, { createError }) {
      const visibleName = name.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
      if (visibleName === '') return createError({ message: 'Name is required' });
      if (isReservedName(visibleName)) {
        return createError({ message: 'That name could be mistaken for staff or the app. Use your own.' });
      }
      return true;
    },
  });
}
