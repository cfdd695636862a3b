import { useLayoutEffect } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell container. Recycling shuffles the cells' DOM order, so CSS `reading-order` gives the Tab key
 * and screen readers the order of `index`. It needs `reading-flow` on the parent, which has no style prop.
 */
export default function ListCell({ ref, index, style, ...viewProps }) {
  useLayoutEffect(() => {
    ref.current.parentElement.style.setProperty('reading-flow', 'source-order');
  }, [ref]);
  // react-native-web would append "px" to a number.
  return <View ref={ref} style={[style, { readingOrder: String(index) }]} {...viewProps} />;
}
