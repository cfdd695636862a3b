import { hasStarted, isFull } from '@bunkside/rules/activityStates.js';
import { queryRow, queryRows, runTransaction } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import {
  assertBelowSignupLimit,
  assertNotCancelled,
  assertNotPast,
  lockActivitySummary,
} from './activitySummary.js';
import { createConflictError } from './conflicts.js';
import { findGuestSignup } from './guestSignup.js';
import { grantSeats } from './promotion.js';

/** Resolves with `{ membershipId, name, email, position }` for each waiting guest, first in line first. */
export async function listWaitlist(database, activityId) {
  const rows = await queryRows(
    database,
    `SELECT membership_id, display_name, email
       FROM waitlist_entries JOIN memberships ON memberships.id = membership_id
      WHERE activity_id = $1 ORDER BY waitlist_entries.id`,
    [activityId],
  );
  return rows.map((row, index) => ({
    membershipId: row.membership_id,
    name: row.display_name,
    email: row.email,
    position: index + 1,
  }));
}

/** Keeps the stay from ending until `transaction` commits, so that no entry outlives its stay. */
async function lockActiveMembership(transaction, membershipId) {
  const statement = "SELECT id FROM memberships WHERE id = $1 AND status = 'active' FOR SHARE";
  requireRecord(await queryRow(transaction, statement, [membershipId]));
}

async function assertCanJoinWaitlist(transaction, { activity, membershipId, now }) {
  assertNotCancelled(activity);
  if (hasStarted(activity, now)) throw createConflictError('activity_started');
  if (await findGuestSignup(transaction, activity.id, membershipId))
    throw createConflictError('already_signed_up');
  if (!activity.signupOpen) throw createConflictError('signup_closed');
  if (!isFull(activity)) throw createConflictError('seat_available');
}

/** Idempotent: a guest who is already waiting keeps their position. */
export function joinWaitlist({ pool, clock }, session, activityId) {
  return runTransaction(pool, async (transaction) => {
    await lockActiveMembership(transaction, session.id);
    const activity = await lockActivitySummary(transaction, session, activityId);
    await assertCanJoinWaitlist(transaction, { activity, membershipId: session.id, now: clock.now() });
    await transaction.query(
      `INSERT INTO waitlist_entries (hostel_id, activity_id, membership_id) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [session.hostelId, activityId, session.id],
    );
    const waitlist = await listWaitlist(transaction, activityId);
    return { waitlistPosition: waitlist.find((entry) => entry.membershipId === session.id).position };
  });
}

export function leaveWaitlist({ pool }, session, activityId) {
  return runTransaction(pool, async (transaction) => {
    await lockActivitySummary(transaction, session, activityId);
    await transaction.query('DELETE FROM waitlist_entries WHERE activity_id = $1 AND membership_id = $2', [
      activityId,
      session.id,
    ]);
  });
}

/** Lets staff seat one waiting guest, out of order and past capacity. */
export function promoteWaitingGuest({ pool, clock }, session, { activityId, membershipId }) {
  return runTransaction(pool, async (transaction) => {
    const activity = await lockActivitySummary(transaction, session, activityId);
    const now = clock.now();
    assertNotPast(activity, now);
    assertBelowSignupLimit(activity);
    const entry = await queryRow(
      transaction,
      'SELECT id FROM waitlist_entries WHERE activity_id = $1 AND membership_id = $2',
      [activityId, membershipId],
    );
    await grantSeats(transaction, { activityId, entryIds: [requireRecord(entry).id], now });
  });
}
