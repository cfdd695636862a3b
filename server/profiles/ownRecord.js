import { getMaxDepartureDate } from '@bunkside/rules/stays.js';
import { getLocalDate } from '@bunkside/rules/zonedTime.js';
import { queryRow } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import { formatPrivateProfile } from './guests.js';

const SELECT_OWN_MEMBERSHIP = `
  SELECT memberships.*, muted_until, hostels.name AS hostel_name, hostels.timezone
    FROM memberships
    LEFT JOIN device_restrictions USING (hostel_id, device_hash)
    JOIN hostels ON hostels.id = hostel_id
   WHERE memberships.id = $1`;

export async function findOwnMembership(database, membershipId, now) {
  const row = requireRecord(await queryRow(database, SELECT_OWN_MEMBERSHIP, [membershipId]));
  return {
    ...formatPrivateProfile(row, row.timezone, now),
    role: 'guest',
    hostelId: row.hostel_id,
    hostelName: row.hostel_name,
    active: row.status === 'active',
    hidden: row.hidden,
    maxDepartureDate: getMaxDepartureDate(getLocalDate(row.verified_at, row.timezone)),
  };
}

async function findOwnAccount(database, { id, role, hostelId }) {
  const row = requireRecord(
    await queryRow(database, 'SELECT name, email, photo_url FROM users WHERE id = $1', [id]),
  );
  return { id, role, hostelId, name: row.name, email: row.email, photoUrl: row.photo_url };
}

export function findOwnRecord(database, session, now) {
  return session.role === 'guest'
    ? findOwnMembership(database, session.id, now)
    : findOwnAccount(database, session);
}
