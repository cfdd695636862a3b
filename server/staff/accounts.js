import { queryRow } from '../database/queries.js';
import { HttpError } from '../http/errors.js';

const SELECT_ACCOUNT = `
  SELECT id, email, password_hash, session_version, role, hostel_id
    FROM users LEFT JOIN staff_members ON user_id = id`;

/** An account is a user row with its `role` and `hostel_id`, which are null without a hostel. */
export function findAccountById(database, userId) {
  return queryRow(database, `${SELECT_ACCOUNT} WHERE id = $1`, [userId]);
}

export function findAccountByEmail(database, email) {
  return queryRow(database, `${SELECT_ACCOUNT} WHERE email = $1`, [email]);
}

/** Returns the user's role, or undefined, and keeps it from changing until `transaction` ends. */
export async function lockStaffRole(transaction, userId) {
  // The lock on the user row also blocks a concurrent insert into staff_members.
  await transaction.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
  const member = await queryRow(transaction, 'SELECT role FROM staff_members WHERE user_id = $1 FOR UPDATE', [
    userId,
  ]);
  return member?.role;
}

export function createTokenResponse({ tokens }, account) {
  const token = tokens.sign({
    id: account.id,
    role: account.role ?? 'staff',
    hostelId: account.hostel_id,
    sessionVersion: account.session_version,
  });
  return { token };
}

/** Throws 409 when `userId` already belongs to a hostel. */
export async function addStaffMember(transaction, { userId, hostelId, role, now }) {
  const { rowCount } = await transaction.query(
    `INSERT INTO staff_members (user_id, hostel_id, role, added_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO NOTHING`,
    [userId, hostelId, role, now],
  );
  if (rowCount === 0) throw new HttpError(409, 'already_staff', 'Your account already belongs to a hostel.');
}
