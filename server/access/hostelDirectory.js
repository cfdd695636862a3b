// What a caller without a session may learn about a hostel.
import { foldText } from '@bunkside/rules/text.js';
import { queryRow, queryRows } from '../database/queries.js';
import { HttpError } from '../http/errors.js';

const PUBLIC_COLUMNS = 'id, name, city, address';
export const SEARCH_TEXT = `name_key || ' ' || city_key`;
const MAX_SEARCH_RESULTS = 20;

function escapeLikePattern(text) {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** Returns listed hostels whose name or city contains every word of `query`; name prefixes come first. */
function findHostelsByWords(database, query) {
  const pattern = escapeLikePattern(foldText(query));
  const wordPatterns = pattern.split(' ').map((word) => `%${word}%`);
  // One condition per word, because the trigram index does not serve LIKE ALL (array).
  const wordConditions = wordPatterns.map((_, index) => `${SEARCH_TEXT} LIKE $${index + 2}`).join(' AND ');
  // Ordering the second branch by name_key would make the planner scan that index instead of the trigram one.
  return queryRows(
    database,
    `(SELECT ${PUBLIC_COLUMNS} FROM hostels WHERE listed AND name_key LIKE $1
       ORDER BY name_key, city_key LIMIT ${MAX_SEARCH_RESULTS})
     UNION ALL
     (SELECT ${PUBLIC_COLUMNS} FROM hostels WHERE listed AND name_key NOT LIKE $1 AND ${wordConditions}
       ORDER BY ${SEARCH_TEXT} LIMIT ${MAX_SEARCH_RESULTS})
     LIMIT ${MAX_SEARCH_RESULTS}`,
    [`${pattern}%`, ...wordPatterns],
  );
}

/** Returns listed hostels that resemble `query` by pg_trgm's default thresholds, closest first. */
function findSimilarHostels(database, query) {
  return queryRows(
    database,
    `SELECT ${PUBLIC_COLUMNS} FROM hostels WHERE listed AND ((${SEARCH_TEXT}) % $1 OR (${SEARCH_TEXT}) %> $1)
      ORDER BY greatest(similarity(name_key, $1), similarity(${SEARCH_TEXT}, $1)) DESC, name_key
      LIMIT ${MAX_SEARCH_RESULTS}`,
    [foldText(query)],
  );
}

/** Without an exact match, tolerates typing errors and extra words, as in "The Riverhouse Hostel". */
export async function searchHostels(database, query) {
  const hostels = await findHostelsByWords(database, query);
  return hostels.length > 0 ? hostels : findSimilarHostels(database, query);
}

export function createInvalidJoinKeyError() {
  return new HttpError(
    404,
    'invalid_join_key',
    'This QR code no longer works. Ask reception for the new one, or for the hostel password.',
  );
}

/** The operator unlists a fake hostel, which must then collect no more names and emails. */
export function assertHostelListed(isListed) {
  if (!isListed) throw new HttpError(403, 'hostel_unlisted', 'This hostel can’t be joined on Bunkside.');
}

export async function findHostelByJoinKey(database, joinKey) {
  const row = await queryRow(database, `SELECT ${PUBLIC_COLUMNS}, listed FROM hostels WHERE join_key = $1`, [
    joinKey,
  ]);
  if (!row) throw createInvalidJoinKeyError();
  const { listed, ...hostel } = row;
  assertHostelListed(listed);
  return hostel;
}
