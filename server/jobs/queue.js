// With graphile-worker's exponential backoff, 14 attempts span about one day.
const MAX_JOB_ATTEMPTS = 14;

/** Adds a job. Pass the transaction that makes the change, so that both commit or neither does. */
export async function enqueueJob(database, taskName, payload) {
  await database.query('SELECT graphile_worker.add_job($1, $2::json, max_attempts => $3)', [
    taskName,
    JSON.stringify(payload),
    MAX_JOB_ATTEMPTS,
  ]);
}
