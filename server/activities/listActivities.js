import { ACTIVITY_PAGE_SIZE } from '@bunkside/rules/activityLimits.js';
import { queryActivities, SELECT_ACTIVITIES } from './activityRecord.js';

const EARLIEST_FIRST = 'ORDER BY start_at, activities.id';
const LATEST_FIRST = 'ORDER BY start_at DESC, activities.id DESC';

const CLAUSES_BY_STATUS = {
  draft: `status = 'draft' ${EARLIEST_FIRST}`,
  past: `status = 'published' AND start_at < $3 AND end_at <= $3 ${LATEST_FIRST}`,
  cancelled: `status = 'cancelled' ${LATEST_FIRST}`,
};

/** Returns one page of draft, past or cancelled activities. `page` starts at 1. */
export function listActivitiesByStatus(database, session, { status, page, now }) {
  return queryActivities(database, session, {
    statement: `${SELECT_ACTIVITIES} AND ${CLAUSES_BY_STATUS[status]} LIMIT $4 OFFSET $5`,
    values: [ACTIVITY_PAGE_SIZE, (page - 1) * ACTIVITY_PAGE_SIZE],
    now,
  });
}
