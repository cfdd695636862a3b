import { pingServer } from '../services/httpClient';
import { selectIsOffline, setOffline } from './networkSlice';

/** Thunk that returns the result of `runRequest`, and sets `isOffline` according to whether our server answered. */
export function trackRequest(runRequest) {
  return async (dispatch, getState) => {
    const wasOffline = selectIsOffline(getState());
    // A late answer to a request from before a disconnection does not show that the connection is back.
    const recordAnswer = () => wasOffline && dispatch(setOffline(false));
    try {
      const result = await runRequest();
      recordAnswer();
      return result;
    } catch (error) {
      if (error.code === 'offline') dispatch(setOffline(true));
      else recordAnswer();
      throw error;
    }
  };
}

export function checkConnection() {
  return (dispatch) => dispatch(trackRequest(pingServer)).catch(() => {});
}
