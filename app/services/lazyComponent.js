import { lazy } from 'react';

const RETRY_DELAY_MS = 2000;

// Metro reports an unknown module when a Wi-Fi login page was served in place of the script.
function isDownloadError(error) {
  return error.name === 'AsyncRequireError' || error.message.startsWith('Requiring unknown module');
}

export async function importWithRetry(importModule) {
  try {
    return await importModule();
  } catch (error) {
    if (!isDownloadError(error)) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return importWithRetry(importModule);
  }
}

/** Like React.lazy, except that a failed download keeps the Suspense fallback up and is retried. */
export function createLazyComponent(importModule) {
  return lazy(() => importWithRetry(importModule));
}
