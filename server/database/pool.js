import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

// The default parser turns a calendar date into local midnight, which shifts it across zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
// pg reads $USER, which containers and CI runners leave unset; libpq uses the operating system's user.
pg.defaults.user ??= userInfo().username;

export function createPool(databaseUrl) {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // A dropped connection emits "error", which would end the process. The pool discards that client,
  // and a query in progress rejects with the same error.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

function ignoreError() {}
