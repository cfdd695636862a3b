import { REPORT_REASON_LABELS } from '@bunkside/rules/safety.js';
import { findReportableMessage } from '../chat/moderation.js';
import { queryRow, queryRows, runTransaction } from '../database/queries.js';
import { HttpError, requireRecord } from '../http/errors.js';
import { enqueueMail } from '../mail/mailQueue.js';

const UPSERT_REPORT = `
  INSERT INTO reports (hostel_id, reporter_id, message_id, guest_id, reason, note, created_at, guest_device_hash)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
  ON CONFLICT (reporter_id, target_id) DO UPDATE SET reason = $5, note = coalesce($6, reports.note)
  RETURNING id`;

const SELECT_MAIL_RECIPIENTS = `
  SELECT users.email, hostels.name AS hostel_name
    FROM staff_members JOIN users ON users.id = user_id JOIN hostels ON hostels.id = hostel_id
   WHERE hostel_id = $1 AND (role = 'owner' OR user_id IS DISTINCT FROM $2)`;

/** The lock makes a concurrent "Delete my data" wait, so that it also erases the note of this report. */
function lockGuest(transaction, hostelId, guestId) {
  return queryRow(
    transaction,
    'SELECT id, device_hash FROM memberships WHERE hostel_id = $1 AND id = $2 FOR SHARE',
    [hostelId, guestId],
  );
}

/** Returns `{ reportedPersonId, guest }`. `guest` is undefined for a message by staff or by a deleted guest. */
async function findSubject(transaction, hostelId, { messageId, guestId }) {
  if (guestId) {
    return {
      reportedPersonId: guestId,
      guest: requireRecord(await lockGuest(transaction, hostelId, guestId)),
    };
  }
  const { authorId } = requireRecord(await findReportableMessage(transaction, { hostelId, messageId }));
  return { reportedPersonId: authorId, guest: await lockGuest(transaction, hostelId, authorId) };
}

/** The mail names no guest and quotes nothing, because Delete my data cannot reach a queue payload or an inbox. */
async function enqueueReportMail(transaction, { hostelId, reportedPersonId, reason, publicUrl }) {
  const recipients = await queryRows(transaction, SELECT_MAIL_RECIPIENTS, [hostelId, reportedPersonId]);
  for (const { email, hostel_name: hostelName } of recipients) {
    await enqueueMail(transaction, {
      hostelId,
      category: 'report',
      to: email,
      subject: `New report at ${hostelName}`,
      content: {
        heading: 'A guest sent a report',
        paragraphs: [`Someone at ${hostelName} asked staff to look at a message or a profile.`],
        details: [{ label: 'Reason', value: REPORT_REASON_LABELS[reason] }],
        action: { label: 'Open reports', url: `${publicUrl}/app/reports` },
      },
    });
  }
}

/** Stores the report, and emails staff unless the same target already has an open report for that reason. */
export function createReport({ pool, clock, settings }, session, { messageId, guestId, reason, note }) {
  const { hostelId } = session;
  return runTransaction(pool, async (transaction) => {
    const { reportedPersonId, guest } = await findSubject(transaction, hostelId, { messageId, guestId });
    if (reportedPersonId === session.id) throw new HttpError(400, 'invalid', 'You can’t report yourself.');

    const similarReport = await queryRow(
      transaction,
      'SELECT id FROM reports WHERE hostel_id = $1 AND target_id = $2 AND reason = $3',
      [hostelId, messageId ?? guestId, reason],
    );
    if (!similarReport) {
      await enqueueReportMail(transaction, {
        hostelId,
        reportedPersonId,
        reason,
        publicUrl: settings.publicUrl,
      });
    }
    return queryRow(transaction, UPSERT_REPORT, [
      hostelId,
      session.id,
      messageId,
      guest?.id,
      reason,
      note,
      clock.now(),
      guest?.device_hash,
    ]);
  });
}
