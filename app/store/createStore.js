import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberReducer } from 'redux-remember';
import { baseApi } from '../services/api/baseApi';
import { createCacheEnhancer } from './cachePersistence';
import { chatSlice } from './chatSlice';
import { createListeners } from './listeners';
import { networkSlice } from './networkSlice';
import { preferencesSlice } from './preferencesSlice';
import { loadStoredSession, subscribeToStoredSession } from './sessionPersistence';
import { adoptSession, sessionSlice } from './sessionSlice';

const reduceSlices = combineSlices(baseApi, sessionSlice, networkSlice, chatSlice, preferencesSlice, {
  isRehydrated: (state = false, action) => state || action.type === REMEMBER_REHYDRATED,
});

/** Resetting the API cache also resets the other slices that hold the session's data. */
function reduceRoot(state, action) {
  const isReset = baseApi.util.resetApiState.match(action);
  return reduceSlices(isReset ? { ...state, chat: undefined, preferences: undefined } : state, action);
}

/** Resolves with the store once the session and the cache have been read from the device. */
export async function createStore() {
  const session = await loadStoredSession();
  const store = configureStore({
    reducer: rememberReducer(reduceRoot),
    preloadedState: { session },
    // Both checks walk the whole state on every action, which is slow with a long chat history.
    middleware: (getDefaults) =>
      getDefaults({ immutableCheck: false, serializableCheck: false })
        .prepend(createListeners())
        .concat(baseApi.middleware),
    enhancers: (getDefaults) => getDefaults().concat(createCacheEnhancer(() => store.getState())),
  });
  await new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (!store.getState().isRehydrated) return;
      unsubscribe();
      resolve();
    });
  });
  subscribeToStoredSession((storedSession) => store.dispatch(adoptSession(storedSession)));
  return store;
}
