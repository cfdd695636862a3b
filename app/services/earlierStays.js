// The tokens of this device's stays at earlier hostels, kept only for "Delete my data".
// Each token has its own key, because SecureStore limits the size of a value.
import { sendRequest } from './httpClient';
import { secureStorage } from './secureStorage';

const COUNT_KEY = 'bunkside.earlierStays.count';

function getTokenKey(index) {
  return `bunkside.earlierStays.${index}`;
}

export async function countEarlierStays() {
  return Number(await secureStorage.getItem(COUNT_KEY));
}

export async function addEarlierStay(token) {
  const stayCount = await countEarlierStays();
  await secureStorage.setItem(getTokenKey(stayCount), token);
  await secureStorage.setItem(COUNT_KEY, String(stayCount + 1));
}

async function removeLastToken(stayCount) {
  await secureStorage.setItem(COUNT_KEY, String(stayCount - 1));
  await secureStorage.removeItem(getTokenKey(stayCount - 1));
}

/** Discards the tokens and leaves the server's data as it is. */
export async function forgetEarlierStays() {
  for (let stayCount = await countEarlierStays(); stayCount > 0; stayCount -= 1) {
    await removeLastToken(stayCount);
  }
}

async function deleteStayData(token, options) {
  try {
    await sendRequest({ url: '/me', method: 'DELETE', data: options, token });
  } catch (error) {
    // The stay no longer exists: it was already deleted, or its hostel closed.
    if (error.code !== 'session_ended') throw error;
  }
}

/** `options` is the body of DELETE /me. After a failure, the remaining tokens stay for a retry. */
export async function deleteEarlierStays(options) {
  for (let stayCount = await countEarlierStays(); stayCount > 0; stayCount -= 1) {
    await deleteStayData(await secureStorage.getItem(getTokenKey(stayCount - 1)), options);
    await removeLastToken(stayCount);
  }
}
