// A page cannot delete its downloads or the browser's HTTP cache.
export async function deleteSessionFiles() {}
