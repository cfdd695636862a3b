import { createFieldError } from '../http/errors.js';
import { generateSecretKey, hashPassword, verifyPassword } from '../sessions/secrets.js';
import { findAccountByEmail } from './accounts.js';
import { getStaffRateLimits, limitFailedAttempts } from './rateLimits.js';

// Verified for an unknown email, so that the response time does not reveal which emails have an account.
const DUMMY_PASSWORD_HASH = await hashPassword(generateSecretKey());

/** Returns the account that has `email` and `password`, or throws 401. */
export function authenticateAccount(context, { email, password, ipAddress }) {
  const limits = getStaffRateLimits(context);
  // Narrowest first: attempts that one counter refuses do not consume the shared ones.
  const counters = [
    { limit: limits.signInByEmailAndIp, key: `${email} ${ipAddress}` },
    { limit: limits.signInByIp, key: ipAddress },
    { limit: limits.signInByEmail, key: email },
  ];
  return limitFailedAttempts(counters, async () => {
    const account = await findAccountByEmail(context.pool, email);
    const isCorrect = await verifyPassword(account?.password_hash ?? DUMMY_PASSWORD_HASH, password);
    if (account && isCorrect) return account;
    throw createFieldError(401, 'incorrect_credentials', 'password', 'Incorrect email or password');
  });
}
