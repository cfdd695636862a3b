import { showToast } from './toast';

/**
 * Shows the message of the API `error`. A session change aborts the mutations in flight, which may have
 * succeeded, and replaces the screen, so their AbortError is not shown.
 */
export function showErrorToast(error) {
  if (error.name !== 'AbortError') showToast(error.message);
}
