import { createDisplayNameField } from './displayName.js';
import {
  createBooleanField,
  createEmailField,
  createIdField,
  createSchema,
  createTextField,
} from './fields.js';
import { createPasswordAttemptField } from './guestPassword.js';
import { departureDateSchema } from './stays.js';

function createJoinKeyField({ required }) {
  return createTextField({ label: 'The code', max: 200, required });
}

export const hostelSearchSchema = createSchema({ query: createTextField({ label: 'Search', max: 200 }) });

export const scanSchema = createSchema({ joinKey: createJoinKeyField({ required: true }) });

export const guestJoinSchema = createSchema({
  hostelId: createIdField({ label: 'Hostel' }).required('Choose your hostel'),
  joinKey: createJoinKeyField({ required: false }),
  password: createPasswordAttemptField({ required: true }).when('joinKey', {
    is: Boolean,
    then: (field) => field.notRequired(),
  }),
  displayName: createDisplayNameField(),
  email: createEmailField(),
  departureDate: departureDateSchema.fields.departureDate,
  deviceUserId: createTextField({ label: 'The device id', max: 200 }),
});

export const accessSettingsSchema = createSchema({
  approvalRequired: createBooleanField({ label: 'Reception approves new guests' }),
});
