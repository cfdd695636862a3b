import pg from 'pg';
import { runWithTemporaryPool } from '../server/database/temporaryPool.js';
import { StartupError } from '../server/StartupError.js';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://localhost/postgres';

/** Runs `text` on the database that DATABASE_URL names, which is only used to manage other databases. */
export function runAdminQuery(text, values) {
  return runWithTemporaryPool(SERVER_URL, (pool) => pool.query(text, values));
}

async function createDatabase(name) {
  try {
    await runAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
  } catch (error) {
    throw new StartupError(
      `Cannot create the database ${name} (${error.message}). Set DATABASE_URL to a role that has CREATEDB.`,
    );
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name) {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await createDatabase(name);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name) {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
