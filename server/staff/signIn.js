import { createFieldError } from '../http/errors.js';
import { generateSecretKey, hashPassword, verifyPassword } from '../sessions/secrets.js';
import { findAccountByEmail } from './accounts.js';
import { joinHostelStaff } from './inviteRedemption.js';
import { getStaffRateLimits, limitFailedAttempts } from './rateLimits.js';

// Verified for an unknown email, so that the response time does not reveal which emails have an account.
const DUMMY_PASSWORD_HASH = await hashPassword(generateSecretKey());

/** Returns the account that has `email` and `password`, or throws 401. */
function authenticateAccount(context, { email, password, ipAddress }) {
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

/** An account that has a hostel ignores `inviteCode`, so staff can still sign in from their used invite link. */
export async function signInAccount(context, { email, password, inviteCode, ipAddress }) {
  const account = await authenticateAccount(context, { email, password, ipAddress });
  if (!inviteCode || account.hostel_id) return account;
  return joinHostelStaff(context, { userId: account.id, inviteCode, ipAddress });
}
