import { FORMER_GUEST_NAME } from '@bunkside/rules/displayName.js';
import { isPartlyPaid } from '@bunkside/rules/signups.js';
import { getDatePart, getTimePart } from '@bunkside/rules/time.js';
import { stringify } from 'csv-stringify/sync';

const COLUMNS = {
  name: 'Name',
  email: 'Email',
  status: 'Status',
  amount: 'Amount',
  currency: 'Currency',
  arrived: 'Arrived',
  note: 'Note',
  signedUpAt: 'Signed up',
  confirmedAt: 'Confirmation sent',
};
const REFUND_STATUS_LABELS = { due: 'Refund due', refunded: 'Refunded', kept: 'Kept' };
// Spreadsheets turn a bed number such as "4/2" into a date, and drop the leading zeros of a phone number.
const NUMERIC_TEXT_PATTERN = /^\d[\d\s.,:/-]*$/;

/** Returns "2027-07-10 22:00", which spreadsheets parse as a date. */
function formatWallTime(timestamp) {
  return timestamp && `${getDatePart(timestamp)} ${getTimePart(timestamp)}`;
}

/** Adds the apostrophe that marks a cell as text. */
function escapeNumericText(text) {
  return text && NUMERIC_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

function getSignerCells({ name, email, note }) {
  return { name: escapeNumericText(name ?? FORMER_GUEST_NAME), email, note: escapeNumericText(note) };
}

/** A cancelled activity's payments are in its refund rows, so "Not paid" would be wrong there. */
function getSignupStatusLabel(signup, activity) {
  if (activity.status === 'cancelled') return 'Cancelled';
  if (isPartlyPaid(signup, activity)) return 'Part paid';
  return signup.paid ? 'Paid' : 'Not paid';
}

export function buildSignupCsv({ activity, signups, refunds }) {
  const { currency } = activity;
  const signupRecords = signups.map((signup) => ({
    ...getSignerCells(signup),
    currency,
    status: getSignupStatusLabel(signup, activity),
    amount: signup.paid ? signup.amountPaid : null,
    arrived: signup.arrived ? 'Yes' : 'No',
    signedUpAt: formatWallTime(signup.createdAt),
    confirmedAt: formatWallTime(signup.confirmationSentAt),
  }));
  const refundRecords = refunds.map((refund) => ({
    ...getSignerCells(refund),
    currency,
    status: REFUND_STATUS_LABELS[refund.status],
    amount: refund.amount,
  }));
  return stringify([...signupRecords, ...refundRecords], {
    columns: COLUMNS,
    header: true,
    // Excel assumes a legacy encoding without the byte order mark.
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // Some locales split on semicolons and tabs, and a bare line feed would start a new row.
    quoted_match: /[;\t\n]/,
  });
}
