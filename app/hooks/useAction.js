import { useRef, useState } from 'react';
import { showErrorToast } from '../services/errorToast';
import { showToast } from '../services/toast';

/** Returns `[runAction, isRunning]`. A call during a run is ignored, and a failure shows a toast. */
export function useAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      // API errors are plain objects with a message for the user. An Error instance is a defect.
      if (error instanceof Error) {
        showToast('Something went wrong. Please try again.');
        throw error;
      }
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }
  return [runAction, isRunning];
}
