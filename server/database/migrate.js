import { fileURLToPath } from 'node:url';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import { StartupError } from '../StartupError.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(pool) {
  const client = await pool.connect().catch((error) => {
    throw createConnectionError(error);
  });
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('bunkside_migrations'))");
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    await migrateJobQueue({ pgPool: pool, logger: new Logger(() => () => {}) });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

export function createConnectionError(cause) {
  return new StartupError(
    `Cannot connect to PostgreSQL (${cause.message || cause.code}). ` +
      'Start it, or set DATABASE_URL to its address, such as postgres://user:password@localhost:5432/bunkside.',
  );
}
