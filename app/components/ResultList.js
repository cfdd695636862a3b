import { FlashList } from '@shopify/flash-list';
import { Platform } from 'react-native';
import ListCell from './ListCell';

// FlashList's default keeps the first visible row in position, which hides a row inserted above it.
const SCROLL_ANCHORING = { disabled: true };
// In browsers, "on-drag" also blurs the search input when a shorter result scrolls the list.
const KEYBOARD_DISMISS_MODE = Platform.select({ web: 'none', default: 'on-drag' });

/** A FlashList whose rows change with a search, a filter or a live update. Dragging it closes the keyboard. */
export default function ResultList(listProps) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      {...listProps}
    />
  );
}
