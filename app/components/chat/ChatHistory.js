import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { loadLatestMessages } from '../../store/chat/history';
import { selectChatRows, selectIsLoadingHistory } from '../../store/chat/selectors';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import ChatSkeleton from './ChatSkeleton';
import MessageList from './MessageList';

/** The message list, or its loading, error or empty state. */
export default function ChatHistory({ now, onOpenSheet }) {
  const dispatch = useDispatch();
  const rows = useSelector(selectChatRows);
  const isLoaded = useSelector((state) => state.chat.isLoaded);
  const error = useSelector((state) => state.chat.historyError);
  const isFetching = useSelector(selectIsLoadingHistory);
  const hasOlder = useSelector((state) => state.chat.hasOlder);
  const hasMessages = isLoaded && (rows.length > 0 || hasOlder);
  if (hasMessages) return <MessageList rows={rows} now={now} onOpenSheet={onOpenSheet} />;

  const refetch = () => dispatch(loadLatestMessages());
  return (
    <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
      <QueryState
        query={{ currentData: isLoaded ? rows : undefined, error, isFetching, refetch }}
        skeleton={<ChatSkeleton />}
      >
        {() => (
          <EmptyState
            icon="hand-wave-outline"
            title="No messages yet"
            message="Say hello to everyone staying here."
          />
        )}
      </QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
