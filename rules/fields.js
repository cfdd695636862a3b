// yup field factories shared by all schemas. An optional field casts blank input to null.
// They build on mixed() because string() and number() coerce values of the wrong type.
import { array, mixed, object } from 'yup';
import { collapseWhitespace, countCodePoints } from './text.js';
import { isCalendarDate } from './time.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const EMAIL_PATTERN = /^[^\s@<>(),;:"\\[\]]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;
// Control characters except tab and line feed, and unpaired surrogates.
const UNSTORABLE_CHARACTER_PATTERN = /[^\P{Cc}\t\n]|\p{Cs}/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;
const ISO_DATE_FORMAT_PATTERN = /^\d{4,}-\d\d-\d\d$/;
const MAX_EMAIL_LENGTH = 254;

/**
 * The form values of a partly typed date and time. Unlike null, they fail validation in an optional field too.
 * The time is falsy, so that a form computes nothing from it before validation.
 */
export const INCOMPLETE_VALUES = { date: '0000-00-00', time: NaN };

export function isUuid(value) {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

function isString(value) {
  return typeof value === 'string';
}

/** Creates a field that passes string input through `parseText` and accepts what satisfies `isValid`. */
export function createField({ isValid, invalidMessage, requiredMessage, parseText = (text) => text.trim() }) {
  const field = mixed(isValid)
    .transform((value) => {
      if (!isString(value)) return value;
      return VISIBLE_CHARACTER_PATTERN.test(value) ? parseText(value) : null;
    })
    .typeError(invalidMessage);
  return requiredMessage ? field.required(requiredMessage) : field.nullable();
}

/** `label` starts the messages, as in "Title is required". `min` and `max` count code points. */
export function createTextField({ label, min = 1, max, required = false, multiline = false }) {
  return createField({
    isValid: isString,
    invalidMessage: `${label} must be text`,
    requiredMessage: required && `${label} is required`,
    parseText: (text) =>
      (multiline ? text.replace(/\r\n?/g, '\n').trim() : collapseWhitespace(text)).normalize('NFC'),
  }).test({
    name: 'text',
    skipAbsent: true,
    test(text, { createError }) {
      const length = countCodePoints(text);
      if (length < min) return createError({ message: `${label} needs at least ${min} characters` });
      if (length > max) return createError({ message: `${label} can have at most ${max} characters` });
      if (UNSTORABLE_CHARACTER_PATTERN.test(text)) {
        return createError({ message: `${label} has a character that can’t be saved` });
      }
      return true;
    },
  });
}

export function createEmailField({ required = false } = {}) {
  return createField({
    isValid: (value) =>
      isString(value) &&
      value.length <= MAX_EMAIL_LENGTH &&
      EMAIL_PATTERN.test(value) &&
      !UNSTORABLE_CHARACTER_PATTERN.test(value),
    invalidMessage: 'Enter an email like name@example.com',
    requiredMessage: required && 'Email is required',
    parseText: (text) => text.trim().toLowerCase().normalize('NFC'),
  });
}

export function createIdField({ label, required = false }) {
  return createField({
    isValid: isUuid,
    invalidMessage: `${label} is not valid`,
    requiredMessage: required && `${label} is required`,
    parseText: (text) => text.trim().toLowerCase(),
  });
}

/** Accepts a number, or its text with a decimal point or a decimal comma. */
export function createNumberField({ label, min, max, integer = false, required = false }) {
  const isNumber = integer ? Number.isInteger : Number.isFinite;
  const pattern = integer ? /^[-+]?\d+$/ : /^[-+]?\d+([.,]\d+)?$/;
  return createField({
    isValid: (value) => isNumber(value) && value >= min && value <= max,
    invalidMessage: `${label} must be a ${integer ? 'whole ' : ''}number from ${min} to ${max}`,
    requiredMessage: required && `${label} is required`,
    parseText: (text) => (pattern.test(text.trim()) ? Number(text.replace(',', '.')) : text),
  });
}

/** The value may be omitted, but not null. */
export function createBooleanField({ label }) {
  const message = `${label} must be on or off`;
  return mixed((value) => typeof value === 'boolean')
    .typeError(message)
    .nonNullable(message);
}

export function createEnumField({ label, values, required = false }) {
  return createField({
    isValid: (value) => values.includes(value),
    invalidMessage: `${label} is not one of the choices`,
    requiredMessage: required && `${label} is required`,
    parseText: (text) => values.find((value) => value.toLowerCase() === text.trim().toLowerCase()) ?? text,
  });
}

export function createDateField({ label, required = false }) {
  return createField({
    isValid: isCalendarDate,
    // The app's date input always gives the ISO format, whatever order it displays. Only API callers can get it wrong.
    invalidMessage: ({ value }) =>
      isString(value) && ISO_DATE_FORMAT_PATTERN.test(value)
        ? `${label} must be a real date, with a 4-digit year`
        : `${label} must be a real date, written year-month-day`,
    requiredMessage: required && `${label} is required`,
  });
}

/** `label` is plural, as in "Photos: at most 10". The list may be omitted, but not null. */
export function createListField({ label, item, max }) {
  const message = `${label} must be a list`;
  return array(item)
    .transform((value) => (Array.isArray(value) ? value.slice(0, max + 1) : value))
    .typeError(message)
    .nonNullable(message)
    .max(max, `${label}: at most ${max}`);
}

export function createSchema(fields) {
  const message = 'Some details are missing';
  return object(fields).typeError(message).nonNullable(message);
}
