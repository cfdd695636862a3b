import { addDays } from '@bunkside/rules/time.js';
import { getLocalDate, getStartOfDay } from '@bunkside/rules/zonedTime.js';
import { queryRows } from '../database/queries.js';
import { countSignupsByDay, sumTakings } from '../signups/statistics.js';

const METRICS = [
  'guestsJoined',
  'reservationOpens',
  'extensions',
  'extensionNights',
  'reviewOpens',
  'signups',
];

/** Sums `{ metric, count }` rows into an object that has every metric. */
function sumCountsByMetric(rows) {
  const totals = Object.fromEntries(METRICS.map((metric) => [metric, 0]));
  for (const { metric, count } of rows) totals[metric] += count;
  return totals;
}

/** Returns the counts and takings of the last `dayCount` calendar days in hostel time, including today. */
export async function buildInsightReport({ pool, clock }, { hostelId, timezone }, dayCount) {
  const firstDate = addDays(getLocalDate(clock.now(), timezone), 1 - dayCount);
  const since = getStartOfDay(firstDate, timezone);
  const [counterRows, signupRows, takings] = await Promise.all([
    queryRows(pool, 'SELECT date, metric, count FROM insight_counts WHERE hostel_id = $1 AND date >= $2', [
      hostelId,
      firstDate,
    ]),
    countSignupsByDay(pool, { hostelId, timezone, since }),
    sumTakings(pool, { hostelId, since }),
  ]);

  const dates = Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
  // A stored date can lie after today when the hostel's time zone has been moved west.
  const rows = [...counterRows, ...signupRows.map((row) => ({ ...row, metric: 'signups' }))].filter((row) =>
    dates.includes(row.date),
  );
  return {
    days: dates.map((date) => ({ date, ...sumCountsByMetric(rows.filter((row) => row.date === date)) })),
    totals: sumCountsByMetric(rows),
    takings,
  };
}
