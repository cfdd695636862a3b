import { createNumberField, createSchema } from './fields.js';

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

export function createLatitudeField() {
  return createNumberField({ label: 'Latitude', min: -MAX_LATITUDE, max: MAX_LATITUDE, required: true });
}

export function createLongitudeField() {
  return createNumberField({ label: 'Longitude', min: -MAX_LONGITUDE, max: MAX_LONGITUDE, required: true });
}

export const coordinatesSchema = createSchema({ lat: createLatitudeField(), lng: createLongitudeField() });

export function areCoordinatesValid({ lat, lng }) {
  return (
    Number.isFinite(lat) &&
    Number.isFinite(lng) &&
    Math.abs(lat) <= MAX_LATITUDE &&
    Math.abs(lng) <= MAX_LONGITUDE
  );
}

/** Five decimals resolve about one metre. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
