import { createBooleanField, createField, createSchema } from './fields.js';
import { countCodePoints, hasUnprintableCharacter } from './text.js';
import { DAY_MS } from './time.js';

export const MIN_GUEST_PASSWORD_LENGTH = 6;
export const MAX_GUEST_PASSWORD_LENGTH = 32;
const OLD_PASSWORD_AGE_MS = 30 * DAY_MS;

export function isGuestPasswordOld(ageMs) {
  return ageMs >= OLD_PASSWORD_AGE_MS;
}

/** iOS's smart punctuation changes quotes and "--" in the owner's visible field, but not in a guest's masked one. */
function normalizePassword(text) {
  return text.normalize('NFKC').replace(/[‘’‚]/g, "'").replace(/[“”„]/g, '"').replace(/—/g, '--').trim();
}

/** A password that is checked against the stored hash. It has no length rule: a wrong length is a wrong guess. */
export function createPasswordAttemptField({ required = false } = {}) {
  return createField({
    isValid: (value) => typeof value === 'string',
    invalidMessage: 'The password must be text',
    requiredMessage: required && 'Password is required',
    parseText: normalizePassword,
  });
}

/** A password that the owner sets. */
export function createGuestPasswordField() {
  return createPasswordAttemptField({ required: true })
    .test({
      name: 'length',
      skipAbsent: true,
      message: `The guest password needs ${MIN_GUEST_PASSWORD_LENGTH} to ${MAX_GUEST_PASSWORD_LENGTH} characters`,
      test(password) {
        const length = countCodePoints(password);
        return length >= MIN_GUEST_PASSWORD_LENGTH && length <= MAX_GUEST_PASSWORD_LENGTH;
      },
    })
    .test({
      name: 'characters',
      skipAbsent: true,
      message: 'The guest password has a character that guests can’t type',
      test: (password) => !hasUnprintableCharacter(password),
    });
}

export const guestPasswordChangeSchema = createSchema({
  password: createGuestPasswordField(),
  signOutGuests: createBooleanField({ label: 'Sign all guests out' }),
});
