import { MAX_MAILS_PER_DAY } from '@bunkside/rules/signups.js';
import { createRateLimit } from '../http/rateLimit.js';
import { classifyMailError, FAILURE_MESSAGES } from './mailFailures.js';

// Each limiter owns a cleanup timer, so routes and jobs share one per context.
const limitsByContext = new WeakMap();

/** Returns the daily limit on mail to guests. Its key is the hostel id. */
export function getMailLimit(context) {
  if (!limitsByContext.has(context)) {
    const limit = createRateLimit(context, {
      name: 'signup_mail',
      points: MAX_MAILS_PER_DAY,
      durationSeconds: 24 * 60 * 60,
      message: FAILURE_MESSAGES.rate_limited,
    });
    limitsByContext.set(context, limit);
  }
  return limitsByContext.get(context);
}

/** Runs `sendMail` within the hostel's daily limit, or throws 429. An SMTP outage does not count. */
export async function sendWithinLimit(context, hostelId, sendMail) {
  const limit = getMailLimit(context);
  await limit.consume(hostelId);
  try {
    await sendMail();
  } catch (error) {
    if (classifyMailError(error) === 'unavailable') await limit.refund(hostelId);
    throw error;
  }
}
