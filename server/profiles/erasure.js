import { FORMER_GUEST_NAME } from '@bunkside/rules/displayName.js';
import { RETENTION_DAYS } from '@bunkside/rules/stays.js';
import { DAY_MS } from '@bunkside/rules/time.js';
import { endStay } from '../access/endStay.js';
import { appendEvent } from '../chat/eventLog.js';
import { anonymizeAuthor } from '../chat/moderation.js';
import { queryRows, runTransaction } from '../database/queries.js';
import { deleteUnusedPhotos } from '../photos/cleanup.js';
import { eraseReportNotes } from '../safety/reportQueue.js';
import { anonymizeGuestSignups, eraseGuestSignupEmails } from '../signups/guestLifecycle.js';

const ERASURE_BATCH_SIZE = 200;

// Joining again replaces the token of the earlier stay, so this is the guest's only way to delete that stay.
// The name or the email must match too, because the device may be a shared computer. After
// RETENTION_DAYS, only the stay's sign-ups and refunds still have its name.
const LOCK_OWN_MEMBERSHIPS = `
  SELECT stays.id
    FROM memberships own JOIN memberships stays USING (hostel_id, device_hash)
   WHERE own.id = $1
     AND (stays.id = own.id
          OR NOT $2 AND stays.status = 'ended' AND own.erased_at IS NULL
             AND (stays.email = own.email
                  OR lower(own.display_name) IN (
                       SELECT lower(stays.display_name)
                       UNION ALL SELECT lower(name) FROM signups WHERE membership_id = stays.id
                       UNION ALL SELECT lower(name) FROM refunds WHERE membership_id = stays.id)))
     FOR NO KEY UPDATE OF stays`;

const ERASE_PROFILES = `
  UPDATE memberships
     SET display_name = $2, email = NULL, photo_url = NULL, country = NULL, interests = '{}', destinations = '{}',
         departure_date = NULL, erased_at = $3
   WHERE id = ANY($1)`;

/** "Delete my data". Bars, mutes, open reports and other guests' blocks remain, keyed by the device hash. */
export async function deleteGuestData(context, session, { eraseMessages = false, thisStayOnly = false }) {
  const now = context.clock.now();
  const membershipIds = await runTransaction(context.pool, async (transaction) => {
    const stays = await queryRows(transaction, LOCK_OWN_MEMBERSHIPS, [session.id, thisStayOnly]);
    const ids = stays.map(({ id }) => id);
    await eraseReportNotes(transaction, ids);
    for (const membershipId of ids) {
      await endStay(transaction, { membershipId, reason: 'deleted', now });
      await anonymizeGuestSignups(transaction, { membershipId, now });
      await anonymizeAuthor(transaction, { authorId: membershipId, eraseMessages });
    }
    await transaction.query('DELETE FROM memberships WHERE id = ANY($1)', [ids]);
    return ids;
  });
  for (const uploaderId of membershipIds) await deleteUnusedPhotos(context, { uploaderId });
}

async function eraseStayBatch(transaction, now) {
  const stays = await queryRows(
    transaction,
    `SELECT id, hostel_id, photo_url FROM memberships
      WHERE status = 'ended' AND erased_at IS NULL AND ended_at <= $1
      ORDER BY hostel_id LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED`,
    [new Date(now - RETENTION_DAYS * DAY_MS), ERASURE_BATCH_SIZE],
  );
  const membershipIds = stays.map(({ id }) => id);
  await eraseReportNotes(transaction, membershipIds);
  await eraseGuestSignupEmails(transaction, { membershipIds });
  await transaction.query('DELETE FROM blocks WHERE blocker_id = ANY($1)', [membershipIds]);
  await transaction.query('DELETE FROM link_opens WHERE membership_id = ANY($1)', [membershipIds]);
  await transaction.query(ERASE_PROFILES, [membershipIds, FORMER_GUEST_NAME, now]);
  // In order of hostel_id, the order in which chat commits lock their rooms.
  for (const stay of stays) await appendEvent(transaction, stay.hostel_id, 'author', stay.id);
  return stays;
}

/** Erases the email, photo and profile of every stay that ended RETENTION_DAYS ago or earlier. */
export async function eraseOldStays(context) {
  const now = context.clock.now();
  let stays;
  do {
    stays = await runTransaction(context.pool, (transaction) => eraseStayBatch(transaction, now));
    await deleteUnusedPhotos(context, { urls: stays.map((stay) => stay.photo_url).filter(Boolean) });
  } while (stays.length === ERASURE_BATCH_SIZE);
}
