import { IANAZone } from 'luxon';
import { isUniqueViolation } from '../database/errors.js';
import { queryRow } from '../database/queries.js';
import { createFieldError, createValidationError } from '../http/errors.js';

// pg_timezone_names reads every zone file, which takes about 45 ms, so each zone is checked once.
const supportedTimezones = new Set();

/** Node and PostgreSQL each have their own zone database, and either can lack `timezone`. */
export async function assertTimezoneSupported(database, timezone) {
  if (supportedTimezones.has(timezone)) return;
  const databaseZone = await queryRow(database, 'SELECT name FROM pg_timezone_names WHERE name = $1', [
    timezone,
  ]);
  if (!databaseZone || !IANAZone.isValidZone(timezone)) {
    throw createValidationError({ timezone: 'That time zone isn’t available. Choose a nearby city.' });
  }
  supportedTimezones.add(timezone);
}

/** Returns the 409 for a unique violation that a user can cause, and any other `error` unchanged. */
export function convertConflictError(error) {
  if (isUniqueViolation(error, 'hostels_name_city_unique')) {
    const message = 'A hostel with this name is already registered in this city';
    return createFieldError(409, 'hostel_exists', 'name', message);
  }
  return error;
}
