import { MAX_BROADCASTS_PER_HOUR, PIN_DURATION_MS } from '@bunkside/rules/chat.js';
import { formatCount } from '@bunkside/rules/text.js';
import { HOUR_MS, MINUTE_MS } from '@bunkside/rules/time.js';
import { queryRows } from '../database/queries.js';
import { createRateLimitError } from '../http/errors.js';
import { appendEvent } from './eventLog.js';

/** The caller holds the room's lock, which serializes the count. */
async function consumeBroadcastQuota(transaction, hostelId, now) {
  const windowStart = new Date(now - HOUR_MS);
  await transaction.query('DELETE FROM broadcast_log WHERE hostel_id = $1 AND sent_at <= $2', [
    hostelId,
    windowStart,
  ]);
  const recentBroadcasts = await queryRows(
    transaction,
    'SELECT sent_at FROM broadcast_log WHERE hostel_id = $1 ORDER BY sent_at',
    [hostelId],
  );
  if (recentBroadcasts.length >= MAX_BROADCASTS_PER_HOUR) {
    const retryAfterMs = recentBroadcasts[0].sent_at - windowStart;
    const delay = formatCount(Math.ceil(retryAfterMs / MINUTE_MS), 'minute');
    const message = `Your hostel can send ${MAX_BROADCASTS_PER_HOUR} broadcasts an hour. Please try again in ${delay}.`;
    throw createRateLimitError(message, retryAfterMs, 'broadcast_limit');
  }
  await transaction.query('INSERT INTO broadcast_log (hostel_id, sent_at) VALUES ($1, $2)', [hostelId, now]);
}

/** Marks a message as a broadcast and pins it. Throws 429 past the hostel's hourly limit. */
export async function pinMessage(transaction, { hostelId, messageId, now }) {
  await transaction.query('UPDATE messages SET broadcast = true, pinned_until = $2 WHERE id = $1', [
    messageId,
    new Date(now.getTime() + PIN_DURATION_MS),
  ]);
  await appendEvent(transaction, hostelId, 'pin', messageId);
  await consumeBroadcastQuota(transaction, hostelId, now);
}

export async function unpinMessage(transaction, { hostelId, messageId }) {
  await transaction.query('UPDATE messages SET pinned_until = NULL WHERE id = $1', [messageId]);
  await appendEvent(transaction, hostelId, 'update', messageId);
}
