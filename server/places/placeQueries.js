import { MAX_PLACES_PER_HOSTEL } from '@bunkside/rules/limits.js';
import { queryRow, queryRows, runTransaction } from '../database/queries.js';
import { HttpError, requireRecord } from '../http/errors.js';

const PLACE_COLUMNS = `id, hostel_id AS "hostelId", name, category, lat, lng, address, note,
  staff_pick AS "staffPick", created_by AS "createdBy"`;

const LIST_PLACES = {
  name: 'list_places',
  text: `SELECT ${PLACE_COLUMNS} FROM places WHERE hostel_id = $1 ORDER BY name, id`,
};

function listEditableValues({ name, category, lat, lng, address, note, staffPick }) {
  return [name, category, lat, lng, address, note ?? '', staffPick ?? false];
}

/** Locks the hostel row, so that concurrent inserts cannot pass the limit together. */
async function assertBelowPlaceLimit(transaction, hostelId, clientId) {
  await transaction.query('SELECT FROM hostels WHERE id = $1 FOR NO KEY UPDATE', [hostelId]);
  const { placeCount, isRetry } = await queryRow(
    transaction,
    'SELECT count(*)::int AS "placeCount", bool_or(client_id = $2) AS "isRetry" FROM places WHERE hostel_id = $1',
    [hostelId, clientId],
  );
  if (placeCount >= MAX_PLACES_PER_HOSTEL && !isRetry) {
    const message = `The map can hold ${MAX_PLACES_PER_HOSTEL} places. Delete one to add another.`;
    throw new HttpError(409, 'place_limit_reached', message);
  }
}

export function listPlaces(database, session) {
  return queryRows(database, LIST_PLACES, [session.hostelId]);
}

/** A repeated `place.clientId` overwrites the place that the first request created. */
export function createPlace(pool, session, place) {
  return runTransaction(pool, async (transaction) => {
    await assertBelowPlaceLimit(transaction, session.hostelId, place.clientId);
    return queryRow(
      transaction,
      `INSERT INTO places (name, category, lat, lng, address, note, staff_pick, hostel_id, client_id, created_by)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (hostel_id, client_id) DO UPDATE
         SET (name, category, lat, lng, address, note, staff_pick) = ($1, $2, $3, $4, $5, $6, $7)
       RETURNING ${PLACE_COLUMNS}`,
      [...listEditableValues(place), session.hostelId, place.clientId, session.id],
    );
  });
}

export function updatePlace(pool, session, { placeId, changes }) {
  return runTransaction(pool, async (transaction) => {
    const place = await queryRow(
      transaction,
      `SELECT ${PLACE_COLUMNS} FROM places WHERE id = $1 AND hostel_id = $2 FOR UPDATE`,
      [placeId, session.hostelId],
    );
    return queryRow(
      transaction,
      `UPDATE places SET (name, category, lat, lng, address, note, staff_pick) = ($1, $2, $3, $4, $5, $6, $7)
       WHERE id = $8 RETURNING ${PLACE_COLUMNS}`,
      [...listEditableValues({ ...requireRecord(place), ...changes }), placeId],
    );
  });
}

export async function deletePlace(database, session, placeId) {
  const statement = 'DELETE FROM places WHERE id = $1 AND hostel_id = $2 RETURNING id';
  requireRecord(await queryRow(database, statement, [placeId, session.hostelId]));
}
