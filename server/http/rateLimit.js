import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createKeyedHash } from '../sessions/keyedHash.js';
import { createRateLimitError } from './errors.js';

/**
 * Creates a fixed-window limit of `points` per `durationSeconds`, shared by all processes.
 * Keys are stored as keyed hashes because they contain email and IP addresses.
 */
export function createRateLimit({ pool, settings }, { name, points, durationSeconds, message }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points,
    duration: durationSeconds,
  });
  const hashKey = (key) => createKeyedHash(settings, key);

  return {
    /** Throws 429 when `key` has exceeded the limit. */
    async consume(key, pointCount = 1) {
      try {
        await limiter.consume(hashKey(key), pointCount);
      } catch (rejection) {
        throw rejection instanceof Error ? rejection : createRateLimitError(message, rejection.msBeforeNext);
      }
    },
    /** Returns points that an attempt consumed but should not have, such as a correct password's. */
    async refund(key, pointCount = 1) {
      await limiter.reward(hashKey(key), pointCount);
    },
  };
}
