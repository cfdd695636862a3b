import { queryRow } from '../../server/database/queries.js';
import { waitUntil } from './waitUntil.js';

export function waitForEmptyQueue({ pool }) {
  return waitUntil(async () => !(await queryRow(pool, 'SELECT id FROM graphile_worker.jobs')));
}

/** Resolves with the `{ id, max_attempts, last_error }` of a job that is waiting for a retry. */
export function waitForFailedJob({ pool }) {
  return waitUntil(() =>
    queryRow(
      pool,
      'SELECT id, max_attempts, last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL AND locked_at IS NULL',
    ),
  );
}
