import { requireRecord } from '../http/errors.js';
import { queryActivities, SELECT_ACTIVITIES } from './activityRecord.js';

/**
 * Locks and returns the activity. With `scope` "following", the later occurrences of its series come
 * after it, by start time. Throws 404 when the activity is not in the session's hostel.
 */
export async function lockOccurrences(transaction, session, { activityId, scope, now }) {
  const [activity] = await queryActivities(transaction, session, {
    statement: `${SELECT_ACTIVITIES} AND activities.id = $4 FOR UPDATE OF activities`,
    values: [activityId],
    now,
  });
  requireRecord(activity);
  if (scope !== 'following' || activity.seriesId === null) return [activity];

  const laterOccurrences = await queryActivities(transaction, session, {
    statement: `${SELECT_ACTIVITIES} AND series_id = $4 AND start_at >= $5 AND activities.id <> $6
                ORDER BY start_at FOR UPDATE OF activities`,
    values: [activity.seriesId, activity.startAt, activity.id],
    now,
  });
  return [activity, ...laterOccurrences];
}
