import { createField, createSchema } from './fields.js';

// Omits the look-alike characters 0, O, 1, I and L.
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;

const INVITE_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);

/** Casts a typed code to upper case, without spaces or hyphens. */
export function createInviteCodeField({ required = false } = {}) {
  return createField({
    isValid: (value) => typeof value === 'string' && INVITE_CODE_PATTERN.test(value),
    invalidMessage: `An invite code has ${INVITE_CODE_LENGTH} letters and numbers`,
    requiredMessage: required && 'Invite code is required',
    parseText: (text) => text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase(),
  });
}

export const inviteRedemptionSchema = createSchema({ inviteCode: createInviteCodeField({ required: true }) });

/** Returns "ABCD 2345" for "ABCD2345". */
export function formatInviteCode(code) {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
