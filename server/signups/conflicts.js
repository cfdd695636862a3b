import { MAX_SIGNUPS_PER_ACTIVITY } from '@bunkside/rules/limits.js';
import { HttpError } from '../http/errors.js';

const CONFLICT_MESSAGES = {
  activity_full: 'Activity full',
  activity_cancelled: 'This activity was cancelled',
  activity_started: 'This activity has already started',
  activity_ended: 'This activity has ended',
  activity_draft: 'Publish this activity first',
  signup_closed: 'Sign-up is closed',
  signup_limit: `An activity can have at most ${MAX_SIGNUPS_PER_ACTIVITY} sign-ups`,
  already_signed_up: 'You’re already signed up',
  seat_available: 'There’s a free seat, so you can sign up now',
};

export function createConflictError(code) {
  return new HttpError(409, code, CONFLICT_MESSAGES[code]);
}
