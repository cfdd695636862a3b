import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { queryRow, queryRows, runTransaction } from '../database/queries.js';
import { HttpError, requireRecord } from '../http/errors.js';

/** Returns the staff of the session's hostel: the owner, then the others by the date they were added. */
export async function listStaffMembers({ pool }, session) {
  const rows = await queryRows(
    pool,
    `SELECT user_id, role, added_at, name, email, photo_url
       FROM staff_members JOIN users ON id = user_id
      WHERE hostel_id = $1 ORDER BY role = 'owner' DESC, added_at, name`,
    [session.hostelId],
  );
  return rows.map((row) => ({
    userId: row.user_id,
    hostelId: session.hostelId,
    role: row.role,
    name: row.name,
    email: row.email,
    photoUrl: row.photo_url,
    addedAt: formatTimestamp(row.added_at, session.timezone),
  }));
}

export async function removeStaffMember({ pool }, session, userId) {
  if (userId === session.id) {
    throw new HttpError(
      409,
      'owner_has_hostel',
      'Transfer ownership or close the hostel before you leave it.',
    );
  }
  await runTransaction(pool, async (transaction) => {
    const member = await queryRow(
      transaction,
      "DELETE FROM staff_members WHERE user_id = $1 AND hostel_id = $2 AND role = 'staff' RETURNING user_id",
      [userId, session.hostelId],
    );
    requireRecord(member);
    // Without a new version, the user's old tokens would be valid again after a second invite.
    await transaction.query('UPDATE users SET session_version = session_version + 1 WHERE id = $1', [userId]);
  });
}
