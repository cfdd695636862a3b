import { MAX_SIGNUPS_PER_ACTIVITY } from '@bunkside/rules/limits.js';
import { postNotice } from '../chat/notices.js';
import { queryRow, queryRows } from '../database/queries.js';
import { enqueueSignupMail } from './queuedMail.js';

const SELECT_PROMOTABLE_ENTRIES = `
  SELECT waitlist_entries.id
    FROM waitlist_entries
    JOIN activities ON activities.id = activity_id
    JOIN memberships ON memberships.id = membership_id AND access_ends_at > $2
   WHERE activity_id = $1 AND activities.status = 'published' AND signup_open AND start_at > $2
   ORDER BY waitlist_entries.id
   LIMIT (SELECT greatest(0, least(capacity, $3) - signup_count) FROM activities WHERE id = $1)`;

const MOVE_ENTRIES_TO_SIGNUPS = `
  WITH entry AS (DELETE FROM waitlist_entries WHERE id = ANY($1) RETURNING activity_id, membership_id)
  INSERT INTO signups (hostel_id, activity_id, membership_id, name, email, source, created_at)
  SELECT hostel_id, activity_id, membership_id, display_name, email, 'guest', $2
    FROM entry JOIN memberships ON memberships.id = membership_id
  RETURNING id, membership_id, email`;

/** Turns the waiting list entries `entryIds` into sign-ups and notifies their guests. Ignores capacity. */
export async function grantSeats(transaction, { activityId, entryIds, now }) {
  const signups = await queryRows(transaction, MOVE_ENTRIES_TO_SIGNUPS, [entryIds, now]);
  const activity = await queryRow(
    transaction,
    'UPDATE activities SET signup_count = signup_count + $2 WHERE id = $1 RETURNING hostel_id, title',
    [activityId, signups.length],
  );
  await enqueueSignupMail(transaction, 'seat_granted', signups);
  await postNotice(transaction, {
    hostelId: activity.hostel_id,
    kind: 'seat_granted',
    activityId,
    body: `A seat came free, and it’s yours: you’re going to ${activity.title}.`,
    recipientIds: signups.map((signup) => signup.membership_id),
    now,
  });
}

/** Fills the free seats of an open activity that has not started, in waiting list order. */
export async function promoteWaitlist(transaction, { activityId, now }) {
  const entries = await queryRows(transaction, SELECT_PROMOTABLE_ENTRIES, [
    activityId,
    now,
    MAX_SIGNUPS_PER_ACTIVITY,
  ]);
  if (entries.length === 0) return;
  await grantSeats(transaction, { activityId, entryIds: entries.map(({ id }) => id), now });
}
