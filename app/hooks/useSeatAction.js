import { useDispatch } from 'react-redux';
import { seatApi } from '../services/api/seatApi';
import { useAction } from './useAction';

// Cancel replaces Sign up at the same position, so the second tap of a double tap would undo the first.
const DOUBLE_TAP_WINDOW_MS = 500;

/** Returns `[runSeatAction, isRunning]`. `runSeatAction` takes the name of a seatApi endpoint. */
export function useSeatAction(activityId) {
  const dispatch = useDispatch();
  return useAction((endpointName) =>
    Promise.all([
      dispatch(seatApi.endpoints[endpointName].initiate(activityId)).unwrap(),
      new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_WINDOW_MS)),
    ]),
  );
}
