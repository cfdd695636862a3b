import {
  createBooleanField,
  createEnumField,
  createIdField,
  createNumberField,
  createSchema,
  createTextField,
} from './fields.js';

export const MAX_BLOCKED_WORDS = 300;
const MAX_MUTE_HOURS = 30 * 24;

export const REPORT_REASON_LABELS = {
  harassment: 'Harassment or bullying',
  offensive: 'Hateful or sexual content',
  spam: 'Spam or a scam',
  danger: 'Someone may be in danger',
  other: 'Something else',
};

export const reportSchema = createSchema({
  messageId: createIdField({ label: 'Message' }),
  guestId: createIdField({ label: 'Guest' }),
  reason: createEnumField({ label: 'A reason', values: Object.keys(REPORT_REASON_LABELS), required: true }),
  note: createTextField({ label: 'Your note', max: 500, multiline: true }),
}).test({
  name: 'subject',
  message: 'Choose one message or one guest to report',
  test: ({ messageId, guestId }) => Boolean(messageId) !== Boolean(guestId),
});

export const resolutionSchema = createSchema({
  deleteMessage: createBooleanField({ label: 'Delete the message' }),
});

export const muteSchema = createSchema({
  hours: createNumberField({ label: 'Hours', min: 1, max: MAX_MUTE_HOURS, integer: true, required: true }),
});

export const blockedWordSchema = createSchema({
  word: createTextField({ label: 'A word or phrase', max: 40, required: true }),
});

/** Groups `reports` by the message or profile that they are about, since the server resolves those together. */
export function groupReportsByTarget(reports) {
  const groups = new Map();
  for (const report of reports) {
    const targetId = report.message?.id ?? report.subject.id;
    if (!groups.has(targetId)) groups.set(targetId, []);
    groups.get(targetId).push(report);
  }
  return [...groups.values()];
}
