import { removeDuplicateTags } from '@bunkside/rules/interests.js';
import { queryRow, runTransaction } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import { deleteUnusedPhotos } from '../photos/cleanup.js';
import { assertPhotosUsable } from '../photos/ownership.js';
import { syncGuestContact } from '../signups/guestLifecycle.js';

/** A reference to another person's upload would keep that photo stored after they delete their data. */
function assertOwnPhoto(transaction, session, photoUrl) {
  return assertPhotosUsable(transaction, { id: session.id, hostelId: null }, 'photoUrl', [photoUrl]);
}

/** Returns the profile as it was before the update. */
async function updateMembership(transaction, membershipId, changes) {
  const previous = await queryRow(
    transaction,
    `SELECT display_name AS "displayName", email, photo_url AS "photoUrl", country, interests, destinations, hidden
       FROM memberships WHERE id = $1 FOR NO KEY UPDATE`,
    [membershipId],
  );
  const { displayName, email, photoUrl, country, interests, destinations, hidden } = {
    ...requireRecord(previous),
    ...changes,
  };
  await transaction.query(
    `UPDATE memberships
        SET display_name = $2, email = $3, photo_url = $4, country = $5, interests = $6, destinations = $7, hidden = $8
      WHERE id = $1`,
    [
      membershipId,
      displayName,
      email,
      photoUrl,
      country,
      removeDuplicateTags(interests),
      removeDuplicateTags(destinations),
      hidden,
    ],
  );
  if ('displayName' in changes || 'email' in changes) {
    await syncGuestContact(transaction, { membershipId, name: changes.displayName, email: changes.email });
  }
  return previous;
}

/** Returns the profile as it was before the update. */
async function updateUser(transaction, userId, changes) {
  const previous = await queryRow(
    transaction,
    'SELECT name, photo_url AS "photoUrl" FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  const { name, photoUrl } = { ...requireRecord(previous), ...changes };
  await transaction.query('UPDATE users SET name = $2, photo_url = $3 WHERE id = $1', [
    userId,
    name,
    photoUrl,
  ]);
  return previous;
}

/** `changes` holds fields of guestProfileSchema for a guest, and of staffProfileSchema for staff. */
export async function updateProfile(context, session, changes) {
  if (Object.keys(changes).length === 0) return;
  const updateRow = session.role === 'guest' ? updateMembership : updateUser;
  const previous = await runTransaction(context.pool, async (transaction) => {
    await assertOwnPhoto(transaction, session, changes.photoUrl);
    return updateRow(transaction, session.id, changes);
  });
  if ('photoUrl' in changes && previous.photoUrl)
    await deleteUnusedPhotos(context, { urls: [previous.photoUrl] });
}
