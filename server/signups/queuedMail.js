import { queryRow } from '../database/queries.js';
import { enqueueJob } from '../jobs/queue.js';
import { sendWithinLimit } from '../mail/mailLimit.js';
import { sendQueuedMail } from '../mail/mailQueue.js';
import { findActivityWithHostel } from './calendar.js';
import { buildSignupMail } from './mailContent.js';

/** Queues one job per row of `signups` that has an email. The payload holds no name or address. */
export async function enqueueSignupMail(transaction, kind, signups) {
  for (const signup of signups.filter(({ email }) => email !== null)) {
    await enqueueJob(transaction, 'send_signup_mail', { kind, signupId: signup.id });
  }
}

/** The send_signup_mail task. It reads current data, and drops a message that is no longer true. */
export async function sendSignupMail(context, { kind, signupId }) {
  const { pool, clock } = context;
  const signup = await queryRow(pool, 'SELECT * FROM signups WHERE id = $1 AND email IS NOT NULL', [
    signupId,
  ]);
  if (!signup) return;

  const now = clock.now();
  const activity = await findActivityWithHostel(pool, signup.activity_id);
  const expectedStatus = kind === 'activity_cancelled' ? 'cancelled' : 'published';
  if (activity?.status !== expectedStatus || activity.end_at <= now) return;

  const message = buildSignupMail({ kind, activity, signup, now });
  await sendWithinLimit(context, { hostelId: activity.hostel_id, category: 'signup' }, () =>
    sendQueuedMail(context, message),
  );
}
