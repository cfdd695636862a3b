import { useEffect, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from '../../services/keyboard';
import InvalidFieldScroller from '../form/InvalidFieldScroller';

// Space kept above the focused input, for its label.
const LABEL_CLEARANCE = 40;

/** The scrolling body of a sheet. The keyboard shrinks it, which can leave the focused input out of view. */
export default function SheetScrollView({ children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
        scrollView.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollViewProps}>
      <InvalidFieldScroller scrollViewRef={scrollViewRef}>{children}</InvalidFieldScroller>
    </ScrollView>
  );
}
