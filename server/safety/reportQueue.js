import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { getAuthorName } from '../chat/messageRecord.js';
import { deleteMessage } from '../chat/moderation.js';
import { queryRow, queryRows, runTransaction } from '../database/queries.js';
import { requireRecord } from '../http/errors.js';

// A staff member cannot read or resolve a report about their own message, unless they are the owner.
const SELECT_VISIBLE_REPORTS = `
  SELECT reports.*, reporters.display_name AS reporter_name,
         messages.body, messages.deleted, messages.sent_at,
         coalesce(guest_id, author_id) AS subject_id,
         coalesce(author_role, 'guest') AS subject_role,
         coalesce(guests.display_name, users.name) AS subject_name,
         coalesce(guests.photo_url, users.photo_url) AS subject_photo_url,
         guests.status AS subject_status
    FROM reports
    LEFT JOIN messages ON messages.id = message_id
    LEFT JOIN memberships reporters ON reporters.id = reporter_id
    LEFT JOIN memberships guests ON guests.id = coalesce(guest_id, author_id)
    LEFT JOIN users ON users.id = author_id
   WHERE reports.hostel_id = $1 AND (author_id IS DISTINCT FROM $2 OR $3 = 'owner')`;

function formatReport(row, session) {
  return {
    id: row.id,
    reason: row.reason,
    note: row.note,
    createdAt: formatTimestamp(row.created_at, session.timezone),
    reporterName: row.subject_id === session.id ? null : row.reporter_name,
    subject: {
      id: row.subject_id,
      role: row.subject_role,
      displayName: getAuthorName(row.subject_name, row.subject_role),
      photoUrl: row.subject_photo_url,
      isCurrentGuest: row.subject_status === 'active',
    },
    message: row.message_id && {
      id: row.message_id,
      body: row.body,
      deleted: row.deleted,
      sentAt: formatTimestamp(row.sent_at, session.timezone),
    },
  };
}

export async function listReports(database, session) {
  const { hostelId, id, role } = session;
  const rows = await queryRows(
    database,
    `${SELECT_VISIBLE_REPORTS} ORDER BY reason = 'danger' DESC, reports.created_at`,
    [hostelId, id, role],
  );
  return rows.map((row) => formatReport(row, session));
}

/** Deletes the report and all others about the same message or profile. */
export function resolveReport(pool, { hostelId, id, role }, { reportId, shouldDeleteMessage }) {
  return runTransaction(pool, async (transaction) => {
    const report = requireRecord(
      await queryRow(transaction, `${SELECT_VISIBLE_REPORTS} AND reports.id = $4`, [
        hostelId,
        id,
        role,
        reportId,
      ]),
    );
    await transaction.query('DELETE FROM reports WHERE hostel_id = $1 AND target_id = $2', [
      hostelId,
      report.target_id,
    ]);
    if (shouldDeleteMessage && report.message_id)
      await deleteMessage(transaction, { hostelId, messageId: report.message_id });
  });
}

/** Erases the notes of reports by or about these guests, since free text can name them. */
export async function eraseReportNotes(transaction, membershipIds) {
  await transaction.query(
    'UPDATE reports SET note = NULL WHERE reporter_id = ANY($1) OR guest_id = ANY($1)',
    [membershipIds],
  );
}
