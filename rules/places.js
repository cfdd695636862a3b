import { pickChangedValues } from './changedValues.js';
import { createLatitudeField, createLongitudeField } from './coordinates.js';
import {
  createBooleanField,
  createEnumField,
  createIdField,
  createSchema,
  createTextField,
} from './fields.js';

const PLACE_CATEGORIES = ['museum', 'restaurant', 'bar', 'sight', 'other'];

export const placeSchema = createSchema({
  name: createTextField({ label: 'Name', max: 100, required: true }),
  category: createEnumField({ label: 'Category', values: PLACE_CATEGORIES, required: true }),
  lat: createLatitudeField(),
  lng: createLongitudeField(),
  address: createTextField({ label: 'Address', max: 200 }),
  note: createTextField({ label: 'Note', max: 300, multiline: true }),
  staffPick: createBooleanField({ label: 'Staff pick' }),
});

export const newPlaceSchema = placeSchema.shape({ clientId: createIdField({ label: 'Request id' }) });

/** Returns the cast `values` that differ from `place`. A moved pin yields both of its coordinates. */
export function pickPlaceChanges(place, values) {
  const changes = pickChangedValues(values, placeSchema.cast(place));
  const isMoved = 'lat' in changes || 'lng' in changes;
  return isMoved ? { ...changes, lat: values.lat, lng: values.lng } : changes;
}
