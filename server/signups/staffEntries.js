// Bodies are validated under the activity's lock, because a valid amount depends on its currency.
// That currency overrides any `currency` key in the body, which the amount field would otherwise prefer.
import { isOverCapacity } from '@bunkside/rules/activityStates.js';
import {
  activityReferenceSchema,
  applySignupChanges,
  newSignupSchema,
  signupSchema,
} from '@bunkside/rules/signups.js';
import { queryRow, runTransaction } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import { parseChanges, parseInput } from '../http/input.js';
import {
  assertBelowSignupLimit,
  assertNotCancelled,
  findActivitySummary,
  lockActivitySummary,
} from './activitySummary.js';
import { formatSignup } from './records.js';
import { releaseSeats } from './releaseSeats.js';

const SELECT_SIGNUP = 'SELECT * FROM signups WHERE id = $1 AND hostel_id = $2';

const INSERT_SIGNUP = `
  WITH seat AS (UPDATE activities SET signup_count = signup_count + 1 WHERE id = $1 RETURNING id, hostel_id)
  INSERT INTO signups (activity_id, hostel_id, client_id, name, source, created_at)
  SELECT id, hostel_id, $2, $3, 'staff', $4 FROM seat
  RETURNING *`;

const UPDATE_SIGNUP = `
  UPDATE signups
     SET name = $2, email = $3, note = $4, arrived = $5, paid = $6, amount_paid = $7,
         paid_at = CASE WHEN $6 THEN coalesce(paid_at, $8) END
   WHERE id = $1
  RETURNING *`;

/** Locks a sign-up after its activity. The row is read twice because it can change before the lock is held. */
async function lockSignup(transaction, session, signupId) {
  const values = [signupId, session.hostelId];
  const unlockedRow = requireRecord(await queryRow(transaction, SELECT_SIGNUP, values));
  const activity = await lockActivitySummary(transaction, session, unlockedRow.activity_id);
  const row = requireRecord(await queryRow(transaction, `${SELECT_SIGNUP} FOR UPDATE`, values));
  return { activity, row };
}

async function saveChanges(transaction, session, { activity, row, changes, now }) {
  if (changes.paid) assertNotCancelled(activity);
  const formatOptions = { currency: activity.currency, timezone: session.timezone };
  const signup = applySignupChanges(formatSignup(row, formatOptions), changes, activity.price);
  const { id, name, email, note, arrived, paid, amountPaid } = signup;
  const values = [id, name, email, note, arrived, paid, amountPaid, now];
  return formatSignup(await queryRow(transaction, UPDATE_SIGNUP, values), formatOptions);
}

async function findOrInsertSignup(transaction, { activity, clientId, name, now }) {
  const existingRow = await queryRow(
    transaction,
    'SELECT * FROM signups WHERE activity_id = $1 AND client_id = $2',
    [activity.id, clientId],
  );
  if (existingRow) return existingRow;
  assertBelowSignupLimit(activity);
  return queryRow(transaction, INSERT_SIGNUP, [activity.id, clientId, name, now]);
}

/** A repeated `body.clientId` updates the entry that the first request created. */
export function addSignup({ pool, clock }, session, body) {
  const { activityId } = parseInput(activityReferenceSchema, body);
  return runTransaction(pool, async (transaction) => {
    const now = clock.now();
    const activity = await lockActivitySummary(transaction, session, activityId);
    const { currency } = activity;
    const { clientId, ...changes } = parseInput(newSignupSchema, { ...body, currency }, { currency });
    assertNotCancelled(activity);
    const row = await findOrInsertSignup(transaction, { activity, clientId, name: changes.name, now });
    const signup = await saveChanges(transaction, session, { activity, row, changes, now });
    const updatedActivity = await findActivitySummary(transaction, session, activityId);
    return { ...signup, overCapacity: isOverCapacity(updatedActivity) };
  });
}

export function updateSignup({ pool, clock }, session, { signupId, body }) {
  return runTransaction(pool, async (transaction) => {
    const { activity, row } = await lockSignup(transaction, session, signupId);
    const { currency } = activity;
    const changes = parseChanges(signupSchema, { ...body, currency }, { currency });
    return saveChanges(transaction, session, { activity, row, changes, now: clock.now() });
  });
}

export function removeSignup({ pool, clock }, session, { signupId, refundStatus }) {
  return runTransaction(pool, async (transaction) => {
    await lockSignup(transaction, session, signupId);
    await releaseSeats(transaction, {
      signupIds: [signupId],
      reason: 'removed',
      refundStatus,
      now: clock.now(),
    });
  });
}
