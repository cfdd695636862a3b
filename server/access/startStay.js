import { getLocalDate } from '@bunkside/rules/zonedTime.js';
import { queryRow } from '../database/queries.js';
import { HttpError } from '../http/errors.js';
import { incrementInsight } from '../insights/counters.js';
import { inheritBlocks } from '../safety/blocks.js';
import { syncGuestContact } from '../signups/guestLifecycle.js';
import { assertDepartureAllowed, getAccessEnd } from './departure.js';
import { findRestrictions, lockDevice } from './deviceRestrictions.js';
import { assertHostelListed } from './hostelDirectory.js';

/** Keeps the stored email and departure date unless the guest entered new ones. */
async function resumeStay(transaction, stay, { hostel, guest, now }) {
  const email = guest.email ?? stay.email;
  const departureDate = guest.departureDate ?? stay.departure_date;
  const accessEndsAt = getAccessEnd({ departureDate, joinedAt: stay.joined_at, timezone: hostel.timezone });
  await transaction.query(
    `UPDATE memberships
        SET display_name = $2, email = $3, departure_date = $4, access_ends_at = $5, verified_at = $6
      WHERE id = $1`,
    [stay.id, guest.displayName, email, departureDate, accessEndsAt, now],
  );
  await syncGuestContact(transaction, {
    membershipId: stay.id,
    name: guest.displayName === stay.display_name ? undefined : guest.displayName,
    email: email === stay.email ? undefined : email,
  });
  return stay;
}

async function startStay(transaction, { hostel, guest, now }) {
  const { id: hostelId, timezone } = hostel;
  const { deviceHash, displayName, email, departureDate } = guest;
  assertHostelListed(hostel.listed);
  const restrictions = await findRestrictions(transaction, { hostelId, deviceHash });
  if (restrictions?.barred_at) {
    throw new HttpError(
      403,
      'barred',
      'You can’t join this hostel from this device. Please talk to reception.',
    );
  }

  const status = hostel.approval_required || restrictions?.approval_required ? 'waiting' : 'active';
  const accessEndsAt = getAccessEnd({ departureDate, joinedAt: now, timezone });
  const stay = await queryRow(
    transaction,
    `INSERT INTO memberships
       (hostel_id, device_hash, display_name, email, departure_date, status, access_ends_at, joined_at, verified_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8) RETURNING *`,
    [hostelId, deviceHash, displayName, email, departureDate, status, accessEndsAt, now],
  );
  await inheritBlocks(transaction, stay);
  if (status === 'active')
    await incrementInsight(transaction, { hostelId, timezone, now, metric: 'guestsJoined' });
  return stay;
}

/** Returns the membership row of the device's open stay, or of a new one. */
export async function startOrResumeStay(transaction, { hostel, guest, now }) {
  const openStay = await lockDevice(transaction, { hostelId: hostel.id, deviceHash: guest.deviceHash });
  assertDepartureAllowed({
    departureDate: guest.departureDate,
    currentDate: openStay?.departure_date,
    today: getLocalDate(now, hostel.timezone),
  });
  return openStay
    ? resumeStay(transaction, openStay, { hostel, guest, now })
    : startStay(transaction, { hostel, guest, now });
}
