import { getDatePart, MINUTE_MS } from '@bunkside/rules/time.js';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

function continuesGroup(message, previous) {
  return (
    message.authorId !== null &&
    message.authorId === previous?.authorId &&
    !message.broadcast &&
    !previous.broadcast &&
    Date.parse(message.sentAt) - Date.parse(previous.sentAt) < MAX_GROUP_GAP_MS
  );
}

/**
 * Returns the list's rows, oldest first. A row depends only on the rows before it, so that a new message
 * changes no other row. An own message keeps its `key` when it moves from the outbox to the history.
 */
export function buildChatRows({ messages, outbox, hasOlder, pageStartSeq, dividerSeq, viewerId }) {
  const rows = [];
  const firstUnread =
    dividerSeq === null
      ? null
      : messages.find(({ seq, authorId }) => seq > dividerSeq && authorId !== viewerId);
  // The oldest loaded day may continue in the next page. Its pill would move, and take the scroll anchor along.
  let previousDate = hasOlder && messages.length > 0 ? getDatePart(messages[0].sentAt) : null;

  for (const message of messages) {
    const date = getDatePart(message.sentAt);
    if (date !== previousDate) rows.push({ type: 'day', key: `day:${message.id}`, date });
    if (message === firstUnread) rows.push({ type: 'divider', key: `divider:${dividerSeq}` });
    previousDate = date;

    const isOwn = message.authorId === viewerId;
    rows.push({
      type: message.notice ? 'notice' : 'message',
      key: isOwn ? (message.clientId ?? message.id) : message.id,
      message,
      isOwn,
      // The formerly oldest message keeps its author line, so that loading a page shifts nothing below it.
      startsGroup: message.seq === pageStartSeq || !continuesGroup(message, rows.at(-1)?.message),
    });
  }
  for (const entry of outbox) {
    const startsGroup = entry.broadcast || !rows.at(-1)?.isOwn;
    rows.push({ type: 'message', key: entry.clientId, message: entry, isOwn: true, startsGroup });
  }
  return rows;
}
