import { getActivityDefaults, newActivitySchema } from '@bunkside/rules/activities.js';
import { acquireAdvisoryLock } from '../database/advisoryLock.js';
import { queryRow } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import { parseInput } from '../http/input.js';
import { assertPhotosUsable } from '../photos/ownership.js';
import { announcePublication } from './activityNotices.js';
import { assertWithinActivityLimit, insertActivityRow } from './activityRows.js';
import { deleteUnusedOccurrences } from './deleteActivity.js';
import { findActivity } from './findActivity.js';
import { lockOccurrences } from './lockOccurrences.js';
import { mergeDetails } from './mergeDetails.js';
import { repeatActivity } from './repeatActivity.js';
import { assertNotEnded, resolveSchedule } from './schedule.js';
import { updateActivity } from './updateActivity.js';

async function parseNewActivity(transaction, session, body) {
  const hostel = await queryRow(transaction, 'SELECT lat, lng, currency FROM hostels WHERE id = $1', [
    session.hostelId,
  ]);
  const defaults = getActivityDefaults(requireRecord(hostel));
  const { clientId, repeat, ...input } = parseInput(newActivitySchema, body, { currency: defaults.currency });
  const fields = {
    ...mergeDetails(defaults, input),
    ...resolveSchedule(input, session.timezone),
    status: input.status ?? defaults.status,
  };
  return { clientId, repeat, fields };
}

/** Overwrites what an earlier request with the same clientId created, including its repeats. */
async function applyRetry(transaction, session, { activityId, fields, repeat, now }) {
  const lockOptions = { activityId, scope: 'following', now };
  const [, ...laterOccurrences] = await lockOccurrences(transaction, session, lockOptions);
  await deleteUnusedOccurrences(transaction, laterOccurrences);
  const occurrences = await lockOccurrences(transaction, session, lockOptions);
  await updateActivity(transaction, session, { occurrences, changes: { ...fields, repeat }, now });
  return findActivity(transaction, session, { activityId, now });
}

/** Creates the activity of the request `body`, with its repeats, and returns its record. */
export async function createActivity(transaction, session, { body, now }) {
  const { clientId, repeat, fields } = await parseNewActivity(transaction, session, body);

  // Serializes a hostel's creates, so that a concurrent retry finds the row of the first request.
  await acquireAdvisoryLock(transaction, `activities:${session.hostelId}`);
  const existingRow = await queryRow(
    transaction,
    'SELECT id FROM activities WHERE hostel_id = $1 AND client_id = $2',
    [session.hostelId, clientId],
  );
  if (existingRow)
    return applyRetry(transaction, session, { activityId: existingRow.id, fields, repeat, now });

  assertNotEnded(fields, now);
  await assertPhotosUsable(transaction, session, 'photos', fields.photos);
  const activityId = await insertActivityRow(transaction, session, { activity: fields, clientId, now });
  await assertWithinActivityLimit(transaction, session.hostelId, now);
  if (repeat)
    await repeatActivity(transaction, session, { activity: { ...fields, id: activityId }, repeat, now });

  const activity = await findActivity(transaction, session, { activityId, now });
  if (activity.status === 'published') await announcePublication(transaction, activity, now);
  return activity;
}
