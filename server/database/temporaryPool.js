import { StartupError } from '../StartupError.js';
import { createPool } from './pool.js';

async function assertConnectable(pool) {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to its address, such as postgres://user:password@localhost:5432/bunkside.',
    );
  }
}

/** Runs `callback(pool)` with no query timeout, then closes the pool. Throws a StartupError if it cannot connect. */
export async function runWithTemporaryPool(databaseUrl, callback) {
  const pool = createPool(databaseUrl);
  try {
    await assertConnectable(pool);
    return await callback(pool);
  } finally {
    await pool.end();
  }
}
