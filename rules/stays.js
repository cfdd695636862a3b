// Dates are YYYY-MM-DD in the hostel's time zone, so they compare as strings.
import { createDateField, createSchema } from './fields.js';
import { createPasswordAttemptField } from './guestPassword.js';
import { addDays } from './time.js';

export const DEFAULT_STAY_DAYS = 14;
/** Days from the end of a stay until its email, photo and profile are erased. */
export const RETENTION_DAYS = 90;
export const MAX_GUEST_NIGHTS = 30;
const ACCESS_DAYS_AFTER_DEPARTURE = 2;

export const departureDateSchema = createSchema({
  departureDate: createDateField({ label: 'Departure date' }),
});
export const departureSchema = departureDateSchema.shape({ password: createPasswordAttemptField() });

/** Access ends at 00:00, hostel time, on the returned date. */
export function getAccessEndDate(departureDate) {
  return addDays(departureDate, ACCESS_DAYS_AFTER_DEPARTURE);
}

export function hasAccessEnded(departureDate, today) {
  return Boolean(departureDate) && getAccessEndDate(departureDate) <= today;
}

/** `verifiedDate` is when the guest last gave the password or the QR key. */
export function getMaxDepartureDate(verifiedDate) {
  return addDays(verifiedDate, MAX_GUEST_NIGHTS);
}

/** Staff may have set `currentDate` past `maxDate`; shortening such a stay needs no password. */
export function isPasswordRequired({ departureDate, currentDate, maxDate }) {
  if (!departureDate || departureDate <= maxDate) return false;
  return !currentDate || departureDate > currentDate;
}

/** Returns why a guest who gives the password `today` may not choose `departureDate`, or null. */
export function findDepartureError({ departureDate, currentDate, today }) {
  if (!departureDate || departureDate === currentDate) return null;
  if (departureDate < today) return 'Choose today or a later date';
  if (isPasswordRequired({ departureDate, currentDate, maxDate: getMaxDepartureDate(today) })) {
    return `Choose a date within ${MAX_GUEST_NIGHTS} nights. Reception can set a later one.`;
  }
  return null;
}
