import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell container. Recycling shuffles the cells' DOM order, so CSS `reading-order` gives the Tab key
 * and screen readers the order of `index`. It needs `reading-flow` on the parent, which has no style prop.
 */
export default function ListCell({ ref, index, style, onLayout, ...viewProps }) {
  // react-native-web calls the `onLayout` of an earlier render, whose index throws once the list has shrunk.
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);
  useLayoutEffect(() => {
    ref.current.parentElement.style.setProperty('reading-flow', 'source-order');
  }, [ref]);
  // react-native-web would append "px" to a number.
  return (
    <View
      ref={ref}
      style={[style, { readingOrder: String(index) }]}
      onLayout={(event) => onLayoutRef.current(event)}
      {...viewProps}
    />
  );
}
