import { MESSAGE_PAGE_SIZE } from '@bunkside/rules/chat.js';
import { queryRow, queryRows } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';
import { listBlockedIds } from '../safety/blocks.js';
import { AUTHOR_JOIN, formatMessage, MESSAGE_COLUMNS } from './messageRecord.js';

const MAX_SEQ = 2 ** 31 - 1;

// The SQL form of isVisibleTo. It must filter before LIMIT, so that only the last page is short.
const SELECT_VISIBLE = `
  SELECT ${MESSAGE_COLUMNS} FROM messages message ${AUTHOR_JOIN}
   WHERE message.hostel_id = $1 AND NOT message.deleted
     AND CASE WHEN message.notice_kind = 'seat_granted' THEN $2 = ANY(message.notice_recipient_ids)
              ELSE (message.author_id = ANY($3) OR $2 = ANY(message.hidden_from_ids)) IS NOT TRUE END`;
const SELECT_PAGE = {
  name: 'select_message_page',
  text: `${SELECT_VISIBLE} AND message.seq < $4 ORDER BY message.seq DESC LIMIT ${MESSAGE_PAGE_SIZE}`,
};
const SELECT_PINNED = {
  name: 'select_pinned_messages',
  text: `${SELECT_VISIBLE} AND message.pinned_until > $4 ORDER BY message.pinned_until DESC`,
};
const SELECT_MESSAGE = { name: 'select_message', text: `${SELECT_VISIBLE} AND message.id = $4` };

async function queryVisibleMessages(database, session, statement, value) {
  const blockedIds = await listBlockedIds(database, session.id);
  const viewer = { id: session.id, timezone: session.timezone, blockedIds };
  const rows = await queryRows(database, statement, [session.hostelId, session.id, blockedIds, value]);
  return rows.map((row) => formatMessage(row, viewer));
}

async function findMessageSeq(database, hostelId, messageId) {
  const row = await queryRow(database, 'SELECT seq FROM messages WHERE id = $1 AND hostel_id = $2', [
    messageId,
    hostelId,
  ]);
  return requireRecord(row).seq;
}

export async function listMessages(database, session, beforeId) {
  const beforeSeq = beforeId ? await findMessageSeq(database, session.hostelId, beforeId) : MAX_SEQ;
  const newestFirst = await queryVisibleMessages(database, session, SELECT_PAGE, beforeSeq);
  return newestFirst.reverse();
}

export function listPinnedMessages(database, session, now) {
  return queryVisibleMessages(database, session, SELECT_PINNED, now);
}

/** Returns the message as `session` sees it. Throws 404 when it is deleted, blocked or another hostel's. */
export async function findMessage(database, session, messageId) {
  const [message] = await queryVisibleMessages(database, session, SELECT_MESSAGE, messageId);
  return requireRecord(message);
}
