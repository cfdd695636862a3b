// The activity row is the lock for its seats, payments and waiting list.
// Lock order: the membership, then activities by id, then their rows.
import { hasEnded } from '@bunkside/rules/activityStates.js';
import { MAX_SIGNUPS_PER_ACTIVITY } from '@bunkside/rules/limits.js';
import { normalizeAmount } from '@bunkside/rules/money.js';
import { queryRow } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import { createConflictError } from './conflicts.js';

const SELECT_ACTIVITY = `
  SELECT id, title, start_at, end_at, price, currency, capacity, signup_count, signup_open, status
    FROM activities
   WHERE id = $1 AND hostel_id = $2 AND (status <> 'draft' OR $3 <> 'guest')`;

async function querySummary(database, statement, session, activityId) {
  const row = requireRecord(
    await queryRow(database, statement, [activityId, session.hostelId, session.role]),
  );
  return {
    id: row.id,
    title: row.title,
    startAt: row.start_at,
    endAt: row.end_at,
    price: normalizeAmount(row.price, row.currency),
    currency: row.currency,
    capacity: row.capacity,
    signupCount: row.signup_count,
    signupOpen: row.signup_open,
    status: row.status,
  };
}

/** Throws 404 when `session` may not see the activity. */
export function findActivitySummary(database, session, activityId) {
  return querySummary(database, SELECT_ACTIVITY, session, activityId);
}

export function lockActivitySummary(transaction, session, activityId) {
  return querySummary(transaction, `${SELECT_ACTIVITY} FOR NO KEY UPDATE`, session, activityId);
}

export function assertNotCancelled(activity) {
  if (activity.status === 'cancelled') throw createConflictError('activity_cancelled');
}

export function assertNotPast(activity, now) {
  if (hasEnded(activity, now)) throw createConflictError('activity_ended');
}

export function assertBelowSignupLimit(activity) {
  if (activity.signupCount >= MAX_SIGNUPS_PER_ACTIVITY) throw createConflictError('signup_limit');
}
