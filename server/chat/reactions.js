import { appendEvent } from './eventLog.js';
import { loadRoomPolicy } from './roomPolicy.js';

/** Sets the session's one reaction to a message. A null `emoji` removes it. */
export async function setReaction(transaction, session, { messageId, emoji, now }) {
  const policy = await loadRoomPolicy(transaction, session.hostelId);
  policy.assertNotMuted(session, now);
  await transaction.query(
    `UPDATE messages SET reactions = jsonb_strip_nulls(coalesce(reactions, '{}') || jsonb_build_object($2::text, $3::text))
      WHERE id = $1`,
    [messageId, session.id, emoji],
  );
  await appendEvent(transaction, session.hostelId, 'update', messageId);
}
