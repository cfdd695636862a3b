// A phone number is stored as typed, notes included. The digits to dial are derived from it.
import { createTextField } from './fields.js';

const MIN_DIGIT_COUNT = 3;
// The 15 digits of E.164, after an international prefix such as 00.
const MAX_DIGIT_COUNT = 17;

// Notes whose digits are not dialled, such as "(until 22:00)" and "24/7".
const NOTE_PATTERN = /\([^)]*\p{L}[^)]*\)|\b24(h|\/7)\b/giu;
const NUMBER_PATTERN = /\+?[\d\s()./\u2010-\u2015-]+/g;
const EXTENSION_PATTERN = /\d[\s,]*(?:ext\.?|x)\s*(\d{1,6})\b/i;

/** Returns the longest number in `phone`, reduced to its digits and leading plus sign. */
function extractNumber(phone) {
  const candidates = phone.normalize('NFKC').replace(NOTE_PATTERN, '').match(NUMBER_PATTERN) ?? [];
  const numbers = candidates.map((candidate) =>
    // In "+44 (0)20", the trunk prefix is not dialled after the country code.
    candidate.replace(/(\d\s*)\(0\)/, '$1').replace(/[^+\d]/g, ''),
  );
  return numbers.sort((first, second) => second.length - first.length)[0] ?? '';
}

export function buildPhoneUrl(phone) {
  const extension = EXTENSION_PATTERN.exec(phone)?.[1];
  // A comma makes the dialler pause before it sends the extension.
  return `tel:${extractNumber(phone)}${extension ? `,${extension}` : ''}`;
}

export function createPhoneField() {
  const textField = createTextField({ label: 'Phone number', max: 60 });
  return textField.test({
    name: 'phone',
    message: 'Enter one phone number, like +351 210 000 000',
    skipAbsent: true,
    test(phone) {
      // textField reports invalid text. Skipping it here bounds the input of the patterns above.
      if (!textField.isValidSync(phone)) return true;
      const digitCount = extractNumber(phone).replace('+', '').length;
      return digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
    },
  });
}
