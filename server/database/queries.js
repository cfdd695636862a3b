// `database` is a pool, or the client that runTransaction passes to its callback.
// `statement` is SQL text, or `{ name, text }` for a prepared statement.

const DEADLOCK_ERROR_CODE = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export async function queryRows(database, statement, values) {
  const config = typeof statement === 'string' ? { text: statement, values } : { ...statement, values };
  const result = await database.query(config);
  return result.rows;
}

/** Returns the first row, or undefined. */
export async function queryRow(database, statement, values) {
  const [row] = await queryRows(database, statement, values);
  return row;
}

/** Runs `callback(transaction)` and commits. A deadlock reruns it, so it must have no other side effects. */
export async function runTransaction(pool, callback) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await attemptTransaction(pool, callback);
    } catch (error) {
      if (error.code !== DEADLOCK_ERROR_CODE || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}

async function attemptTransaction(pool, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Passing an error makes the pool destroy the client instead of reusing it.
    client.release(rollbackError);
  }
}
