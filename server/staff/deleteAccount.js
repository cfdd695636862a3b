import { accountDeletionSchema } from '@bunkside/rules/staffAccounts.js';
import { anonymizeAuthor } from '../chat/moderation.js';
import { queryRows, runTransaction } from '../database/queries.js';
import { HttpError } from '../http/errors.js';
import { parseInput } from '../http/input.js';
import { deleteUnusedPhotos } from '../photos/cleanup.js';
import { lockStaffRole } from './accounts.js';
import { assertCurrentPassword } from './passwords.js';

function assertNotOwner(role) {
  if (role !== 'owner') return;
  throw new HttpError(
    409,
    'owner_has_hostel',
    'Transfer ownership or close the hostel before you delete your account.',
  );
}

/** Deletes the account of `session`. `body` must hold its `password`. Its chat messages stay, anonymized. */
export async function deleteStaffAccount(context, session, body) {
  assertNotOwner(session.role);
  const { password } = parseInput(accountDeletionSchema, body);
  await assertCurrentPassword(context, { userId: session.id, password, fieldName: 'password' });

  const deletedUsers = await runTransaction(context.pool, async (transaction) => {
    // Ownership may have been transferred to this user since the session was loaded.
    assertNotOwner(await lockStaffRole(transaction, session.id));
    await anonymizeAuthor(transaction, { authorId: session.id, eraseMessages: false });
    return queryRows(transaction, 'DELETE FROM users WHERE id = $1 RETURNING photo_url', [session.id]);
  });
  await deleteUnusedPhotos(context, {
    urls: deletedUsers.map((user) => user.photo_url),
    uploaderId: session.id,
  });
}
