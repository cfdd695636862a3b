// Every change makes a hostel's guests reload its board, so the serialized records are cached. Each request
// still asks PostgreSQL for the ids and row versions (xmin) on the board, so an answer is never stale.
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import { queryRows } from '../database/queries.js';
import {
  buildActivityRecord,
  buildActivitySelect,
  buildOwnFields,
  SELECT_ACTIVITIES,
} from './activityRecord.js';

const MAX_CACHED_BYTES = 16_000_000;
// Several small batches keep PostgreSQL and this process busy at the same time.
const MAX_BATCH_SIZE = 10;
const [OPENING_BRACKET, COMMA, CLOSING_BRACKET] = ['[', ',', ']'].map((text) => Buffer.from(text));

const IS_ON_BOARD = "status = 'published' AND end_at > $3";
// Sorting by start_ms keeps the planner on the end_at index. The start_at index would scan all past rows.
const SELECT_BOARD = {
  name: 'select_board',
  text: `${SELECT_ACTIVITIES} AND ${IS_ON_BOARD} ORDER BY start_ms, id`,
};
const SELECT_BOARD_STATES = {
  name: 'select_board_states',
  text: `
    SELECT state.* FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY caller (hostel_id, caller_id, position),
    LATERAL (
      SELECT coalesce(string_agg(row_version, '' ORDER BY start_ms, id), '') AS version,
             json_object_agg(id, json_build_object(
               'signed_up', signed_up, 'amount_paid', amount_paid,
               'others_waiting', others_waiting, 'waitlist_position', waitlist_position
             )) FILTER (WHERE signed_up OR waitlist_position IS NOT NULL) AS own_rows
        FROM (${buildActivitySelect({ hostelId: 'caller.hostel_id', callerId: 'caller_id' })} AND ${IS_ON_BOARD}) board
    ) state ORDER BY position`,
};

function encodeRecord(record) {
  return Buffer.from(JSON.stringify(record));
}

/** Loads the board as someone with no sign-ups sees it. */
async function loadBoard(database, session, now) {
  const rows = await queryRows(database, SELECT_BOARD, [session.hostelId, null, now]);
  const records = rows.map((row) => buildActivityRecord(row, session));
  return {
    version: rows.map((row) => row.row_version).join(''),
    timezone: session.timezone,
    entries: records.map((record) => ({ record, bytes: encodeRecord(record) })),
  };
}

function encodeBoard({ entries }, ownRowsById) {
  const chunks = [];
  for (const { record, bytes } of entries) {
    const ownRow = ownRowsById?.[record.id];
    if (chunks.length > 0) chunks.push(COMMA);
    chunks.push(ownRow ? encodeRecord({ ...record, ...buildOwnFields(ownRow, record.currency) }) : bytes);
  }
  return Buffer.concat([OPENING_BRACKET, ...chunks, CLOSING_BRACKET]);
}

/** Returns `readBoard(session)`: the JSON bytes of the published activities that have not ended, by start time. */
export function createBoardReader({ pool, clock }) {
  const boardsByHostelId = new LRUCache({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: ({ entries }) => entries.reduce((sum, { bytes }) => sum + bytes.length, 1),
  });
  const stateLoader = new DataLoader(
    (sessions) =>
      queryRows(pool, SELECT_BOARD_STATES, [
        sessions.map(({ hostelId }) => hostelId),
        sessions.map(({ id }) => id),
        clock.now(),
      ]),
    { cache: false, maxBatchSize: MAX_BATCH_SIZE },
  );

  return async function readBoard(session) {
    const state = await stateLoader.load(session);
    let board = boardsByHostelId.get(session.hostelId);
    if (board?.version !== state.version || board.timezone !== session.timezone) {
      board = await loadBoard(pool, session, clock.now());
      boardsByHostelId.set(session.hostelId, board);
    }
    return encodeBoard(board, state.own_rows);
  };
}
