import { useStore } from 'react-redux';
import { applyAccessError, endSession, setTokenRotating, startSession } from '../store/sessionSlice';

/**
 * Returns a function that runs the mutation `endpoint` and replaces the session with the response's `token`.
 * A response without a token ends the session.
 */
export function useSessionMutation(endpoint) {
  const { dispatch, getState } = useStore();
  return async function runMutation(input) {
    const { token } = getState().session;
    // The socket or another request can report `token` as ended before this response arrives.
    dispatch(setTokenRotating(true));
    const { data, error } = await dispatch(endpoint.initiate(input, { track: false }));
    if (error) {
      dispatch(setTokenRotating(false));
      dispatch(applyAccessError({ code: error.code, token }));
      throw error;
    }
    dispatch(data?.token ? startSession({ token: data.token }) : endSession());
  };
}
