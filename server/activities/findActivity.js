import { createNotFoundError } from '../http/errors.js';
import { queryActivities, SELECT_ACTIVITIES } from './activityRecord.js';

const SELECT_ACTIVITY = { name: 'select_activity', text: `${SELECT_ACTIVITIES} AND activities.id = $4` };

/** Returns the activity's record, or throws 404. Guests cannot find a draft. */
export async function findActivity(database, session, { activityId, now }) {
  const [activity] = await queryActivities(database, session, {
    statement: SELECT_ACTIVITY,
    values: [activityId],
    now,
  });
  if (!activity || (activity.status === 'draft' && session.role === 'guest')) throw createNotFoundError();
  return activity;
}
