import { jwtDecode } from 'jwt-decode';
import { subscribeToOtherTabs } from '../services/browser/otherTabs';
import { secureStorage } from '../services/secureStorage';

const SESSION_KEY = 'bunkside.session';

/** Returns the stored session state, or undefined when it is missing or damaged. */
export async function loadStoredSession() {
  try {
    const { token, stayStatus } = JSON.parse(await secureStorage.getItem(SESSION_KEY));
    return jwtDecode(token).sub ? { token, stayStatus } : undefined;
  } catch {
    return undefined;
  }
}

export function storeSession(session) {
  return session.token
    ? secureStorage.setItem(SESSION_KEY, JSON.stringify(session))
    : secureStorage.removeItem(SESSION_KEY);
}

/** Calls `listener` with the session state, or null, whenever another browser tab stores one. */
export function subscribeToStoredSession(listener) {
  subscribeToOtherTabs(SESSION_KEY, (text) => listener(JSON.parse(text)));
}
