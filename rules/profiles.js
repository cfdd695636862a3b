import { createCountryField } from './countries.js';
import { createDisplayNameField } from './displayName.js';
import {
  createBooleanField,
  createEmailField,
  createListField,
  createSchema,
  createTextField,
} from './fields.js';
import { MAX_DESTINATIONS, MAX_INTERESTS } from './interests.js';
import { createPhotoField } from './photos.js';
import { createStaffNameField } from './staffAccounts.js';

export const interestField = createTextField({ label: 'An interest', max: 30, required: true });
export const destinationField = createTextField({ label: 'A destination', max: 40, required: true });

export const guestProfileSchema = createSchema({
  displayName: createDisplayNameField(),
  email: createEmailField(),
  photoUrl: createPhotoField(),
  country: createCountryField(),
  interests: createListField({ label: 'Interests', item: interestField, max: MAX_INTERESTS }),
  destinations: createListField({ label: 'Destinations', item: destinationField, max: MAX_DESTINATIONS }),
  hidden: createBooleanField({ label: 'Hide me' }),
});

export const staffProfileSchema = createSchema({
  name: createStaffNameField(),
  photoUrl: createPhotoField(),
});

export const deleteDataSchema = createSchema({
  eraseMessages: createBooleanField({ label: 'Erase my messages too' }),
  thisStayOnly: createBooleanField({ label: 'This stay only' }),
});
