import { SEND_LIMIT } from '@bunkside/rules/chat.js';
import { pinMessage } from '../chat/broadcasts.js';
import { queryRows, runTransaction } from '../database/queries.js';

const APPEND_MESSAGES = {
  name: 'append_messages',
  text: 'SELECT * FROM append_messages($1, $2, $3, $4, $5)',
};

function appendMessages(database, { draftsByRoom, now, processId }) {
  const rooms = draftsByRoom.map(([room, drafts]) => ({
    hostelId: room.hostelId,
    policySeq: drafts[0].policySeq,
    drafts: drafts.map((draft) => draft.columns),
  }));
  const windowStart = new Date(now - SEND_LIMIT.windowMs);
  return queryRows(database, APPEND_MESSAGES, [
    JSON.stringify(rooms),
    now,
    windowStart,
    SEND_LIMIT.messageCount,
    processId,
  ]);
}

/** A refused pin rolls the message back with it. */
function appendBroadcast(pool, batch, { connection, columns }) {
  return runTransaction(pool, async (transaction) => {
    const results = await appendMessages(transaction, batch);
    if (results[0].outcome === 'inserted') {
      await pinMessage(transaction, {
        hostelId: connection.room.hostelId,
        messageId: columns.id,
        now: batch.now,
      });
    }
    return results;
  });
}

/**
 * Commits one broadcast, or any number of other drafts in one statement. Sets `outcome` and `seq` on each
 * draft, as append_messages() defines them, and returns the drafts as `[room, drafts]` pairs.
 */
export async function commitDrafts(pool, drafts, { now, processId }) {
  const groups = new Map();
  for (const draft of drafts) {
    const { room } = draft.connection;
    if (!groups.has(room)) groups.set(room, []);
    groups.get(room).push(draft);
  }
  const draftsByRoom = [...groups].sort(([first], [second]) => (first.hostelId < second.hostelId ? -1 : 1));

  const batch = { draftsByRoom, now, processId };
  const results = await (drafts[0].isBroadcast
    ? appendBroadcast(pool, batch, drafts[0])
    : appendMessages(pool, batch));
  draftsByRoom
    .flatMap(([, roomDrafts]) => roomDrafts)
    .forEach((draft, index) => {
      draft.outcome = results[index].outcome;
      draft.seq = results[index].message_seq;
    });
  return draftsByRoom;
}
