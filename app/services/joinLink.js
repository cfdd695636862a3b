// The key of a scanned QR code, held until it is used or dismissed. It is not a route parameter, because
// React Navigation would move it to the query string, which reaches server logs, and would drop it when
// an ended session resets the stack.
import { Platform } from 'react-native';

const JOIN_PATH_PATTERN = /^\/?app\/join\/?(\?|$)/;
const IS_BROWSER = Platform.OS === 'web';

const listeners = new Set();
let joinKey = null;

function setJoinKey(value) {
  joinKey = value;
  listeners.forEach((listener) => listener());
}

export function getJoinKey() {
  return joinKey;
}

export function subscribeToJoinKey(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Stores the key if `path` is a join link. React Navigation passes the fragment on phones, but not in browsers. */
export function captureJoinKey(path) {
  const [routePath, fragment] = (IS_BROWSER ? path + window.location.hash : path).split('#');
  if (fragment && JOIN_PATH_PATTERN.test(routePath)) setJoinKey(fragment);
}

/** Forgets the key, and removes it from the address bar and the current history entry. */
export function clearJoinKey() {
  if (joinKey === null) return;
  if (IS_BROWSER) window.history.replaceState(window.history.state, '', window.location.pathname);
  setJoinKey(null);
}

// Opening a join link in a tab that already shows Join changes only the fragment, which React Navigation ignores.
if (IS_BROWSER) window.addEventListener('hashchange', () => captureJoinKey(window.location.pathname));
