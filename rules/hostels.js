import { createLatitudeField, createLongitudeField } from './coordinates.js';
import { createEmailField, createField, createListField, createSchema, createTextField } from './fields.js';
import { createGuestPasswordField } from './guestPassword.js';
import { createHttpsUrlField } from './httpsUrl.js';
import { createCurrencyField } from './money.js';
import { createPhoneField } from './phone.js';
import { createPhotoField } from './photos.js';
import { parseReservationUrl } from './reservationLink.js';

export const MAX_CONTACTS_PER_TYPE = 5;
export const MAX_GUIDE_SECTIONS = 20;
export const MAX_LENGTHS_BY_LIST_NAME = {
  phones: MAX_CONTACTS_PER_TYPE,
  emails: MAX_CONTACTS_PER_TYPE,
  guideSections: MAX_GUIDE_SECTIONS,
};

const TIMEZONE_PATTERN = /^[\w/+-]{1,64}$/;
const WALL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const guideSectionSchema = createSchema({
  title: createTextField({ label: 'Title', max: 60, required: true }),
  body: createTextField({ label: 'Text', max: 1000, required: true, multiline: true }),
});

/** The fields that all staff may edit. A blank item of `phones` or `emails` casts to null and is not stored. */
export const hostelSchema = createSchema({
  name: createTextField({ label: 'Hostel name', min: 2, max: 80, required: true }),
  address: createTextField({ label: 'Address', max: 200, required: true }),
  lat: createLatitudeField(),
  lng: createLongitudeField(),
  city: createTextField({ label: 'City', max: 80, required: true }),
  // Only the form of the name is checked here. The server checks it against its zone databases.
  timezone: createField({
    isValid: (value) => typeof value === 'string' && TIMEZONE_PATTERN.test(value),
    invalidMessage: 'Choose a time zone from the list',
    requiredMessage: 'Time zone is required',
  }),
  currency: createCurrencyField({ required: true }),
  coverPhotoUrl: createPhotoField(),
  phones: createListField({ label: 'Phone numbers', item: createPhoneField(), max: MAX_CONTACTS_PER_TYPE }),
  emails: createListField({ label: 'Emails', item: createEmailField(), max: MAX_CONTACTS_PER_TYPE }),
  website: createHttpsUrlField({ label: 'Website' }),
  reservationUrl: createHttpsUrlField({
    label: 'Reservation link',
    required: true,
    parseUrl: parseReservationUrl,
  }),
  offerText: createTextField({ label: 'Offer', max: 120 }),
  promoCode: createTextField({ label: 'Promo code', max: 30 }),
  reviewUrl: createHttpsUrlField({ label: 'Review link' }),
  // `multiline` preserves repeated spaces, which are significant in Wi-Fi credentials.
  wifiName: createTextField({ label: 'Wi-Fi name', max: 64, multiline: true }),
  wifiPassword: createTextField({ label: 'Wi-Fi password', max: 64, multiline: true }),
  checkoutTime: createField({
    isValid: (value) => typeof value === 'string' && WALL_TIME_PATTERN.test(value),
    invalidMessage: 'Enter a check-out time like 11:00',
  }),
  guideSections: createListField({ label: 'Sections', item: guideSectionSchema, max: MAX_GUIDE_SECTIONS }),
});

export const hostelUpdateOptionsSchema = createSchema({
  listsVersion: createTextField({ label: 'Lists version', max: 64 }),
});

export const newHostelSchema = hostelSchema
  .omit(['coverPhotoUrl'])
  .shape({ password: createGuestPasswordField() });
