import { fileURLToPath } from 'node:url';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import { StartupError } from '../StartupError.js';
import { runWithTemporaryPool } from './temporaryPool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

function ignoreLogLine() {}

async function applyMigrations(pool, migrationCount) {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('bunkside_migrations'))");
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      count: migrationCount,
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: ignoreLogLine,
    });
    await migrateJobQueue({ pgPool: pool, logger: new Logger(() => ignoreLogLine) });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

/** Applies up to `migrationCount` pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(databaseUrl, migrationCount = Infinity) {
  try {
    await runWithTemporaryPool(databaseUrl, (pool) => applyMigrations(pool, migrationCount));
  } catch (error) {
    if (error instanceof StartupError) throw error;
    // node-pg-migrate appends a stack trace to some messages.
    const [reason] = error.message.split('\n');
    throw new StartupError(
      `Cannot migrate the database (${reason}). ` +
        'The role in DATABASE_URL must own the database, and PostgreSQL must have the pg_trgm extension.',
    );
  }
}
