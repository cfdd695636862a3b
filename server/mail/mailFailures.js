import { MAX_MAILS_PER_DAY } from '@bunkside/rules/limits.js';
import { isPermanentMailError } from './smtpMailer.js';

export const FAILURE_MESSAGES = {
  rejected: 'The mail server refused this address. Check the spelling.',
  deferred: 'This mailbox isn’t taking email right now. Try again later.',
  unavailable: 'The mail server can’t be reached. Try again in a few minutes.',
  rate_limited: `This hostel has reached its limit of ${MAX_MAILS_PER_DAY} emails a day.`,
};

/** Returns the key of FAILURE_MESSAGES for an error from nodemailer or from the daily limit. */
export function classifyMailError(error) {
  if (error.code === 'rate_limited') return 'rate_limited';
  if (isPermanentMailError(error)) return 'rejected';
  return error.command === 'RCPT TO' ? 'deferred' : 'unavailable';
}
