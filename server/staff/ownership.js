import { hostelClosureSchema } from '@bunkside/rules/hostelClosure.js';
import { queryRow, runTransaction } from '../database/queries.js';
import { HttpError, requireRecord } from '../http/errors.js';
import { parseInput } from '../http/input.js';
import { enqueueMail } from '../mail/mailQueue.js';
import { deleteUnusedPhotos } from '../photos/cleanup.js';
import { findAccountById, lockStaffRole } from './accounts.js';

/** Returns the `{ name }` of the session's hostel. Throws 403 if a concurrent request ended the ownership. */
async function lockOwnership(transaction, session) {
  const role = await lockStaffRole(transaction, session.id);
  if (role !== 'owner') throw new HttpError(403, 'forbidden', 'You are no longer the owner of this hostel.');
  return queryRow(transaction, 'SELECT name FROM hostels WHERE id = $1', [session.hostelId]);
}

/** Makes `userId` the owner and emails them. The previous owner stays as staff. */
export async function transferOwnership({ pool, settings }, session, userId) {
  if (userId === session.id) throw new HttpError(409, 'already_owner', 'You already own this hostel.');
  await runTransaction(pool, async (transaction) => {
    const hostel = await lockOwnership(transaction, session);
    await transaction.query("UPDATE staff_members SET role = 'staff' WHERE user_id = $1", [session.id]);
    const newOwner = await queryRow(
      transaction,
      `UPDATE staff_members SET role = 'owner' FROM users
        WHERE user_id = $1 AND hostel_id = $2 AND users.id = user_id RETURNING email`,
      [userId, session.hostelId],
    );
    await enqueueMail(transaction, {
      hostelId: session.hostelId,
      category: 'ownership',
      to: requireRecord(newOwner).email,
      subject: `You now own ${hostel.name} on Bunkside`,
      content: {
        heading: 'You’re now the owner',
        paragraphs: [
          `${session.name} has handed ${hostel.name} over to you.`,
          'You’ll find staff, guest access and Insights in your Profile tab.',
        ],
        action: { label: 'Open Bunkside', url: `${settings.publicUrl}/app/profile` },
      },
    });
  });
}

/** Erases the session's hostel with all its rows and photos. Returns the former owner's account. */
export async function closeHostel(context, session, body) {
  const account = await runTransaction(context.pool, async (transaction) => {
    const hostel = await lockOwnership(transaction, session);
    parseInput(hostelClosureSchema, body, { hostelName: hostel.name });
    await transaction.query(
      `UPDATE users SET session_version = session_version + 1
        WHERE id IN (SELECT user_id FROM staff_members WHERE hostel_id = $1)`,
      [session.hostelId],
    );
    await transaction.query('DELETE FROM hostels WHERE id = $1', [session.hostelId]);
    return findAccountById(transaction, session.id);
  });
  await deleteUnusedPhotos(context, { hostelId: session.hostelId });
  return account;
}
