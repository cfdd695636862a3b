import { queryRow, queryRows } from '../database/queries.js';
import { listBlockedIds } from '../safety/blocks.js';
import { appendEvent } from './eventLog.js';

const PERSON_LIST_COLUMNS = ['notice_recipient_ids', 'hidden_from_ids'];

/** Erases the text of a message. Does nothing when it is missing or already deleted. */
export async function deleteMessage(transaction, { hostelId, messageId }) {
  const { rowCount } = await transaction.query(
    `UPDATE messages SET deleted = true, body = '', reply_to_id = NULL, reactions = NULL, pinned_until = NULL
      WHERE id = $1 AND hostel_id = $2 AND NOT deleted`,
    [messageId, hostelId],
  );
  if (rowCount > 0) await appendEvent(transaction, hostelId, 'delete', messageId);
}

async function removePersonReferences(transaction, personId) {
  for (const column of PERSON_LIST_COLUMNS) {
    await transaction.query(
      `UPDATE messages SET ${column} = array_remove(${column}, $1) WHERE ${column} @> ARRAY[$1::uuid]`,
      [personId],
    );
  }
}

/** Returns the ids of the hostels in which `personId` had reacted. */
async function removeReactions(transaction, personId) {
  const rows = await queryRows(
    transaction,
    'UPDATE messages SET reactions = reactions - $1 WHERE reactions ? $1 RETURNING hostel_id',
    [personId],
  );
  return rows.map((row) => row.hostel_id);
}

/**
 * Removes every link between `authorId` and the chat. Call it before deleting the author's blocks:
 * the messages stay hidden from the other guest of each block.
 */
export async function anonymizeAuthor(transaction, { authorId, eraseMessages = false }) {
  await removePersonReferences(transaction, authorId);
  const reactedHostelIds = await removeReactions(transaction, authorId);
  const rooms = await queryRows(
    transaction,
    `WITH anonymized AS (
       UPDATE messages
          SET author_id = NULL, client_id = NULL, hidden_from_ids = nullif($3::uuid[], '{}'),
              deleted = deleted OR $2, body = CASE WHEN $2 THEN '' ELSE body END
        WHERE author_id = $1 RETURNING hostel_id, author_role)
     SELECT DISTINCT hostel_id, author_role FROM anonymized`,
    [authorId, eraseMessages, await listBlockedIds(transaction, authorId)],
  );
  const rolesByHostelId = new Map(rooms.map((room) => [room.hostel_id, room.author_role]));
  for (const hostelId of new Set([...rolesByHostelId.keys(), ...reactedHostelIds].sort())) {
    const eventType = eraseMessages ? 'erased' : `former_${rolesByHostelId.get(hostelId) ?? 'guest'}`;
    await appendEvent(transaction, hostelId, eventType, authorId);
  }
}

export function findReportableMessage(database, { hostelId, messageId }) {
  return queryRow(
    database,
    `SELECT author_id AS "authorId" FROM messages
      WHERE id = $1 AND hostel_id = $2 AND NOT deleted AND author_role <> 'system'`,
    [messageId, hostelId],
  );
}
