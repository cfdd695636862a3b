import { sendRequest } from '../services/httpClient';
import { setOffline } from './networkSlice';

const HEALTH_TIMEOUT_MS = 5000;

/** Thunk that sets `isOffline` according to whether our server answers. */
export function checkConnection() {
  return async (dispatch) => {
    try {
      await sendRequest({ url: '/health', timeout: HEALTH_TIMEOUT_MS });
      dispatch(setOffline(false));
    } catch (error) {
      dispatch(setOffline(error.code === 'offline'));
    }
  };
}
