import AsyncStorage from '@react-native-async-storage/async-storage';
import { rememberEnhancer } from 'redux-remember';
import { pickPersistedChat } from './chatSlice';
import { selectCacheOwner } from './sessionSlice';

// A stored slice with another version is dropped. `api` can be read again, but `chat` holds unsent messages.
const VERSIONS_BY_SLICE = { api: 2, chat: 1, preferences: 1 };
const KEY_PREFIX = 'bunkside.cache.';
// Android reads at most 2 MB per entry, and one UTF-16 unit takes up to 3 bytes.
const MAX_QUERY_CACHE_LENGTH = 650_000;
const MAX_BOARD_LENGTH = MAX_QUERY_CACHE_LENGTH / 2;
// In order of priority: when the cache is full, later endpoints and older results are left out.
const PERSISTED_ENDPOINTS = [
  'getMe',
  'getHostel',
  'getMapConfig',
  'getActivities',
  'getPlaces',
  'getSignups',
  'getRefunds',
  'getActivity',
  'getGuests',
];

/** Returns the soonest `activities` that fit in MAX_BOARD_LENGTH. */
function truncateBoard(activities) {
  let totalLength = 0;
  for (const [index, activity] of activities.entries()) {
    totalLength += JSON.stringify(activity).length;
    if (totalLength > MAX_BOARD_LENGTH) return activities.slice(0, index);
  }
  return activities;
}

function pickPersistedQueries({ queries }) {
  const newestFirst = Object.entries(queries)
    .filter(([, query]) => query.data !== undefined)
    .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp);
  const candidates = PERSISTED_ENDPOINTS.flatMap((name) =>
    newestFirst.filter(([, query]) => query.endpointName === name),
  );

  const persistedQueries = {};
  let remainingLength = MAX_QUERY_CACHE_LENGTH;
  for (const [cacheKey, { error, ...query }] of candidates) {
    const data = query.endpointName === 'getActivities' ? truncateBoard(query.data) : query.data;
    const persistedQuery = { ...query, data, status: 'fulfilled' };
    const { length } = JSON.stringify(persistedQuery);
    if (length > remainingLength) continue;
    remainingLength -= length;
    persistedQueries[cacheKey] = persistedQuery;
  }
  return { queries: persistedQueries };
}

const PICKERS_BY_SLICE = {
  api: pickPersistedQueries,
  chat: pickPersistedChat,
  preferences: (preferences) => preferences,
};

export function createCacheEnhancer(getState) {
  return rememberEnhancer(AsyncStorage, Object.keys(PICKERS_BY_SLICE), {
    prefix: KEY_PREFIX,
    persistThrottle: 500,
    serialize(sliceState, sliceName) {
      const owner = selectCacheOwner(getState());
      return JSON.stringify({
        version: VERSIONS_BY_SLICE[sliceName],
        owner,
        data: owner && PICKERS_BY_SLICE[sliceName](sliceState),
      });
    },
    unserialize(text, sliceName) {
      const { version, owner, data } = JSON.parse(text);
      const isUsable = version === VERSIONS_BY_SLICE[sliceName] && owner === selectCacheOwner(getState());
      return { ...getState()[sliceName], ...(isUsable && data) };
    },
    // An unreadable or unwritable cache leaves the app working from the network.
    errorHandler: () => {},
  });
}

export function deleteStoredCache() {
  return AsyncStorage.multiRemove(Object.keys(PICKERS_BY_SLICE).map((sliceName) => KEY_PREFIX + sliceName));
}
