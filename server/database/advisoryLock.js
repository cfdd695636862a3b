/** Waits until no other transaction, in any server process, holds the lock `lockName`. */
export async function acquireAdvisoryLock(transaction, lockName) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockName]);
}
