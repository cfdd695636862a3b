/**
 * Returns `enqueue(key, task)`, which runs tasks with the same key one at a time, in arrival order.
 * A task receives the value of the task that it waited for, if that one succeeded.
 */
export function createKeyedQueue() {
  const lastResultsByKey = new Map();

  return async function enqueue(key, task) {
    const result = Promise.allSettled([lastResultsByKey.get(key)]).then(([previous]) => task(previous.value));
    lastResultsByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (lastResultsByKey.get(key) === result) lastResultsByKey.delete(key);
    }
  };
}
