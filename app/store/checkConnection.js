import { pingServer } from '../services/httpClient';
import { setOffline } from './networkSlice';

/** Thunk that sets `isOffline` according to whether our server answers. */
export function checkConnection() {
  return async (dispatch) => {
    try {
      await pingServer();
      dispatch(setOffline(false));
    } catch (error) {
      dispatch(setOffline(error.code === 'offline'));
    }
  };
}
