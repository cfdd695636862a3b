import { incrementInsight } from '../../server/insights/counters.js';
import { createActivity, insertRow } from './factories.js';

export function recordInsight(server, hostel, { metric, amount, now = server.clock.now() }) {
  return incrementInsight(server.pool, {
    hostelId: hostel.id,
    timezone: hostel.timezone,
    metric,
    amount,
    now,
  });
}

/** Creates an activity with one paid sign-up. */
export async function createPaidSignup(
  server,
  hostel,
  { amount = '10.00', currency = 'EUR', createdAt = server.clock.now() } = {},
) {
  const activity = await createActivity(server, hostel, { price: amount, currency, signup_count: 1 });
  await insertRow(server, 'signups', {
    hostel_id: hostel.id,
    activity_id: activity.id,
    name: 'Ana',
    source: 'staff',
    paid: true,
    amount_paid: amount,
    paid_at: createdAt,
    created_at: createdAt,
  });
}
