// Dates are YYYY-MM-DD in the hostel's time zone, so they compare as strings.
import { createDateField, createSchema } from './fields.js';
import { createPasswordAttemptField } from './guestPassword.js';
import { addDays, formatDate, getDatePart, getTimePart } from './time.js';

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

/** Formats 00:00 on `accessEndDate` by the preceding date, as in "the end of Sun 10 Jan". */
export function formatAccessEndDate(accessEndDate) {
  return `the end of ${formatDate(addDays(accessEndDate, -1))}`;
}

/** formatAccessEndDate for a timestamp. A stay with no departure date ends mid-day: "Fri 22 Jan, 15:16". */
export function formatAccessEnd(accessEndsAt) {
  const time = getTimePart(accessEndsAt);
  return time === '00:00'
    ? formatAccessEndDate(getDatePart(accessEndsAt))
    : `${formatDate(accessEndsAt)}, ${time}`;
}

/** True when the activity starts on a date after `departureDate` or, without one, after `accessEndsAt`. */
export function startsAfterStay({ startAt }, { departureDate, accessEndsAt }) {
  if (departureDate) return getDatePart(startAt) > departureDate;
  return new Date(startAt) > new Date(accessEndsAt);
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
