import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { resetDivider, setReading } from '../store/chatSlice';

/** Marks messages read while the end of the list is on screen, and removes the divider on leaving the screen. */
export function useReadTracking({ isVisible, isAtEnd }) {
  const dispatch = useDispatch();

  useEffect(() => {
    if (!isVisible || !isAtEnd) return undefined;
    dispatch(setReading(true));
    return () => dispatch(setReading(false));
  }, [dispatch, isVisible, isAtEnd]);

  useEffect(() => {
    if (!isVisible) dispatch(resetDivider());
  }, [dispatch, isVisible]);
}
