import { MAX_DEVICE_FAILURES } from '@bunkside/rules/lockout.js';
import { createFakeToken, GUEST } from './meFixtures';

export const JOIN_KEY = 'q1W2e3R4t5Y6u7I8o9P0-_';

/** Returns a handler for "POST /guest/join" that accepts one password or JOIN_KEY, and counts failures. */
export function createFakeJoin(password) {
  let failureCount = 0;
  return function handleJoin({ body }) {
    if (body.password === password || body.joinKey === JOIN_KEY) {
      return { token: createFakeToken(GUEST), membership: GUEST };
    }
    failureCount += 1;
    const message = 'Incorrect hostel password';
    const retryAfter = failureCount >= MAX_DEVICE_FAILURES ? 600 : undefined;
    throw { status: 401, code: 'incorrect_password', message, fields: { password: message }, retryAfter };
  };
}
