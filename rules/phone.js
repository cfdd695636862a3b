// A phone number is stored as typed, notes included. The digits to dial are derived from it.
import { createTextField } from './fields.js';

const MIN_DIGIT_COUNT = 3;
// The 15 digits of E.164, after an international prefix such as 00.
const MAX_DIGIT_COUNT = 17;

const MIN_FULL_NUMBER_DIGIT_COUNT = 7;

// Notes whose digits are not dialled, in the order in which they are removed.
const NOTE_PATTERNS = [
  /\([^)]*\p{L}[^)]*\)/gu, // (until 22:00)
  /\(\d\d?(\.\d\d)?\s*\p{Pd}\s*\d\d?(\.\d\d)?\)\s*$/gu, // (9-17)
  /(^|\s)\d\d?\.[03]0\s*(\p{Pd}|to)\s*\d\d?\.[03]0\b/giu, // 8.00-22.30
  /(\s\d\d?\p{Pd}|\b\d\d? to )?\b\d\d?(:\d\d|h\d\d|h|(\.\d\d)?\s?[ap]\.?m)\b/giu, // 08:00, 8h30, 8-10pm
  /\b\d\d? to \d\d?\b/gi, // 9 to 17
  /\b24(\/7|\/24|[\s-]?(h|hrs?|hours?))\b/gi, // 24 hours
  /\b7 days\b/gi,
];
// A range of hours, such as "8-22", after at least nine digits.
const AMBIGUOUS_RANGE_PATTERN = /(\D*\d){9}\s+([01]?\d|2[0-4])\s?\p{Pd}\s?([01]?\d|2[0-4])\D*$/u;
const NUMBER_PATTERN = /\+?[\d\s()./\u2010-\u2015-]+/g;
const EXTENSION_PATTERN = /\d[\s,]*(?:ext\.?|x)\s*(\d{1,6})\b/i;

function countDigits(text) {
  return text.replace(/\D/g, '').length;
}

function isFullNumber(text) {
  return countDigits(text) >= MIN_FULL_NUMBER_DIGIT_COUNT;
}

/** A slash separates two full numbers, but also an area code from its number, as in "030/1234567". */
function splitAlternatives(candidate) {
  const parts = candidate.split('/');
  return parts.every(isFullNumber) ? parts : [candidate];
}

/** Returns each run of digits and separators in `phone` that is not part of a note. */
function listCandidates(phone) {
  const text = NOTE_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ''), phone.normalize('NFKC'));
  return text.match(NUMBER_PATTERN) ?? [];
}

/** Returns the numbers in `phone`, longest first, each reduced to its digits and leading plus sign. */
function extractNumbers(phone) {
  const numbers = listCandidates(phone)
    .flatMap(splitAlternatives)
    .map((candidate) =>
      // In "+44 (0)20", the trunk prefix is not dialled after the country code.
      candidate.replace(/(\d\s*)\(0\)/, '$1').replace(/[^+\d]/g, ''),
    );
  return numbers.sort((first, second) => second.length - first.length);
}

export function buildPhoneUrl(phone) {
  const extension = EXTENSION_PATTERN.exec(phone)?.[1];
  // A comma makes the dialler pause before it sends the extension.
  return `tel:${extractNumbers(phone)[0] ?? ''}${extension ? `,${extension}` : ''}`;
}

export function createPhoneField() {
  const textField = createTextField({ label: 'Phone number', max: 60 });
  return textField.test({
    name: 'phone',
    message: 'Enter one phone number, like +351 210 000 000',
    skipAbsent: true,
    test(phone, { createError }) {
      // textField reports invalid text. Skipping it here bounds the input of the patterns above.
      if (!textField.isValidSync(phone)) return true;
      if (listCandidates(phone).some((candidate) => AMBIGUOUS_RANGE_PATTERN.test(candidate))) {
        return createError({
          message:
            'Put opening hours in brackets, like (8-22). If it’s all one number, remove the last dash.',
        });
      }
      const [number = '', secondNumber = ''] = extractNumbers(phone);
      const digitCount = countDigits(number);
      return digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT && !isFullNumber(secondNumber);
    },
  });
}
