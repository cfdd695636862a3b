import { buildBoardItems, isOwnActivity } from '@bunkside/rules/activityBoard.js';
import { useCallback, useMemo } from 'react';
import EmptyState from '../EmptyState';
import Skeleton from '../Skeleton';
import ActivityCard from './ActivityCard';
import BoardList from './BoardList';
import DayHeading from './DayHeading';

function getItemType(item) {
  return item.type;
}

/** The board, grouped by day. `onCreate` is set only for staff. */
export default function UpcomingList({ query, now, isMineOnly, onCreate, onShowAll }) {
  const { currentData } = query;
  const items = useMemo(() => {
    const activities = currentData ?? [];
    return buildBoardItems(isMineOnly ? activities.filter(isOwnActivity) : activities, now);
  }, [currentData, isMineOnly, now]);

  const renderItem = useCallback(
    ({ item }) =>
      item.type === 'day' ? (
        <DayHeading date={item.date} now={now} />
      ) : (
        <ActivityCard activity={item.activity} now={now} />
      ),
    [now],
  );

  return (
    <BoardList
      query={query}
      skeleton={<Skeleton count={2} withPhoto />}
      data={items}
      getItemType={getItemType}
      renderItem={renderItem}
      emptyState={
        isMineOnly ? <NoOwnActivities onShowAll={onShowAll} /> : <NoActivities onCreate={onCreate} />
      }
    />
  );
}

function NoActivities({ onCreate }) {
  return (
    <EmptyState
      icon="calendar-star"
      title="No activities yet"
      message={
        onCreate ? 'A title and a time are all it takes.' : 'New plans appear here as soon as staff add them.'
      }
      action={onCreate && { label: 'Create', icon: 'plus', onPress: onCreate }}
    />
  );
}

function NoOwnActivities({ onShowAll }) {
  return (
    <EmptyState
      icon="calendar-heart"
      title="No plans yet"
      message="Activities you sign up for appear here."
      action={{ label: 'See what’s on', variant: 'secondary', onPress: onShowAll }}
    />
  );
}
