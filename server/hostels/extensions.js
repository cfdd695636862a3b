import { countAddedNights } from '@bunkside/rules/extension.js';
import { getLocalDate } from '@bunkside/rules/zonedTime.js';
import { authorizeOwnDeparture, lockOpenStay, saveDeparture } from '../access/departure.js';
import { runTransaction } from '../database/queries.js';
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

/** Moves the guest's departure. A repeated request adds no nights, so Insights counts it once. */
export async function extendStay(context, request, input) {
  const { id: membershipId, hostelId } = request.session;
  const departure = await authorizeOwnDeparture(context, request, input);
  const { departureDate, timezone, now } = departure;

  await runTransaction(context.pool, async (transaction) => {
    const stay = await lockOpenStay(transaction, { membershipId, hostelId });
    const previousDate = stay.departure_date;
    if (previousDate && departureDate < previousDate) {
      throw createValidationError({ departureDate: 'Choose a date after your current departure' });
    }
    await saveDeparture(transaction, stay, departure);

    const nightCount = countAddedNights({ previousDate, departureDate, today: getLocalDate(now, timezone) });
    if (nightCount === 0) return;
    const counterKey = { hostelId, timezone, now };
    await incrementInsight(transaction, { ...counterKey, metric: 'extensions' });
    await incrementInsight(transaction, { ...counterKey, metric: 'extensionNights', amount: nightCount });
  });
}
