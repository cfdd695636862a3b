import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { activityApi } from '../../services/api/activityApi';
import EmptyState from '../EmptyState';
import Skeleton from '../Skeleton';
import ActivityRow from './ActivityRow';
import BoardList from './BoardList';

const EMPTY_STATES = {
  draft: {
    icon: 'pencil-outline',
    title: 'No drafts',
    message: 'Save an activity as a draft to finish it later.',
  },
  past: { icon: 'history', title: 'No past activities', message: 'Activities move here when they end.' },
  cancelled: {
    icon: 'calendar-remove',
    title: 'Nothing cancelled',
    message: 'Cancelled activities stay here, with their sign-ups.',
  },
};

/** The staff's paged list of draft, past or cancelled activities. */
export default function StatusList({ status, now }) {
  const query = activityApi.useGetActivitiesByStatusInfiniteQuery(status);

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage();
  }

  return (
    <BoardList
      query={query}
      data={query.currentData?.pages.flat()}
      renderItem={({ item }) => <ActivityRow activity={item} now={now} />}
      onEndReached={loadNextPage}
      emptyState={<EmptyState tone="muted" {...EMPTY_STATES[status]} />}
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton count={1} style={styles.footer} /> : null}
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: SPACING.md } });
