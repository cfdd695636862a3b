import { createField, createSchema } from './fields.js';
import { foldText } from './text.js';

const MISMATCH_MESSAGE = 'That doesn’t match the hostel’s name';

/** Requires `hostelName` in the yup context. The comparison ignores case, accents and extra whitespace. */
export const hostelClosureSchema = createSchema({
  confirmation: createField({
    isValid: (value) => typeof value === 'string',
    invalidMessage: MISMATCH_MESSAGE,
    requiredMessage: 'Type the hostel’s name to confirm',
  }).test({
    name: 'matchesHostelName',
    skipAbsent: true,
    message: MISMATCH_MESSAGE,
    test: (confirmation, { options }) => foldText(confirmation) === foldText(options.context.hostelName),
  }),
});
