import { formatRelativeDay } from '@bunkside/rules/time.js';
import { useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADIUS, SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useChatScroll } from '../../hooks/useChatScroll';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useMessageActions } from '../../hooks/useMessageActions';
import { useReadTracking } from '../../hooks/useReadTracking';
import { KeyboardChatScrollView } from '../../services/keyboard';
import { showToast } from '../../services/toast';
import { loadOlderMessages } from '../../store/chat/history';
import { enqueueMessage } from '../../store/chatSlice';
import ListCell from '../ListCell';
import DayPill from './DayPill';
import HistoryStart from './HistoryStart';
import JumpToLatestButton from './JumpToLatestButton';
import MessageRow from './MessageRow';
import NoticeRow from './NoticeRow';
import UnreadDivider from './UnreadDivider';

const HIGHLIGHT_DURATION_MS = 1500;
const SCROLL_ANCHORING = { startRenderingFromBottom: true };
// FlashList opens at the top of its last row. With a spacer there, it opens at the end of a tall message too.
const SPACER_ROW = { type: 'spacer', key: 'spacer' };

export default function MessageList({ rows, now, onOpenSheet }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { toggleReaction } = useMessageActions();
  const [highlightedId, setHighlightedId] = useState(null);
  const data = useMemo(() => [...rows, SPACER_ROW], [rows]);
  const dividerIndex = rows.findLastIndex(({ type }) => type === 'divider');

  const isVisible = useIsScreenVisible();
  const { listProps, isAtEnd, scrollToRow, scrollToEnd } = useChatScroll({
    dividerKey: rows[dividerIndex]?.key,
    isVisible,
  });
  useReadTracking({ isVisible, isAtEnd });

  useEffect(
    () => dispatch(addListener({ actionCreator: enqueueMessage, effect: scrollToEnd })),
    [dispatch, scrollToEnd],
  );
  useEffect(() => {
    if (!highlightedId) return undefined;
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  const handlers = useMemo(
    () => ({
      toggleReaction,
      openMenu: (messageId) => onOpenSheet({ name: 'menu', messageId }),
      openProfile: (guestId) => onOpenSheet({ name: 'profile', guestId }),
      openActivity: (activityId) => navigation.navigate('ActivityDetail', { activityId }),
      revealMessage(messageId) {
        if (scrollToRow(({ message }) => message?.id === messageId)) setHighlightedId(messageId);
        else showToast('That message is further back. Scroll up to find it.');
      },
    }),
    [toggleReaction, onOpenSheet, navigation, scrollToRow],
  );

  function renderRow({ item: { type, message, isOwn, startsGroup, date } }) {
    if (type === 'spacer') return <View style={styles.spacer} />;
    if (type === 'divider') return <UnreadDivider />;
    if (type === 'day') return <DayPill label={formatRelativeDay(date, now)} />;
    if (type === 'notice') return <NoticeRow message={message} handlers={handlers} />;
    return (
      <MessageRow
        message={message}
        isOwn={isOwn}
        startsGroup={startsGroup}
        isHighlighted={message.id === highlightedId}
        handlers={handlers}
      />
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        testID="chat-list"
        data={data}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        initialScrollIndex={dividerIndex === -1 ? undefined : dividerIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={HistoryStart}
        onStartReached={() => dispatch(loadOlderMessages())}
        onStartReachedThreshold={2}
        renderScrollComponent={ChatScrollView}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
      {!isAtEnd && <JumpToLatestButton onPress={scrollToEnd} />}
    </View>
  );
}

/** Lifts its content with the keyboard, by the part of the keyboard that rises above the tab bar. */
function ChatScrollView(scrollViewProps) {
  return <KeyboardChatScrollView offset={useBottomInset()} {...scrollViewProps} />;
}

const styles = StyleSheet.create({
  // Rows scroll under the header's rounded corners.
  list: { flex: 1, marginTop: -RADIUS.panel },
  spacer: { height: SPACING.md },
});
