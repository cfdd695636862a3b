// Every change makes a hostel's guests reload its board, so the serialized records are cached. Each request
// still asks PostgreSQL for the ids and row versions (xmin) on the board, so an answer is never stale.
import { LRUCache } from 'lru-cache';
import { queryRow, queryRows } from '../database/queries.js';
import { buildActivityRecord, SELECT_ACTIVITIES } from './activityRecord.js';

const MAX_CACHED_RECORDS = 10_000;

const BOARD_ROWS = `${SELECT_ACTIVITIES} AND status = 'published' AND end_at > $3`;
// Sorting by start_ms keeps the planner on the end_at index. The start_at index would scan all past rows.
const SELECT_BOARD = { name: 'select_board', text: `${BOARD_ROWS} ORDER BY start_ms, id` };
const SELECT_BOARD_STATE = {
  name: 'select_board_state',
  text: `
    SELECT coalesce(string_agg(row_version, '' ORDER BY start_ms, id), '') AS version,
           json_object_agg(id, json_build_object('signedUp', signed_up, 'waitlistPosition', waitlist_position))
             FILTER (WHERE signed_up OR waitlist_position IS NOT NULL) AS own_fields
      FROM (${BOARD_ROWS}) board`,
};

const boardsByHostelId = new LRUCache({
  maxSize: MAX_CACHED_RECORDS,
  sizeCalculation: ({ entries }) => entries.length + 1,
});

/** Loads and caches the board as someone with no sign-ups sees it. */
async function loadBoard(database, session, now) {
  const rows = await queryRows(database, SELECT_BOARD, [session.hostelId, null, now]);
  const records = rows.map((row) => buildActivityRecord(row, session));
  const board = {
    version: rows.map((row) => row.row_version).join(''),
    timezone: session.timezone,
    entries: records.map((record) => ({ record, json: JSON.stringify(record) })),
  };
  boardsByHostelId.set(session.hostelId, board);
  return board;
}

/** Returns the JSON text of the published activities that have not ended, by start time. */
export async function serializeBoard(database, session, now) {
  const { version, own_fields: ownFieldsById } = await queryRow(database, SELECT_BOARD_STATE, [
    session.hostelId,
    session.id,
    now,
  ]);
  const cachedBoard = boardsByHostelId.get(session.hostelId);
  const isCurrent = cachedBoard?.version === version && cachedBoard.timezone === session.timezone;
  const { entries } = isCurrent ? cachedBoard : await loadBoard(database, session, now);

  const items = entries.map(({ record, json }) => {
    const ownFields = ownFieldsById?.[record.id];
    return ownFields ? JSON.stringify({ ...record, ...ownFields }) : json;
  });
  return `[${items.join(',')}]`;
}
