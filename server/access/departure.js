import {
  DEFAULT_STAY_DAYS,
  findDepartureError,
  getAccessEndDate,
  getMaxDepartureDate,
  isPasswordRequired,
} from '@bunkside/rules/stays.js';
import { DAY_MS } from '@bunkside/rules/time.js';
import { getLocalDate, getStartOfDay } from '@bunkside/rules/zonedTime.js';
import { queryRow, queryRows } from '../database/queries.js';
import { createValidationError, HttpError, requireRecord } from '../http/errors.js';
import { verifyGuestPassword } from './passwordCheck.js';

const SELECT_OPEN_STAY = `SELECT * FROM memberships WHERE id = $1 AND hostel_id = $2 AND status <> 'ended'`;

export function getAccessEnd({ departureDate, joinedAt, timezone }) {
  if (!departureDate) return new Date(joinedAt.getTime() + DEFAULT_STAY_DAYS * DAY_MS);
  return getStartOfDay(getAccessEndDate(departureDate), timezone);
}

/** Takes the arguments of findDepartureError, and throws 400 when it finds one. */
export function assertDepartureAllowed(dates) {
  const message = findDepartureError(dates);
  if (message) throw createValidationError({ departureDate: message });
}

/** Returns the locked row of a waiting or active membership, or throws 404. */
export async function lockOpenStay(transaction, { membershipId, hostelId }) {
  return requireRecord(
    await queryRow(transaction, `${SELECT_OPEN_STAY} FOR NO KEY UPDATE`, [membershipId, hostelId]),
  );
}

/** Stores `departure` on the locked row `stay`, and returns the new end of access. */
export async function saveDeparture(transaction, stay, departure) {
  const { departureDate, verifiedAt, timezone, now } = departure;
  const accessEndsAt = getAccessEnd({ departureDate, joinedAt: stay.joined_at, timezone });
  if (!departureDate && accessEndsAt <= now) {
    throw createValidationError({
      departureDate: `A stay of more than ${DEFAULT_STAY_DAYS} days needs a departure date`,
    });
  }
  await transaction.query(
    'UPDATE memberships SET departure_date = $2, access_ends_at = $3, verified_at = $4 WHERE id = $1',
    [stay.id, departureDate, accessEndsAt, verifiedAt ?? stay.verified_at],
  );
  return accessEndsAt;
}

async function verifyOwnPassword(context, { session, ip }, password) {
  if (!password) {
    throw new HttpError(403, 'password_required', 'Enter the hostel password to stay this long.');
  }
  const { hostelId, deviceHash } = session;
  await verifyGuestPassword(context, { hostelId, password, deviceHash, ipAddress: ip });
}

/**
 * Checks that the calling guest may set `departureDate`, where null clears the date. Returns the `departure`
 * argument of saveDeparture. It runs before that transaction, because a wrong `password` must stay counted.
 */
export async function authorizeOwnDeparture(context, request, { departureDate, password }) {
  const { id: membershipId, hostelId, timezone } = request.session;
  const now = context.clock.now();
  const stay = requireRecord(await queryRow(context.pool, SELECT_OPEN_STAY, [membershipId, hostelId]));
  const currentDate = stay.departure_date;
  assertDepartureAllowed({ departureDate, currentDate, today: getLocalDate(now, timezone) });

  const maxDate = getMaxDepartureDate(getLocalDate(stay.verified_at, timezone));
  const needsPassword = isPasswordRequired({ departureDate, currentDate, maxDate });
  if (needsPassword) await verifyOwnPassword(context, request, password);
  return { departureDate, verifiedAt: needsPassword ? now : null, timezone, now };
}

/** Moves the end of each dated stay to midnight in the hostel's new `timezone`. */
export async function recalculateAccessEnds(transaction, { hostelId, timezone }) {
  const stays = await queryRows(
    transaction,
    `SELECT id, departure_date FROM memberships
      WHERE hostel_id = $1 AND status <> 'ended' AND departure_date IS NOT NULL
      ORDER BY id FOR NO KEY UPDATE`,
    [hostelId],
  );
  await transaction.query(
    `UPDATE memberships SET access_ends_at = changed.access_ends_at
       FROM unnest($1::uuid[], $2::timestamptz[]) AS changed (id, access_ends_at)
      WHERE memberships.id = changed.id`,
    [
      stays.map(({ id }) => id),
      stays.map((stay) => getAccessEnd({ departureDate: stay.departure_date, timezone })),
    ],
  );
}
