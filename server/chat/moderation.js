import { queryRow, queryRows } from '../database/queries.js';
import { appendEvent } from './eventLog.js';

/** Erases the text of a message. Does nothing when it is missing or already deleted. */
export async function deleteMessage(transaction, { hostelId, messageId }) {
  const { rowCount } = await transaction.query(
    `UPDATE messages SET deleted = true, body = '', reply_to_id = NULL, reactions = NULL, pinned_until = NULL
      WHERE id = $1 AND hostel_id = $2 AND NOT deleted`,
    [messageId, hostelId],
  );
  if (rowCount > 0) await appendEvent(transaction, hostelId, 'delete', messageId);
}

/** Removes every link between `authorId` and the chat: authorship, reactions and notices. */
export async function anonymizeAuthor(transaction, { authorId, eraseMessages = false }) {
  await transaction.query(
    `UPDATE messages SET notice_recipient_ids = array_remove(notice_recipient_ids, $1)
      WHERE notice_recipient_ids @> ARRAY[$1::uuid]`,
    [authorId],
  );
  await transaction.query('UPDATE messages SET reactions = reactions - $1 WHERE reactions ? $1', [authorId]);
  const rooms = await queryRows(
    transaction,
    `WITH anonymized AS (
       UPDATE messages
          SET author_id = NULL, client_id = NULL, deleted = deleted OR $2, body = CASE WHEN $2 THEN '' ELSE body END
        WHERE author_id = $1 RETURNING hostel_id, author_role)
     SELECT DISTINCT hostel_id, author_role FROM anonymized ORDER BY hostel_id`,
    [authorId, eraseMessages],
  );
  for (const room of rooms) {
    await appendEvent(
      transaction,
      room.hostel_id,
      eraseMessages ? 'erased' : `former_${room.author_role}`,
      authorId,
    );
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
