import { queryRows } from '../database/queries.js';
import {
  AUTHOR_JOIN,
  buildPersonJoin,
  formatMessage,
  getAuthorName,
  isVisibleTo,
  MESSAGE_COLUMNS,
} from './messageRecord.js';

const MESSAGE_FRAME_TYPES = { new: 'message:new', update: 'message:update', pin: 'broadcast:pin' };
const ROLES_BY_REMOVAL_TYPE = { former_guest: 'guest', former_staff: 'staff' };

const SELECT_EVENTS = {
  name: 'select_chat_events',
  text: `
    SELECT event.seq AS event_seq, event.type AS event_type, event.subject_id,
           subject.name AS subject_name, subject.photo_url AS subject_photo_url,
           CASE WHEN event.type = 'author' THEN (
             SELECT true FROM messages WHERE author_id = event.subject_id AND hostel_id = $1 LIMIT 1
           ) END AS subject_has_messages,
           ${MESSAGE_COLUMNS}
      FROM (SELECT seq, 'new' AS type, id AS subject_id FROM messages WHERE hostel_id = $1 AND seq > $2 AND seq <= $3
            UNION ALL
            SELECT seq, type, subject_id FROM chat_events WHERE hostel_id = $1 AND seq > $2 AND seq <= $3) event
      LEFT JOIN LATERAL (SELECT * FROM messages WHERE id = event.subject_id LIMIT 1) message ON true
      ${AUTHOR_JOIN}
      ${buildPersonJoin('subject', 'event.subject_id')}
     ORDER BY event.seq`,
};

export async function appendEvent(database, hostelId, eventType, subjectId) {
  await database.query('SELECT append_chat_event($1, $2, $3)', [hostelId, eventType, subjectId]);
}

/** Returns the events with `afterSeq` < seq <= `untilSeq`, each with the present state of its subject. */
export function readEvents(database, hostelId, afterSeq, untilSeq) {
  return queryRows(database, SELECT_EVENTS, [hostelId, afterSeq, untilSeq]);
}

function buildAuthorFrame(event, author) {
  return {
    type: 'author:update',
    seq: event.event_seq,
    id: event.subject_id,
    author,
    erased: event.event_type === 'erased',
  };
}

/** Returns the frame that `viewer` receives for `event`, or null when it is not for them. */
export function buildEventFrame(event, viewer) {
  const { event_type: eventType, event_seq: seq, subject_id: subjectId } = event;
  switch (eventType) {
    case 'new':
    case 'update':
    case 'pin':
      if (!isVisibleTo(event, viewer)) return null;
      return { type: MESSAGE_FRAME_TYPES[eventType], seq, message: formatMessage(event, viewer) };
    case 'delete':
      return { type: 'message:delete', seq, id: subjectId };
    case 'author':
      // The frame would reveal a guest who is hidden from the guest list and has never posted.
      if (!event.subject_has_messages) return null;
      if (event.subject_name === null || viewer.blockedIds.includes(subjectId)) return null;
      return buildAuthorFrame(event, {
        authorId: subjectId,
        authorName: event.subject_name,
        authorPhotoUrl: event.subject_photo_url,
      });
    case 'former_guest':
    case 'former_staff':
    case 'erased': {
      const authorName = getAuthorName(null, ROLES_BY_REMOVAL_TYPE[eventType] ?? 'guest');
      return buildAuthorFrame(event, { authorId: null, authorName, authorPhotoUrl: null });
    }
    case 'block':
      return subjectId === viewer.id ? { type: 'resync', seq } : null;
    default:
      return null;
  }
}

/** Returns true when the frame for `event` can differ between viewers who have no blocks. */
export function isPersonalEvent(event) {
  return Boolean(
    event.event_type === 'block' || event.notice_kind || event.hidden_from_ids || event.quote?.hiddenFromIds,
  );
}
