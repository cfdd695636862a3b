import { randomUUID } from 'node:crypto';
import { findRepeatError, getWeekday, listRepeatDates } from '@bunkside/rules/activitySchedule.js';
import { getDatePart } from '@bunkside/rules/time.js';
import { getLocalDate } from '@bunkside/rules/zonedTime.js';
import { queryRows } from '../database/queries.js';
import { createValidationError } from '../http/errors.js';
import { assertWithinActivityLimit, insertActivityRow } from './activityRows.js';
import { moveScheduleToDate } from './schedule.js';

async function listSeriesDates(transaction, seriesId, timezone) {
  const rows = await queryRows(transaction, 'SELECT start_at FROM activities WHERE series_id = $1', [
    seriesId,
  ]);
  return rows.map((row) => getLocalDate(row.start_at, timezone));
}

/** A gap between two dates of the same weekday is a date that staff deleted or moved, so it counts as covered. */
function isCoveredBySeries(date, seriesDates) {
  const sameWeekdayDates = seriesDates.filter((seriesDate) => getWeekday(seriesDate) === getWeekday(date));
  return sameWeekdayDates.some((other) => other <= date) && sameWeekdayDates.some((other) => other >= date);
}

/** Copies `activity` to each date of `repeat` that its series does not cover yet. */
export async function repeatActivity(transaction, session, { activity, repeat, now }) {
  const firstDate = getDatePart(activity.startAt);
  const repeatError = findRepeatError(firstDate, repeat);
  if (repeatError) throw createValidationError({ 'repeat.until': repeatError });

  const seriesId = activity.seriesId ?? randomUUID();
  await transaction.query('UPDATE activities SET series_id = $1 WHERE id = $2', [seriesId, activity.id]);
  const existingDates = await listSeriesDates(transaction, seriesId, session.timezone);
  const newDates = listRepeatDates(firstDate, repeat).filter(
    (date) => !isCoveredBySeries(date, existingDates),
  );
  for (const date of newDates) {
    const occurrence = { ...activity, ...moveScheduleToDate(activity, date, session.timezone) };
    await insertActivityRow(transaction, session, { activity: occurrence, seriesId, now });
  }
  await assertWithinActivityLimit(transaction, session.hostelId, now);
}
