import { MINUTE_MS } from '@bunkside/rules/time.js';

// With graphile-worker's exponential backoff, 14 attempts span about one day.
const MAX_JOB_ATTEMPTS = 14;
// Longer than the database and SMTP timeouts of a mail job.
const JOB_LOCK_TIMEOUT_MS = 2 * MINUTE_MS;

/** Adds a job. Pass the transaction that makes the change, so that both commit or neither does. */
export async function enqueueJob(database, taskName, payload) {
  await database.query('SELECT graphile_worker.add_job($1, $2::json, max_attempts => $3)', [
    taskName,
    JSON.stringify(payload),
    MAX_JOB_ATTEMPTS,
  ]);
}

/**
 * Unlocks the jobs of a runner that was killed or disconnected, which graphile-worker does only after 4 hours.
 * A slow periodic job may be unlocked too. It has a single attempt, so it does not run twice.
 */
export async function unlockStaleJobs({ pool, clock }) {
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT locked_by FROM graphile_worker.jobs GROUP BY locked_by HAVING max(locked_at) < $1))`,
    [new Date(clock.now() - JOB_LOCK_TIMEOUT_MS)],
  );
}
