import { createListenerMiddleware } from '@reduxjs/toolkit';
import { baseApi } from '../services/api/baseApi';
import { meApi } from '../services/api/meApi';
import { dismissConfirmation } from '../services/confirm';
import { deleteSessionFiles } from '../services/sessionFiles';
import { showToast } from '../services/toast';
import { deleteStoredCache } from './cachePersistence';
import { selectIsOffline } from './networkSlice';
import { storeSession } from './sessionPersistence';
import {
  adoptSession,
  applyAccessError,
  selectCacheOwner,
  selectSession,
  setStayStatus,
} from './sessionSlice';

/** Returns the middleware that runs the side effects of session and network changes. */
export function createListeners() {
  const { middleware, startListening } = createListenerMiddleware();
  function listenForChange(selectValue, effect) {
    startListening({
      predicate: (action, state, previousState) => selectValue(state) !== selectValue(previousState),
      effect: (action, { dispatch, getState }) => effect(selectValue(getState()), dispatch),
    });
  }

  startListening({
    // Storing an adopted session could overwrite a newer one from the tab that it came from.
    predicate: (action, state, previousState) =>
      state.session !== previousState.session && !adoptSession.match(action),
    effect: (action, { getState }) => storeSession(getState().session),
  });
  listenForChange(selectCacheOwner, (owner, dispatch) => {
    dismissConfirmation();
    dispatch(baseApi.util.resetApiState());
    return Promise.all([deleteStoredCache(), deleteSessionFiles()]);
  });
  listenForChange(selectIsOffline, (isOffline, dispatch) => {
    const { onOffline, onOnline } = baseApi.internalActions;
    dispatch(isOffline ? onOffline() : onOnline());
  });
  startListening({
    matcher: meApi.endpoints.getMe.matchFulfilled,
    effect({ payload: me }, { dispatch, getState }) {
      const { id, kind } = selectSession(getState());
      if (kind === 'waitingGuest' && me.id === id) dispatch(setStayStatus(me.status));
    },
  });
  startListening({
    actionCreator: applyAccessError,
    effect(action, { getOriginalState, getState }) {
      if (getOriginalState().session.token && !getState().session.token) showToast('You’ve been signed out');
    },
  });
  return middleware;
}
