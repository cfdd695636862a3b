import { MAX_UPCOMING_ACTIVITIES } from '@bunkside/rules/activityLimits.js';
import { queryRow } from '../database/queries.js';
import { insertRow, updateRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';

function convertToColumns(activity) {
  return {
    title: activity.title,
    description: activity.description,
    photos: activity.photos,
    start_at: activity.startAt,
    end_at: activity.endAt,
    meeting_label: activity.meetingPoint.label,
    meeting_lat: activity.meetingPoint.lat,
    meeting_lng: activity.meetingPoint.lng,
    price: activity.price,
    currency: activity.currency,
    capacity: activity.capacity,
    signup_open: activity.signupOpen,
    status: activity.status,
  };
}

/** Returns the id of the new row. */
export async function insertActivityRow(transaction, session, { activity, clientId, seriesId, now }) {
  const { id } = await insertRow(transaction, 'activities', {
    ...convertToColumns(activity),
    hostel_id: session.hostelId,
    created_by: session.id,
    client_id: clientId,
    series_id: seriesId,
    created_at: now,
  });
  return id;
}

export async function updateActivityRow(transaction, activity) {
  await updateRow(transaction, 'activities', activity.id, convertToColumns(activity));
}

/** Call it after inserting rows. The limit bounds the board, which is not paged. */
export async function assertWithinActivityLimit(transaction, hostelId, now) {
  const { count } = await queryRow(
    transaction,
    `SELECT count(*)::integer FROM activities WHERE hostel_id = $1 AND end_at > $2 AND status <> 'cancelled'`,
    [hostelId, now],
  );
  if (count > MAX_UPCOMING_ACTIVITIES) {
    throw new HttpError(
      409,
      'activity_limit',
      `A hostel can have at most ${MAX_UPCOMING_ACTIVITIES} upcoming activities.`,
    );
  }
}
