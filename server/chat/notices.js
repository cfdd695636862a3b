/** Posts a system message about an activity. Call it last in a transaction: it locks the hostel's chat. */
export async function postNotice(transaction, { hostelId, kind, activityId, body, recipientIds = [], now }) {
  await transaction.query(
    `INSERT INTO messages (hostel_id, seq, author_role, body, notice_kind, notice_activity_id, notice_recipient_ids, sent_at)
     VALUES ($1, take_chat_seq($1, false), 'system', $2, $3, $4, $5, $6)`,
    [hostelId, body, kind, activityId, recipientIds, now],
  );
}
