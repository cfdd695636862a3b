import { userInfo } from 'node:os';
import pg from 'pg';
import { isDatabaseUnavailable } from './errors.js';

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 8000;
// Shorter than the app's request timeout, so that the app receives the 503.
const RESPONSE_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 2000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// The default parser turns a calendar date into local midnight, which shifts it across zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
// pg reads $USER, which containers and CI runners leave unset; libpq uses the operating system's user.
pg.defaults.user ??= userInfo().username;

/** After query_timeout, pg keeps waiting on the connection, and the pool would reuse it. This client closes it. */
class SelfClosingClient extends pg.Client {
  query(...queryArguments) {
    const result = super.query(...queryArguments);
    // pool.query() passes a callback, gets no promise, and discards a failed client itself.
    result?.catch((error) => {
      if (isDatabaseUnavailable(error)) this.end();
    });
    return result;
  }
}

/** Creates a pool whose queries may take any time. `poolOptions` are those of pg.Pool. */
export function createPool(databaseUrl, poolOptions) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolOptions,
  });
  // A dropped connection emits "error", which would end the process. The pool discards that client,
  // and a query in progress rejects with the same error.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/** Creates the pool for requests and jobs. A query parameter of `databaseUrl` overrides the timeout of that name. */
export function createPoolWithTimeouts(databaseUrl) {
  return createPool(databaseUrl, {
    Client: SelfClosingClient,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Enforced by the client, so it also applies when PostgreSQL does not answer at all.
    query_timeout: RESPONSE_TIMEOUT_MS,
    // Releases the locks of a process whose host vanished without closing its connections.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
}

function ignoreError() {}
