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

/** Returns "2027-07-10 22:00", which spreadsheets parse as a date. */
function formatWallTime(timestamp) {
  return timestamp && `${getDatePart(timestamp)} ${getTimePart(timestamp)}`;
}

export function buildSignupCsv({ activity: { currency }, signups, refunds }) {
  const signupRecords = signups.map((signup) => ({
    ...signup,
    currency,
    status: signup.paid ? 'Paid' : 'Not paid',
    amount: signup.paid ? signup.amountPaid : null,
    arrived: signup.arrived ? 'Yes' : 'No',
    signedUpAt: formatWallTime(signup.createdAt),
    confirmedAt: formatWallTime(signup.confirmationSentAt),
  }));
  const refundRecords = refunds.map((refund) => ({
    ...refund,
    currency,
    status: REFUND_STATUS_LABELS[refund.status],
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
