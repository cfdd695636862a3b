import { normalizeAmount } from '@bunkside/rules/money.js';
import { formatTimestamp } from '@bunkside/rules/zonedTime.js';
import { FAILURE_MESSAGES } from '../mail/mailFailures.js';

export function formatSignup(row, { currency, timezone }) {
  return {
    id: row.id,
    activityId: row.activity_id,
    membershipId: row.membership_id,
    name: row.name,
    email: row.email,
    source: row.source,
    paid: row.paid,
    amountPaid: normalizeAmount(row.amount_paid, currency),
    note: row.note,
    arrived: row.arrived,
    stayEnded: row.stay_ended,
    confirmationSentAt: formatTimestamp(row.confirmation_sent_at, timezone),
    confirmationError: FAILURE_MESSAGES[row.confirmation_failure] ?? null,
    createdAt: formatTimestamp(row.created_at, timezone),
  };
}

export function formatRefund(row, { currency, timezone }) {
  return {
    id: row.id,
    activityId: row.activity_id,
    name: row.name,
    email: row.email,
    note: row.note,
    amount: normalizeAmount(row.amount, currency),
    currency,
    reason: row.reason,
    status: row.status,
    createdAt: formatTimestamp(row.created_at, timezone),
  };
}
