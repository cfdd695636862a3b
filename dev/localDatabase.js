import pg from 'pg';
import { createConnectionError } from '../server/database/migrate.js';
import { createPool } from '../server/database/pool.js';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://localhost/postgres';
const DUPLICATE_DATABASE_CODE = '42P04';

/** Runs `text` on the database that DATABASE_URL names, which is only used to manage other databases. */
export async function runAdminQuery(text, values) {
  const pool = createPool(SERVER_URL);
  const client = await pool.connect().catch((error) => {
    throw createConnectionError(error);
  });
  try {
    return await client.query(text, values);
  } finally {
    client.release();
    await pool.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name) {
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  ).catch((error) => {
    if (error.code !== DUPLICATE_DATABASE_CODE) throw error;
  });
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name) {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
