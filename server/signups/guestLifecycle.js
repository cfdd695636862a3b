// Effects of membership changes on sign-ups. The caller has already updated or locked the membership row.
import { queryRows } from '../database/queries.js';
import { releaseSeats } from './releaseSeats.js';

const TABLES_WITH_CONTACTS = ['signups', 'refunds'];

const LOCK_GUEST_ACTIVITIES = `
  SELECT FROM activities
   WHERE id IN (SELECT activity_id FROM signups WHERE membership_id = $1
                UNION SELECT activity_id FROM waitlist_entries WHERE membership_id = $1)
   ORDER BY id FOR NO KEY UPDATE`;

const SELECT_GUEST_SEATS = `
  SELECT signups.id, paid AND amount_paid > 0 AS has_payment, start_at <= $2 AS has_started
    FROM signups JOIN activities ON activities.id = activity_id
   WHERE membership_id = $1`;

/** Removes the guest from every waiting list and releases the seats that satisfy `shouldRelease`. */
async function withdrawGuest(transaction, { membershipId, shouldRelease, now }) {
  await transaction.query(LOCK_GUEST_ACTIVITIES, [membershipId]);
  await transaction.query('DELETE FROM waitlist_entries WHERE membership_id = $1', [membershipId]);
  const seats = await queryRows(transaction, SELECT_GUEST_SEATS, [membershipId, now]);
  const signupIds = seats.filter(shouldRelease).map(({ id }) => id);
  await releaseSeats(transaction, { signupIds, reason: 'stay_ended', now });
}

/** Releases the guest's seats in future activities. With `keepPaidSeats`, paid ones stay and are flagged. */
export async function releaseGuestSeats(transaction, { membershipId, keepPaidSeats, now }) {
  const shouldRelease = (seat) => !seat.has_started && !(keepPaidSeats && seat.has_payment);
  await withdrawGuest(transaction, { membershipId, shouldRelease, now });
  await transaction.query(
    `UPDATE signups SET stay_ended = true FROM activities
      WHERE membership_id = $1 AND activities.id = activity_id AND start_at > $2`,
    [membershipId, now],
  );
}

/** Deletes the guest's sign-ups. Each payment remains as a sign-up or a refund with no name, email or note. */
export async function anonymizeGuestSignups(transaction, { membershipId, now }) {
  const shouldRelease = (seat) => !(seat.has_started && seat.has_payment);
  await withdrawGuest(transaction, { membershipId, shouldRelease, now });
  for (const table of TABLES_WITH_CONTACTS) {
    await transaction.query(
      `UPDATE ${table} SET membership_id = NULL, name = NULL, email = NULL, note = NULL WHERE membership_id = $1`,
      [membershipId],
    );
  }
}

/** An undefined `name` or `email` is left as it is, which preserves what staff entered. */
export async function syncGuestContact(transaction, { membershipId, name, email }) {
  if (name === undefined && email === undefined) return;
  for (const table of TABLES_WITH_CONTACTS) {
    await transaction.query(
      `UPDATE ${table} SET name = coalesce($2, name), email = CASE WHEN $3 THEN $4 ELSE email END
        WHERE membership_id = $1`,
      [membershipId, name, email !== undefined, email],
    );
  }
}

export async function eraseGuestSignupEmails(transaction, { membershipIds }) {
  for (const table of TABLES_WITH_CONTACTS) {
    await transaction.query(`UPDATE ${table} SET email = NULL WHERE membership_id = ANY($1)`, [
      membershipIds,
    ]);
  }
}
