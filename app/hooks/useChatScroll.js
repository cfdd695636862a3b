import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useKeyboardOverlapRef } from './useKeyboardOverlapRef';

const END_TOLERANCE = 24;
const TARGET_VIEW_POSITION = 0.2;

// FlashList's own scrollToEnd finishes on a timer, by which time the user may have scrolled up.
function scrollToContentEnd(list) {
  list?.getNativeScrollRef()?.scrollToEnd({ animated: false });
}

/**
 * Keeps a FlashList at its end as rows arrive, until the user scrolls up. When the list is at its end and
 * the screen becomes visible, or the row `dividerKey` appears, it scrolls to that row instead.
 */
export function useChatScroll({ dividerKey, isVisible }) {
  const listRef = useRef(null);
  const keyboardOverlapRef = useKeyboardOverlapRef();
  const previousScrollRef = useRef({});
  // Layout events read this ref before the state below has rendered.
  const isFollowingRef = useRef(true);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [isLaidOut, setIsLaidOut] = useState(false);

  const setFollowing = useCallback((isFollowing) => {
    isFollowingRef.current = isFollowing;
    setIsAtEnd(isFollowing);
  }, []);

  /** Scrolls to the first row that satisfies `isTarget`. Returns false when there is none. */
  const scrollToRow = useCallback(
    (isTarget) => {
      const list = listRef.current;
      const index = list.props.data.findIndex(isTarget);
      if (index === -1) return false;
      isFollowingRef.current = false;
      list.scrollToIndex({ index, viewPosition: TARGET_VIEW_POSITION, animated: false }).then(() => {
        setFollowing(list.computeVisibleIndices().endIndex === list.props.data.length - 1);
      });
      return true;
    },
    [setFollowing],
  );

  const scrollToEnd = useCallback(() => {
    setFollowing(true);
    listRef.current?.scrollToEnd({ animated: false });
  }, [setFollowing]);

  useLayoutEffect(() => {
    if (!isLaidOut || !isVisible || !isFollowingRef.current) return;
    if (dividerKey) scrollToRow(({ key }) => key === dividerKey);
    else scrollToContentEnd(listRef.current);
  }, [isLaidOut, isVisible, dividerKey, scrollToRow]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const offset = contentOffset.y;
    const endOffset = contentSize.height - layoutMeasurement.height + keyboardOverlapRef.current;
    // FlashList also lowers the offset when rows above are remeasured, but then `endOffset` changes too.
    const previousScroll = previousScrollRef.current;
    const isScrollingUp = offset < previousScroll.offset && endOffset === previousScroll.endOffset;
    previousScrollRef.current = { offset, endOffset };

    if (endOffset - offset <= END_TOLERANCE) setFollowing(true);
    else if (isScrollingUp) setFollowing(false);
  }

  function handleResize() {
    if (isLaidOut && isFollowingRef.current) scrollToContentEnd(listRef.current);
  }

  const listProps = {
    ref: listRef,
    scrollEventThrottle: 16,
    onScroll: handleScroll,
    onLayout: handleResize,
    onContentSizeChange: handleResize,
    onLoad: () => setIsLaidOut(true),
  };
  return { listProps, isAtEnd, scrollToRow, scrollToEnd };
}
