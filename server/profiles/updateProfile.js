import { removeDuplicateTags } from '@bunkside/rules/interests.js';
import { lockOpenStay, saveDeparture } from '../access/departure.js';
import { queryRow, runTransaction } from '../database/queries.js';
import { updateRow } from '../database/rows.js';
import { requireRecord } from '../http/errors.js';
import { deleteUnusedPhotos } from '../photos/cleanup.js';
import { assertPhotosUsable } from '../photos/ownership.js';
import { syncGuestContact } from '../signups/guestLifecycle.js';

/** A reference to another person's upload would keep that photo stored after they delete their data. */
function assertOwnPhoto(transaction, session, photoUrl) {
  return assertPhotosUsable(transaction, { id: session.id, hostelId: null }, 'photoUrl', [photoUrl]);
}

/** Returns the previous photo URL. */
async function updateMembership(transaction, { id: membershipId, hostelId }, { departure, ...fields }) {
  const stay = await lockOpenStay(transaction, { membershipId, hostelId });
  if (departure) await saveDeparture(transaction, stay, departure);
  if (Object.keys(fields).length > 0) {
    await updateRow(transaction, 'memberships', membershipId, {
      display_name: fields.displayName,
      email: fields.email,
      photo_url: fields.photoUrl,
      country: fields.country,
      interests: fields.interests && removeDuplicateTags(fields.interests),
      destinations: fields.destinations && removeDuplicateTags(fields.destinations),
      hidden: fields.hidden,
    });
    await syncGuestContact(transaction, { membershipId, name: fields.displayName, email: fields.email });
  }
  return stay.photo_url;
}

/** Returns the previous photo URL. */
async function updateUser(transaction, { id: userId }, { name, photoUrl }) {
  const user = requireRecord(
    await queryRow(transaction, 'SELECT photo_url FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]),
  );
  await updateRow(transaction, 'users', userId, { name, photo_url: photoUrl });
  return user.photo_url;
}

/**
 * Saves all `changes` or none. For staff they are fields of staffProfileSchema. For a guest they are fields of
 * guestProfileSchema, and optionally the `departure` that authorizeOwnDeparture returned.
 */
export async function updateProfile(context, session, changes) {
  if (Object.keys(changes).length === 0) return;
  const applyChanges = session.role === 'guest' ? updateMembership : updateUser;
  const previousPhotoUrl = await runTransaction(context.pool, async (transaction) => {
    await assertOwnPhoto(transaction, session, changes.photoUrl);
    return applyChanges(transaction, session, changes);
  });
  if ('photoUrl' in changes && previousPhotoUrl)
    await deleteUnusedPhotos(context, { urls: [previousPhotoUrl] });
}
