import { createEmailField, createField, createSchema, createTextField } from './fields.js';
import { createInviteCodeField } from './invites.js';
import { countCodePoints } from './text.js';

export const MIN_STAFF_PASSWORD_LENGTH = 8;
const MAX_STAFF_PASSWORD_LENGTH = 128;
export const RESET_LINK_LIFETIME_MINUTES = 60;

export function createStaffNameField() {
  return createTextField({ label: 'Name', min: 2, max: 50, required: true });
}

/** Keeps the text as typed, including leading and trailing spaces. */
function createPasswordField(label) {
  return createField({
    isValid: (value) => typeof value === 'string',
    invalidMessage: `${label} must be text`,
    requiredMessage: `${label} is required`,
    parseText: (text) => text,
  });
}

function createNewPasswordField(label) {
  return createPasswordField(label)
    .test({
      name: 'minLength',
      skipAbsent: true,
      message: `${label} needs at least ${MIN_STAFF_PASSWORD_LENGTH} characters`,
      test: (password) => countCodePoints(password) >= MIN_STAFF_PASSWORD_LENGTH,
    })
    .test({
      name: 'maxLength',
      skipAbsent: true,
      message: `${label} can have at most ${MAX_STAFF_PASSWORD_LENGTH} characters`,
      test: (password) => countCodePoints(password) <= MAX_STAFF_PASSWORD_LENGTH,
    });
}

export const staffSignUpSchema = createSchema({
  name: createStaffNameField(),
  email: createEmailField({ required: true }),
  password: createNewPasswordField('Password'),
  inviteCode: createInviteCodeField(),
});

export const staffSignInSchema = createSchema({
  email: createEmailField({ required: true }),
  password: createPasswordField('Password'),
  inviteCode: createInviteCodeField(),
});

export const resetRequestSchema = createSchema({ email: createEmailField({ required: true }) });

export const resetTokenSchema = createSchema({
  token: createTextField({ label: 'Reset link', max: 100, required: true }),
});

export const passwordResetSchema = resetTokenSchema.shape({
  password: createNewPasswordField('New password'),
});

export const passwordChangeSchema = createSchema({
  currentPassword: createPasswordField('Current password'),
  password: createNewPasswordField('New password'),
});

export const accountDeletionSchema = createSchema({ password: createPasswordField('Password') });
