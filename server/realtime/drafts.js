// A draft is a validated "send" frame that has not been committed yet.
import { randomUUID } from 'node:crypto';
import { sendSchema } from '@bunkside/rules/chat.js';
import { parseInput } from '../http/input.js';
import { assertAccess } from '../sessions/accessRules.js';

export function createDraft(connection, frame) {
  const { session } = connection;
  assertAccess(session, 'member');
  const { body, clientId = null, replyToId = null, broadcast = false } = parseInput(sendSchema, frame);
  if (broadcast) assertAccess(session, 'staff');
  return {
    connection,
    isBroadcast: broadcast,
    policySeq: null,
    outcome: null,
    seq: null,
    columns: {
      id: randomUUID(),
      author_id: session.id,
      author_role: session.role === 'guest' ? 'guest' : 'staff',
      client_id: clientId,
      body,
      reply_to_id: replyToId,
    },
  };
}

/** Checks the draft against the room's cached policy, and records which policy that was. */
export function authorizeDraft(draft, now) {
  const { room, session, isReady } = draft.connection;
  assertAccess(isReady ? session : null, 'member');
  room.policy.assertNotMuted(session, now);
  room.policy.assertNoBlockedWord(draft.columns.body);
  draft.policySeq = room.policySeq;
}

/** Returns the row that readEvents would return for a committed draft with no quote and no pin. */
export function convertDraftToEvent({ connection: { session }, columns, seq }, now) {
  return {
    event_type: 'new',
    event_seq: seq,
    subject_id: columns.id,
    seq,
    hostel_id: session.hostelId,
    author_name: session.name,
    author_photo_url: session.photoUrl,
    broadcast: false,
    pinned_until: null,
    deleted: false,
    sent_at: now,
    ...columns,
  };
}
