import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { endAllExpiredStays } from '../access/endStay.js';
import { deleteOldPasswordFailures } from '../access/passwordCheck.js';
import { sendStaffMail } from '../mail/mailQueue.js';
import { deleteAbandonedPhotos } from '../photos/cleanup.js';
import { eraseOldStays } from '../profiles/erasure.js';
import { sendSignupMail } from '../signups/queuedMail.js';
import { sendPasswordResetMail } from '../staff/passwordReset.js';
import { unlockStaleJobs } from './queue.js';

const RESTART_DELAY_MS = 2000;

/** Each task is called with `(context, payload)`. */
const TASKS = {
  send_mail: sendStaffMail,
  send_password_reset: sendPasswordResetMail,
  send_signup_mail: sendSignupMail,
  end_expired_stays: endAllExpiredStays,
  delete_old_password_failures: deleteOldPasswordFailures,
  erase_old_stays: eraseOldStays,
  delete_abandoned_photos: deleteAbandonedPhotos,
  unlock_stale_jobs: unlockStaleJobs,
};

const CRONTAB = `
* * * * * end_expired_stays ?max=1
* * * * * unlock_stale_jobs ?max=1
*/10 * * * * delete_old_password_failures ?max=1
17 * * * * erase_old_stays ?max=1
47 * * * * delete_abandoned_photos ?max=1
`;

/** The queue stores a failed job's error message, and an SMTP reply can quote the recipient's address. */
function removeErrorMessage({ name, code, responseCode }) {
  return new Error([name, code, responseCode].filter(Boolean).join(' '));
}

/** The last attempt does not throw: the queue would keep the job, and any email address in it, indefinitely. */
async function runJob(context, job) {
  try {
    await TASKS[job.task_identifier](context, job.payload);
  } catch (error) {
    context.log.error({ err: error, task: job.task_identifier, attempt: job.attempts }, 'job failed');
    if (job.attempts < job.max_attempts) throw removeErrorMessage(error);
  }
}

function startRunner(context) {
  const taskEntries = Object.keys(TASKS).map((name) => [name, (payload, { job }) => runJob(context, job)]);
  return run({
    pgPool: context.pool,
    taskList: Object.fromEntries(taskEntries),
    crontab: CRONTAB,
    concurrency: 3,
    noHandleSignals: true,
    // If a job's result cannot be stored, a batch stops the runner. With no batch, the rejection ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    // The library's own log lines quote error messages, which can contain email addresses.
    logger: new Logger(() => () => {}),
  });
}

/** Runs queued and periodic jobs, and replaces a runner that an outage stopped. Resolves with a stop function. */
export async function startWorker(context) {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');

  async function runUntilStopped(runner) {
    await Promise.race([runner.promise, stopRequest]);
    // stop() rejects if the runner has already stopped by itself.
    await runner.stop().catch(() => context.log.warn('job runner stopped'));
  }

  async function keepRunning(firstRunner) {
    await runUntilStopped(firstRunner);
    while (!signal.aborted) {
      await sleep(RESTART_DELAY_MS);
      try {
        await runUntilStopped(await startRunner(context));
      } catch (error) {
        context.log.warn({ err: error }, 'job runner restart failed');
      }
    }
  }

  const running = keepRunning(await startRunner(context));
  return async function stopWorker() {
    stopController.abort();
    await running;
  };
}
