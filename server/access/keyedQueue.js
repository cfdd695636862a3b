/** Returns `enqueue(key, task)`, which runs tasks with the same key one at a time, in arrival order. */
export function createKeyedQueue() {
  const lastResultsByKey = new Map();

  return async function enqueue(key, task) {
    const result = Promise.allSettled([lastResultsByKey.get(key)]).then(task);
    lastResultsByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (lastResultsByKey.get(key) === result) lastResultsByKey.delete(key);
    }
  };
}
