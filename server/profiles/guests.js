import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { queryRow, queryRows } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';

// Guests' queries select no private column, so a change to a formatter cannot expose one.
const SELECT_PUBLIC_PROFILES = `
  SELECT id, display_name, photo_url, country, interests, destinations
    FROM memberships
   WHERE hostel_id = $1 AND status = 'active'
     AND id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = $2
                    UNION ALL
                    SELECT blocker_id FROM blocks WHERE blocked_id = $2)`;
const SELECT_PRIVATE_PROFILES = `
  SELECT memberships.*, muted_until
    FROM memberships LEFT JOIN device_restrictions USING (hostel_id, device_hash)
   WHERE hostel_id = $1 AND status <> 'ended'`;

const LIST_PUBLIC_PROFILES = {
  name: 'list_public_profiles',
  text: `${SELECT_PUBLIC_PROFILES} AND NOT hidden ORDER BY joined_at DESC`,
};

function formatPublicProfile(row) {
  return {
    id: row.id,
    displayName: row.display_name,
    photoUrl: row.photo_url,
    country: row.country,
    interests: row.interests,
    destinations: row.destinations,
  };
}

/** Returns the record that only the guest and the hostel's staff may see. */
export function formatPrivateProfile(row, timezone, now) {
  return {
    ...formatPublicProfile(row),
    email: row.email,
    departureDate: row.departure_date,
    status: row.status,
    joinedAt: formatTimestamp(row.joined_at, timezone),
    accessEndsAt: formatTimestamp(row.access_ends_at, timezone),
    mutedUntil: row.muted_until > now ? formatTimestamp(row.muted_until, timezone) : null,
  };
}

export async function listGuests(database, session, now) {
  if (session.role === 'guest') {
    const rows = await queryRows(database, LIST_PUBLIC_PROFILES, [session.hostelId, session.id]);
    return rows.map(formatPublicProfile);
  }
  const rows = await queryRows(database, `${SELECT_PRIVATE_PROFILES} ORDER BY joined_at DESC`, [
    session.hostelId,
  ]);
  return rows.map((row) => formatPrivateProfile(row, session.timezone, now));
}

/** Unlike listGuests, it finds a hidden guest, whose avatar in the chat still opens their profile. */
export async function findGuest(database, session, { guestId, now }) {
  if (session.role === 'guest') {
    const row = await queryRow(database, `${SELECT_PUBLIC_PROFILES} AND id = $3`, [
      session.hostelId,
      session.id,
      guestId,
    ]);
    return formatPublicProfile(requireRecord(row));
  }
  const row = await queryRow(database, `${SELECT_PRIVATE_PROFILES} AND memberships.id = $2`, [
    session.hostelId,
    guestId,
  ]);
  return formatPrivateProfile(requireRecord(row), session.timezone, now);
}
