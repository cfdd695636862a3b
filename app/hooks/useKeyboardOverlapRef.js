import { useEffect, useRef } from 'react';
import { KeyboardEvents } from '../services/keyboard';
import { useBottomInset } from './useBottomInset';

/** Returns a ref to the height that the fully open keyboard covers above the tab bar, and otherwise 0. */
export function useKeyboardOverlapRef() {
  const bottomInset = useBottomInset();
  const overlapRef = useRef(0);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardDidShow', ({ height }) => {
        overlapRef.current = Math.max(0, height - bottomInset);
      }),
      KeyboardEvents.addListener('keyboardWillHide', () => {
        overlapRef.current = 0;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [bottomInset]);

  return overlapRef;
}
