import { MAX_UPCOMING_ACTIVITIES } from '@bunkside/rules/activityLimits.js';
import { queryRow } from '../database/queries.js';
import { HttpError } from '../http/errors.js';

const EDITABLE_COLUMNS = `title, description, photos, start_at, end_at, meeting_label, meeting_lat, meeting_lng,
                          price, currency, capacity, signup_open, status`;
const EDITABLE_PLACEHOLDERS = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

function listEditableValues(activity) {
  return [
    activity.title,
    activity.description,
    activity.photos,
    activity.startAt,
    activity.endAt,
    activity.meetingPoint.label,
    activity.meetingPoint.lat,
    activity.meetingPoint.lng,
    activity.price,
    activity.currency,
    activity.capacity,
    activity.signupOpen,
    activity.status,
  ];
}

/** Returns the id of the new row. */
export async function insertActivityRow(transaction, session, { activity, clientId, seriesId, now }) {
  const { id } = await queryRow(
    transaction,
    `INSERT INTO activities (${EDITABLE_COLUMNS}, hostel_id, created_by, client_id, series_id, created_at)
     VALUES (${EDITABLE_PLACEHOLDERS}, $14, $15, $16, $17, $18) RETURNING id`,
    [...listEditableValues(activity), session.hostelId, session.id, clientId, seriesId, now],
  );
  return id;
}

export async function updateActivityRow(transaction, activity) {
  await transaction.query(
    `UPDATE activities SET (${EDITABLE_COLUMNS}) = (${EDITABLE_PLACEHOLDERS}) WHERE id = $14`,
    [...listEditableValues(activity), activity.id],
  );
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
