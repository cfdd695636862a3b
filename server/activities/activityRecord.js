import { isLastMinute } from '@bunkside/rules/activityStates.js';
import { normalizeAmount } from '@bunkside/rules/money.js';
import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { queryRows } from '../database/queries.js';

/**
 * Returns the start of an activity query. `hostelId` and `callerId` are SQL expressions, and $3 is the current
 * time. Times are read as numbers and `photos` as JSON, because pg parses timestamps and arrays slowly.
 */
export function buildActivitySelect({ hostelId, callerId }) {
  return `
  SELECT activities.id, activities.id::text || activities.xmin AS row_version,
         series_id, title, description, to_json(photos) AS photos,
         date_part('epoch', start_at) * 1000 AS start_ms,
         date_part('epoch', end_at) * 1000 AS end_ms,
         date_part('epoch', activities.created_at) * 1000 AS created_ms,
         meeting_label, meeting_lat, meeting_lng, price, currency, capacity, signup_open, signup_count, created_by,
         CASE WHEN status = 'published' AND end_at <= $3 THEN 'past' ELSE status END AS current_status,
         own_signup.id IS NOT NULL AS signed_up,
         CASE WHEN own_signup.paid THEN own_signup.amount_paid::text END AS amount_paid,
         own_signup.id IS NOT NULL
           AND activities.id IN (SELECT activity_id FROM waitlist_entries WHERE hostel_id = ${hostelId}) AS others_waiting,
         CASE WHEN own_entry.id IS NOT NULL THEN
           (SELECT count(*)::integer FROM waitlist_entries WHERE activity_id = activities.id AND id <= own_entry.id)
         END AS waitlist_position
    FROM activities
    LEFT JOIN signups own_signup ON own_signup.activity_id = activities.id AND own_signup.membership_id = ${callerId}
    LEFT JOIN waitlist_entries own_entry ON own_entry.activity_id = activities.id AND own_entry.membership_id = ${callerId}
   WHERE activities.hostel_id = ${hostelId}`;
}

export const SELECT_ACTIVITIES = buildActivitySelect({ hostelId: '$1', callerId: '$2' });

/** Returns the record's fields that depend on the caller. The row version does not cover them. */
export function buildOwnFields(row, currency) {
  return {
    signedUp: row.signed_up,
    amountPaid: row.amount_paid === null ? null : normalizeAmount(row.amount_paid, currency),
    othersWaiting: row.others_waiting,
    waitlistPosition: row.waitlist_position,
  };
}

export function buildActivityRecord(row, { hostelId, timezone }) {
  return {
    id: row.id,
    hostelId,
    seriesId: row.series_id,
    title: row.title,
    description: row.description,
    photos: row.photos,
    startAt: formatTimestamp(new Date(row.start_ms), timezone),
    endAt: formatTimestamp(new Date(row.end_ms), timezone),
    meetingPoint: { label: row.meeting_label, lat: row.meeting_lat, lng: row.meeting_lng },
    price: row.price,
    currency: row.currency,
    capacity: row.capacity,
    signupOpen: row.signup_open,
    status: row.current_status,
    signupCount: row.signup_count,
    lastMinute: isLastMinute(row.start_ms, row.created_ms),
    ...buildOwnFields(row, row.currency),
    createdBy: row.created_by,
    createdAt: formatTimestamp(new Date(row.created_ms), timezone),
  };
}

/** Runs a `statement` that starts with SELECT_ACTIVITIES and returns API records. `values` start at $4. */
export async function queryActivities(database, session, { statement, now, values = [] }) {
  const rows = await queryRows(database, statement, [session.hostelId, session.id, now, ...values]);
  return rows.map((row) => buildActivityRecord(row, session));
}
