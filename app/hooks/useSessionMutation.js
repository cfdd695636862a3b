import { useDispatch } from 'react-redux';
import { endSession, setTokenRotating, startSession } from '../store/sessionSlice';

/**
 * Returns a function that runs the mutation `endpoint` and replaces the session with the response's `token`.
 * A response without a token ends the session.
 */
export function useSessionMutation(endpoint) {
  const dispatch = useDispatch();
  return async function runMutation(input) {
    // The socket can report the old token as ended before the response arrives.
    dispatch(setTokenRotating(true));
    try {
      const { token } = await dispatch(endpoint.initiate(input, { track: false })).unwrap();
      dispatch(token ? startSession({ token }) : endSession());
    } finally {
      dispatch(setTokenRotating(false));
    }
  };
}
