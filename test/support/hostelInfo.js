import { getAccessEnd } from '../../server/access/departure.js';
import { queryRows } from '../../server/database/queries.js';
import { createGuest } from './factories.js';

/** Creates a guest whose access ends as it does for a real stay with `departureDate`. */
export function createDepartingGuest(server, hostel, departureDate) {
  return createGuest(server, hostel, {
    departure_date: departureDate,
    access_ends_at: getAccessEnd({ departureDate, timezone: hostel.timezone }),
  });
}

/** Returns the hostel's total for each Insights metric that has been counted. */
export async function sumInsights(server, hostel) {
  const rows = await queryRows(
    server.pool,
    'SELECT metric, sum(count)::int AS total FROM insight_counts WHERE hostel_id = $1 GROUP BY metric',
    [hostel.id],
  );
  return Object.fromEntries(rows.map(({ metric, total }) => [metric, total]));
}
