import { enqueueJob } from '../jobs/queue.js';
import { sendWithinLimit } from './mailLimit.js';
import { renderMail } from './renderMail.js';
import { isPermanentMailError } from './smtpMailer.js';

/**
 * Queues a message to a staff member; `content` is the argument of renderMail. The payload is stored
 * until it is sent, so mail to guests uses tasks whose payloads hold ids only.
 */
export function enqueueMail(database, { hostelId, category, to, subject, content }) {
  return enqueueJob(database, 'send_mail', { hostelId, category, to, subject, content });
}

/** Sends from a job. A temporary failure throws, so that the queue retries; a permanent one is logged. */
export async function sendQueuedMail({ mailer, log }, { content, ...message }) {
  try {
    await mailer.send({ ...message, ...renderMail(content) });
  } catch (error) {
    if (!isPermanentMailError(error)) throw error;
    log.warn({ responseCode: error.responseCode }, 'SMTP server rejected a queued message');
  }
}

/** The send_mail task. Past the daily limit it throws, so that the queue retries. */
export function sendStaffMail(context, { hostelId, category, ...message }) {
  return sendWithinLimit(context, { hostelId, category }, () => sendQueuedMail(context, message));
}
