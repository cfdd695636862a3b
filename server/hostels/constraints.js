import { IANAZone } from 'luxon';
import { isUniqueViolation } from '../database/errors.js';
import { queryRow } from '../database/queries.js';
import { createFieldError, createValidationError, HttpError } from '../http/errors.js';

/** Node and PostgreSQL each have their own zone database, and either can lack `timezone`. */
export async function assertTimezoneSupported(database, timezone) {
  const databaseZone = await queryRow(database, 'SELECT name FROM pg_timezone_names WHERE name = $1', [
    timezone,
  ]);
  if (!databaseZone || !IANAZone.isValidZone(timezone)) {
    throw createValidationError({ timezone: 'That time zone isn’t available. Choose a nearby city.' });
  }
}

/** Returns the 409 for a unique violation that a user can cause, and any other `error` unchanged. */
export function convertConflictError(error) {
  if (isUniqueViolation(error, 'hostels_name_city_unique')) {
    const message = 'A hostel with this name is already registered in this city';
    return createFieldError(409, 'hostel_exists', 'name', message);
  }
  if (isUniqueViolation(error, 'staff_members_pkey')) {
    return new HttpError(409, 'already_staff', 'Your account already belongs to a hostel.');
  }
  return error;
}
