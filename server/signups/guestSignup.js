import { hasStarted } from '@bunkside/rules/activityStates.js';
import { MAX_SIGNUPS_PER_ACTIVITY } from '@bunkside/rules/limits.js';
import { isUniqueViolation } from '../database/errors.js';
import { createKeyedQueue } from '../database/keyedQueue.js';
import { queryRow, runTransaction } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import { lockActivitySummary } from './activitySummary.js';
import { createConflictError } from './conflicts.js';
import { formatSignup } from './records.js';
import { releaseSeats } from './releaseSeats.js';

// One statement, so the activity's row lock is never held across a round trip.
// - `precheck` reads the snapshot and names the conflict. A request refused here locks and writes nothing.
// - `guest` locks the membership, so that a stay that is ending cannot gain a seat.
// - `seat` repeats the conditions, because PostgreSQL re-evaluates them after waiting for the row lock.
const INSERT_GUEST_SIGNUP = {
  name: 'insert_guest_signup',
  text: `
    WITH precheck AS (
      SELECT currency,
             CASE WHEN status = 'cancelled' THEN 'activity_cancelled'
                  WHEN end_at <= $4 THEN 'activity_ended'
                  WHEN EXISTS (SELECT FROM signups WHERE activity_id = $1 AND membership_id = $3)
                    THEN 'already_signed_up'
                  WHEN NOT signup_open THEN 'signup_closed'
                  WHEN signup_count >= capacity THEN 'activity_full'
                  WHEN signup_count >= ${MAX_SIGNUPS_PER_ACTIVITY} THEN 'signup_limit'
             END AS conflict_code
        FROM activities WHERE id = $1 AND hostel_id = $2 AND status <> 'draft'
    ), guest AS (
      SELECT display_name, email FROM memberships
       WHERE id = $3 AND status = 'active' AND EXISTS (SELECT FROM precheck WHERE conflict_code IS NULL)
         FOR SHARE
    ), seat AS (
      UPDATE activities SET signup_count = signup_count + 1
       WHERE id = $1 AND EXISTS (SELECT FROM guest)
         AND status = 'published' AND signup_open AND end_at > $4
         AND signup_count < least(capacity, ${MAX_SIGNUPS_PER_ACTIVITY})
      RETURNING signup_count
    ), signup AS (
      INSERT INTO signups (activity_id, hostel_id, membership_id, created_at, name, email, source)
      SELECT $1, $2, $3, $4, display_name, email, 'guest' FROM seat, guest
      RETURNING *
    ), dequeued AS (
      DELETE FROM waitlist_entries WHERE activity_id = $1 AND membership_id = $3 AND EXISTS (SELECT FROM seat)
    )
    SELECT *, CASE WHEN conflict_code = 'activity_full'
                THEN (SELECT json_agg(membership_id) FROM signups WHERE activity_id = $1) END AS seated_ids
      FROM precheck LEFT JOIN seat ON true LEFT JOIN signup ON true`,
};

// Requests for one activity wait here, not on its row lock, so a rush occupies one pooled connection.
const enqueueAttempt = createKeyedQueue();

/** A request shares the refusal of an attempt that started after it arrived and found the activity full. */
async function attemptSignup({ pool, clock }, session, activityId) {
  const arrivalTime = performance.now();
  const { row } = await enqueueAttempt(`${session.hostelId}:${activityId}`, async (previousAttempt) => {
    const seatedIds = previousAttempt?.row?.seated_ids;
    if (seatedIds && previousAttempt.startTime > arrivalTime && !seatedIds.includes(session.id)) {
      return previousAttempt;
    }
    const startTime = performance.now();
    const values = [activityId, session.hostelId, session.id, clock.now()];
    return { startTime, row: await queryRow(pool, INSERT_GUEST_SIGNUP, values) };
  });
  return row;
}

export async function signUpGuest(context, session, activityId) {
  const row = await attemptSignup(context, session, activityId).catch((error) => {
    const isDuplicate = isUniqueViolation(error, 'signups_one_per_membership');
    throw isDuplicate ? createConflictError('already_signed_up') : error;
  });
  requireRecord(row);
  // No sign-up and no conflict_code: a concurrent request took the last seat after the snapshot.
  if (row.id === null) throw createConflictError(row.conflict_code ?? 'activity_full');

  const signup = formatSignup(row, { currency: row.currency, timezone: session.timezone });
  return { ...signup, signupCount: row.signup_count };
}

export function findGuestSignup(database, activityId, membershipId) {
  const statement = 'SELECT id FROM signups WHERE activity_id = $1 AND membership_id = $2';
  return queryRow(database, statement, [activityId, membershipId]);
}

/** Idempotent: succeeds when the guest holds no seat. */
export function cancelGuestSignup({ pool, clock }, session, activityId) {
  return runTransaction(pool, async (transaction) => {
    const activity = await lockActivitySummary(transaction, session, activityId);
    const signup = await findGuestSignup(transaction, activityId, session.id);
    if (!signup) return;
    const now = clock.now();
    if (hasStarted(activity, now)) throw createConflictError('activity_started');
    await releaseSeats(transaction, { signupIds: [signup.id], reason: 'guest_cancelled', now });
  });
}
