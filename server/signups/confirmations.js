// Confirmations are sent during the request, not from the queue, because staff wait for the result.
import { MINUTE_MS } from '@bunkside/rules/time.js';
import { queryRow, queryRows } from '../database/queries.js';
import { HttpError, requireRecord } from '../http/errors.js';
import { classifyMailError, FAILURE_MESSAGES } from '../mail/mailFailures.js';
import { sendWithinLimit } from '../mail/mailLimit.js';
import { renderMail } from '../mail/renderMail.js';
import { assertNotCancelled, assertNotPast, findActivitySummary } from './activitySummary.js';
import { findActivityWithHostel } from './calendar.js';
import { createConflictError } from './conflicts.js';
import { buildSignupMail } from './mailContent.js';

const BATCH_SIZE = 5;
// Longer than the SMTP timeouts. It only matters when a process dies while it holds a lease.
const LEASE_DURATION_MS = 2 * MINUTE_MS;
// These would repeat for every remaining recipient.
const FATAL_FAILURES = ['unavailable', 'rate_limited'];

const SELECT_RECIPIENTS = `
  SELECT id FROM signups
   WHERE activity_id = $1 AND id = coalesce($2, id) AND email IS NOT NULL
     AND ($3 OR confirmation_sent_at IS NULL)
   ORDER BY confirmation_failure NULLS FIRST, created_at`;

const ACQUIRE_LEASE = `
  UPDATE signups SET confirmation_locked_until = $4
   WHERE id = $1 AND email IS NOT NULL AND ($2 OR confirmation_sent_at IS NULL)
     AND (confirmation_locked_until IS NULL OR confirmation_locked_until <= $3)
  RETURNING *`;

const RELEASE_LEASE = `
  UPDATE signups
     SET confirmation_locked_until = NULL, confirmation_failure = $3,
         confirmation_sent_at = coalesce($2, confirmation_sent_at)
   WHERE id = $1`;

/** Resolves with `{ outcome, error? }`. The outcome is "sent", "skipped" or a key of FAILURE_MESSAGES. */
async function sendConfirmation(context, { activity, signupId, resend }) {
  const { pool, clock, mailer } = context;
  const now = clock.now();
  const leaseEndsAt = new Date(now.getTime() + LEASE_DURATION_MS);
  const signup = await queryRow(pool, ACQUIRE_LEASE, [signupId, resend, now, leaseEndsAt]);
  if (!signup) return { outcome: 'skipped' };

  const { content, ...message } = buildSignupMail({ kind: 'confirmation', activity, signup, now });
  const body = renderMail(content);
  try {
    await sendWithinLimit(context, { hostelId: activity.hostel_id, category: 'signup' }, () =>
      mailer.send({ ...message, ...body }),
    );
  } catch (error) {
    const failure = classifyMailError(error);
    await pool.query(RELEASE_LEASE, [signupId, null, failure]);
    return { outcome: failure, error };
  }
  await pool.query(RELEASE_LEASE, [signupId, clock.now(), null]);
  return { outcome: 'sent' };
}

function findFatalResult(results) {
  return results.find(({ outcome }) => FATAL_FAILURES.includes(outcome));
}

async function sendInBatches(context, { activity, recipients, resend }) {
  const results = [];
  for (let index = 0; index < recipients.length && !findFatalResult(results); index += BATCH_SIZE) {
    const deliveries = recipients
      .slice(index, index + BATCH_SIZE)
      .map(({ id }) => sendConfirmation(context, { activity, signupId: id, resend }));
    results.push(...(await Promise.all(deliveries)));
  }
  return results;
}

function assertConfirmable(activity, now) {
  assertNotCancelled(activity);
  if (activity.status === 'draft') throw createConflictError('activity_draft');
  assertNotPast(activity, now);
}

/** Resolves with the counts `{ sent, failed }`. Throws 429 or 503 when a fatal failure let nothing through. */
export async function sendConfirmations(context, session, { activityId, signupId, resend = false }) {
  const { pool, clock, log } = context;
  assertConfirmable(await findActivitySummary(pool, session, activityId), clock.now());
  const activity = requireRecord(await findActivityWithHostel(pool, activityId));
  const recipients = await queryRows(pool, SELECT_RECIPIENTS, [activityId, signupId, resend]);
  const results = await sendInBatches(context, { activity, recipients, resend });

  const countOutcome = (outcome) => results.filter((result) => result.outcome === outcome).length;
  const sent = countOutcome('sent');
  const fatalResult = findFatalResult(results);
  if (fatalResult && sent === 0) {
    if (fatalResult.outcome === 'rate_limited') throw fatalResult.error;
    log.warn({ err: fatalResult.error }, 'SMTP server is unavailable');
    throw new HttpError(503, 'mail_unavailable', `Nothing was sent. ${FAILURE_MESSAGES.unavailable}`);
  }
  return { sent, failed: recipients.length - sent - countOutcome('skipped') };
}
