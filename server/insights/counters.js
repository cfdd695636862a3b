import { getLocalDate } from '@bunkside/rules/zonedTime.js';

/** Adds `amount` to the hostel's count of `metric` for the date of `now` in `timezone`. */
export async function incrementInsight(database, { hostelId, timezone, now, metric, amount = 1 }) {
  await database.query(
    `INSERT INTO insight_counts (hostel_id, date, metric, count) VALUES ($1, $2, $3, $4)
     ON CONFLICT (hostel_id, date, metric) DO UPDATE SET count = insight_counts.count + excluded.count`,
    [hostelId, getLocalDate(now, timezone), metric, amount],
  );
}
