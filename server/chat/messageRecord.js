import { FORMER_GUEST_NAME } from '@bunkside/rules/displayName.js';
import { formatTimestamp } from '@bunkside/rules/zonedTime.js';

const QUOTE_LENGTH = 140;
const FALLBACK_NAMES = { guest: FORMER_GUEST_NAME, staff: 'Former staff', system: 'Bunkside' };

/** Joins, as `alias`, the name and photo of the membership or user whose id is `idColumn`. */
export function buildPersonJoin(alias, idColumn) {
  return `LEFT JOIN LATERAL (
    SELECT display_name AS name, photo_url FROM memberships WHERE id = ${idColumn}
    UNION ALL SELECT name, photo_url FROM users WHERE id = ${idColumn} LIMIT 1) ${alias} ON true`;
}

/** The columns and joins that formatMessage needs, for a query that selects from `messages message`. */
export const MESSAGE_COLUMNS = `
  message.id, message.hostel_id, message.seq, message.author_id, message.author_role, message.client_id,
  message.body, message.reply_to_id, message.reactions, message.broadcast, message.pinned_until,
  message.deleted, message.notice_kind, message.notice_activity_id, message.notice_recipient_ids,
  message.hidden_from_ids, message.sent_at, author.name AS author_name, author.photo_url AS author_photo_url,
  CASE WHEN message.reply_to_id IS NOT NULL THEN (
    SELECT json_build_object('authorId', quoted.author_id, 'authorRole', quoted.author_role,
                             'authorName', quoted_author.name, 'body', left(quoted.body, ${QUOTE_LENGTH}),
                             'hiddenFromIds', quoted.hidden_from_ids)
      FROM messages quoted ${buildPersonJoin('quoted_author', 'quoted.author_id')}
     WHERE quoted.id = message.reply_to_id AND quoted.hostel_id = message.hostel_id
       AND NOT quoted.deleted AND quoted.notice_kind IS DISTINCT FROM 'seat_granted') END AS quote`;
export const AUTHOR_JOIN = buildPersonJoin('author', 'message.author_id');

export function getAuthorName(name, authorRole) {
  return name ?? FALLBACK_NAMES[authorRole];
}

/** A `viewer` is `{ id, timezone, blockedIds }`, where `blockedIds` covers blocks in both directions. */
function isHiddenByBlock(viewer, { authorId, hiddenFromIds }) {
  return hiddenFromIds ? hiddenFromIds.includes(viewer.id) : viewer.blockedIds.includes(authorId);
}

export function isVisibleTo(row, viewer) {
  if (row.notice_kind === 'seat_granted') return row.notice_recipient_ids.includes(viewer.id);
  return !isHiddenByBlock(viewer, { authorId: row.author_id, hiddenFromIds: row.hidden_from_ids });
}

function formatQuote({ reply_to_id: id, quote }, viewer) {
  if (!id) return null;
  if (!quote || isHiddenByBlock(viewer, quote)) return { id, authorId: null, authorName: null, body: null };
  return {
    id,
    authorId: quote.authorId,
    authorName: getAuthorName(quote.authorName, quote.authorRole),
    body: quote.body,
  };
}

function formatReactions({ reactions }, viewer) {
  if (!reactions) return {};
  return Object.fromEntries(
    Object.entries(reactions).filter(([personId]) => !viewer.blockedIds.includes(personId)),
  );
}

function formatNotice(row, viewer) {
  if (!row.notice_kind) return null;
  return {
    kind: row.notice_kind,
    activityId: row.notice_activity_id,
    forYou: row.notice_recipient_ids.includes(viewer.id),
  };
}

export function formatMessage(row, viewer) {
  return {
    id: row.id,
    hostelId: row.hostel_id,
    seq: row.seq,
    authorId: row.author_id,
    authorName: getAuthorName(row.author_name, row.author_role),
    authorPhotoUrl: row.author_photo_url,
    authorRole: row.author_role,
    clientId: row.client_id,
    body: row.body,
    deleted: row.deleted,
    broadcast: row.broadcast,
    pinnedUntil: formatTimestamp(row.pinned_until, viewer.timezone),
    replyTo: formatQuote(row, viewer),
    reactions: formatReactions(row, viewer),
    notice: formatNotice(row, viewer),
    sentAt: formatTimestamp(row.sent_at, viewer.timezone),
  };
}
