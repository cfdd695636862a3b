import { MAX_ACTIVITY_PHOTOS } from './activityLimits.js';
import { ACTIVITY_STATUSES } from './activityStates.js';
import { createLatitudeField, createLongitudeField } from './coordinates.js';
import {
  createBooleanField,
  createDateField,
  createEnumField,
  createField,
  createIdField,
  createListField,
  createNumberField,
  createSchema,
  createTextField,
} from './fields.js';
import { MAX_SIGNUPS_PER_ACTIVITY } from './limits.js';
import { createAmountField, createCurrencyField } from './money.js';
import { createPhotoField } from './photos.js';
import { getDatePart, isCalendarDate } from './time.js';

const MAX_PAGE_NUMBER = 10_000;
const TIMESTAMP_PATTERN =
  /^20\d\d-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):?[0-5]\d)?$/;

function createTimestampField({ label, required = false }) {
  return createField({
    isValid: (value) =>
      typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && isCalendarDate(getDatePart(value)),
    invalidMessage: `${label} must be a real date and time, like 2027-07-10 22:00`,
    requiredMessage: required && `${label} is required`,
    parseText: (text) => text.trim().replace(' ', 'T'),
  });
}

function createScopeField() {
  return createEnumField({ label: 'Scope', values: ['single', 'following'] });
}

const meetingPointSchema = createSchema({
  label: createTextField({ label: 'Meeting point', max: 200, required: true }),
  lat: createLatitudeField(),
  lng: createLongitudeField(),
});

const repeatSchema = createSchema({
  weekdays: createListField({
    label: 'Days',
    item: createNumberField({ label: 'Day', min: 1, max: 7, integer: true, required: true }),
    max: 7,
  })
    .required('Choose at least one day')
    .min(1, 'Choose at least one day'),
  until: createDateField({ label: 'Last date', required: true }),
});

/** The yup context's `currency` applies to `price` when the input has no currency. */
export const activitySchema = createSchema({
  title: createTextField({ label: 'Title', min: 3, max: 80, required: true }),
  description: createTextField({ label: 'Description', max: 2000, multiline: true }),
  photos: createListField({
    label: 'Photos',
    item: createPhotoField({ required: true }),
    max: MAX_ACTIVITY_PHOTOS,
  }),
  startAt: createTimestampField({ label: 'Start', required: true }),
  endAt: createTimestampField({ label: 'End' }),
  meetingPoint: meetingPointSchema.default(undefined),
  price: createAmountField({ label: 'Price' }),
  currency: createCurrencyField(),
  capacity: createNumberField({ label: 'Capacity', min: 1, max: MAX_SIGNUPS_PER_ACTIVITY, integer: true }),
  signupOpen: createBooleanField({ label: 'Open for sign-up' }),
  status: createEnumField({ label: 'Status', values: ACTIVITY_STATUSES }),
  repeat: repeatSchema.nullable().default(undefined),
});

export const newActivitySchema = activitySchema.shape({
  status: createEnumField({ label: 'Status', values: ['draft', 'published'] }),
  clientId: createIdField({ label: 'Activity id' }),
});

export const updateOptionsSchema = createSchema({
  scope: createScopeField(),
  emailSigners: createBooleanField({ label: 'Email guests' }),
});

export const deleteQuerySchema = createSchema({ scope: createScopeField() });

export const listQuerySchema = createSchema({
  status: createEnumField({ label: 'Status', values: ['draft', 'past', 'cancelled'], required: true }),
  page: createNumberField({ label: 'Page', min: 1, max: MAX_PAGE_NUMBER, integer: true }),
});

/** Returns the values that a new activity of `hostel` has for the fields that staff leave out. */
export function getActivityDefaults(hostel) {
  return {
    description: '',
    photos: [],
    meetingPoint: { label: 'Reception', lat: hostel.lat, lng: hostel.lng },
    price: '0',
    currency: hostel.currency,
    capacity: null,
    signupOpen: true,
    status: 'published',
  };
}
