import { countAddedNights } from '@bunkside/rules/extension.js';
import { getLocalDate } from '@bunkside/rules/zonedTime.js';
import { changeOwnDeparture } from '../access/departure.js';
import { queryRow, runTransaction } from '../database/queries.js';
import { createValidationError } from '../http/errors.js';
import { incrementInsight } from '../insights/counters.js';

const METRICS_BY_LINK = { reservation: 'reservationOpens', review: 'reviewOpens' };

/** Counts the guest's first open of `link` and ignores later ones. */
export function recordLinkOpen({ pool, clock }, { id, hostelId, timezone }, { link }) {
  return runTransaction(pool, async (transaction) => {
    const { rowCount } = await transaction.query(
      'INSERT INTO link_opens (membership_id, link) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [id, link],
    );
    if (rowCount === 0) return;
    await incrementInsight(transaction, {
      hostelId,
      timezone,
      now: clock.now(),
      metric: METRICS_BY_LINK[link],
    });
  });
}

async function assertStayNotShortened(database, membershipId, departureDate) {
  const laterStay = await queryRow(
    database,
    'SELECT id FROM memberships WHERE id = $1 AND departure_date > $2',
    [membershipId, departureDate],
  );
  if (laterStay) throw createValidationError({ departureDate: 'Choose a date after your current departure' });
}

/** Moves the guest's departure. A repeated request adds no nights, so Insights counts it once. */
export async function extendStay(context, request, { departureDate, password }) {
  const { id, hostelId, timezone } = request.session;
  await assertStayNotShortened(context.pool, id, departureDate);
  const { previousDate } = await changeOwnDeparture(context, request, { departureDate, password });

  const now = context.clock.now();
  const nightCount = countAddedNights({ previousDate, departureDate, today: getLocalDate(now, timezone) });
  if (nightCount === 0) return;
  await runTransaction(context.pool, async (transaction) => {
    await incrementInsight(transaction, { hostelId, timezone, now, metric: 'extensions' });
    await incrementInsight(transaction, {
      hostelId,
      timezone,
      now,
      metric: 'extensionNights',
      amount: nightCount,
    });
  });
}
