import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from '@bunkside/rules/invites.js';
import { DAY_MS } from '@bunkside/rules/time.js';
import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { queryRow, queryRows } from '../database/queries.js';
import { HttpError, requireRecord } from '../http/errors.js';

const MAX_OPEN_INVITES = 50;

function generateInviteCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

function formatInvite(row, { publicUrl }, timezone) {
  return {
    id: row.id,
    code: row.code,
    hostelId: row.hostel_id,
    expiresAt: formatTimestamp(row.expires_at, timezone),
    usedBy: row.used_by,
    // Browsers do not send the fragment, so the code stays out of access logs.
    url: `${publicUrl}/app/staff-sign-up#invite=${row.code}`,
  };
}

/** Returns the unused, unexpired invites of the session's hostel, newest first. */
export async function listOpenInvites({ pool, clock, settings }, session) {
  const rows = await queryRows(
    pool,
    'SELECT * FROM invites WHERE hostel_id = $1 AND used_at IS NULL AND expires_at > $2 ORDER BY expires_at DESC',
    [session.hostelId, clock.now()],
  );
  return rows.map((row) => formatInvite(row, settings, session.timezone));
}

export async function createInvite(context, session) {
  const { pool, clock, settings } = context;
  const openInvites = await listOpenInvites(context, session);
  if (openInvites.length >= MAX_OPEN_INVITES) {
    throw new HttpError(
      409,
      'invite_limit',
      `You have ${MAX_OPEN_INVITES} unused invites. Revoke one first.`,
    );
  }

  const expiresAt = new Date(clock.now().getTime() + INVITE_LIFETIME_DAYS * DAY_MS);
  let row;
  // Repeats only when the random code collides with an existing one.
  while (!row) {
    row = await queryRow(
      pool,
      'INSERT INTO invites (code, hostel_id, expires_at) VALUES ($1, $2, $3) ON CONFLICT (code) DO NOTHING RETURNING *',
      [generateInviteCode(), session.hostelId, expiresAt],
    );
  }
  return formatInvite(row, settings, session.timezone);
}

export async function revokeInvite({ pool }, session, inviteId) {
  const row = await queryRow(
    pool,
    'DELETE FROM invites WHERE id = $1 AND hostel_id = $2 AND used_at IS NULL RETURNING id',
    [inviteId, session.hostelId],
  );
  requireRecord(row);
}
