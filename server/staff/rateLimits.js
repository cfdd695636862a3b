// Everyone in a hostel shares one IP address, so limits by IP address alone are set far above honest use.
import { HttpError } from '../http/errors.js';
import { createRateLimit } from '../http/rateLimit.js';

const QUARTER_HOUR = { durationSeconds: 15 * 60, message: 'Too many tries. Please try again in 15 minutes.' };
const HOUR = { durationSeconds: 60 * 60, message: 'Too many tries. Please try again in an hour.' };

const LIMIT_OPTIONS = {
  signInByEmailAndIp: { ...QUARTER_HOUR, points: 10 },
  signInByIp: { ...QUARTER_HOUR, points: 100 },
  signInByEmail: { ...HOUR, points: 100 },
  signUpByIp: { ...HOUR, points: 60 },
  inviteByIp: { ...QUARTER_HOUR, points: 20 },
  resetByEmail: { ...HOUR, points: 5 },
  resetByIp: { ...HOUR, points: 50 },
  passwordCheckByUser: { ...QUARTER_HOUR, points: 10 },
};
const AUTHENTICATION_ERROR_CODES = ['incorrect_credentials', 'incorrect_password', 'invalid_invite'];

// Each limiter starts a cleanup timer, so a server creates them once.
const rateLimitsByContext = new WeakMap();

/** Returns the rate limits of `context`, by the keys of LIMIT_OPTIONS. */
export function getStaffRateLimits(context) {
  if (!rateLimitsByContext.has(context)) {
    const entries = Object.entries(LIMIT_OPTIONS).map(([name, options]) => [
      name,
      createRateLimit(context, { name, ...options }),
    ]);
    rateLimitsByContext.set(context, Object.fromEntries(entries));
  }
  return rateLimitsByContext.get(context);
}

/**
 * Runs `attempt` under each `{ limit, key }` of `counters`, and counts only an authentication failure.
 * Points are consumed first and refunded afterwards, so that parallel guesses cannot exceed a limit.
 */
export async function limitFailedAttempts(counters, attempt) {
  const consumedCounters = [];
  const refundPoints = () => Promise.all(consumedCounters.map(({ limit, key }) => limit.refund(key)));
  async function consumeAndAttempt() {
    for (const counter of counters) {
      await counter.limit.consume(counter.key);
      consumedCounters.push(counter);
    }
    return attempt();
  }

  const result = await consumeAndAttempt().catch(async (error) => {
    const isAuthenticationError =
      error instanceof HttpError && AUTHENTICATION_ERROR_CODES.includes(error.code);
    if (!isAuthenticationError) await refundPoints();
    throw error;
  });
  await refundPoints();
  return result;
}
