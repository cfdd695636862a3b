import { MAX_MAILS_PER_DAY } from '@bunkside/rules/limits.js';
import { createRateLimit } from '../http/rateLimit.js';
import { classifyMailError, FAILURE_MESSAGES } from './mailFailures.js';

// Each limiter owns a cleanup timer, so routes and jobs share one per context.
const limitsByContext = new WeakMap();

/** Returns the daily limit on mail. Its key is `${hostelId}:${category}`. */
export function getMailLimit(context) {
  if (!limitsByContext.has(context)) {
    const limit = createRateLimit(context, {
      name: 'mail',
      points: MAX_MAILS_PER_DAY,
      durationSeconds: 24 * 60 * 60,
      message: FAILURE_MESSAGES.rate_limited,
    });
    limitsByContext.set(context, limit);
  }
  return limitsByContext.get(context);
}

/**
 * Runs `sendMail` within the hostel's daily limit, or throws 429. An SMTP outage does not count.
 * Each `category` has its own counter, so that bulk mail cannot suppress an alert to the owner.
 */
export async function sendWithinLimit(context, { hostelId, category }, sendMail) {
  const key = `${hostelId}:${category}`;
  const limit = getMailLimit(context);
  await limit.consume(key);
  try {
    await sendMail();
  } catch (error) {
    if (classifyMailError(error) === 'unavailable') await limit.refund(key);
    throw error;
  }
}
