import { getTimePart } from '@bunkside/rules/time.js';
import { useState } from 'react';
import { isDeviceInOtherZone } from '../components/activities/activityLabels';
import BoardFilters from '../components/activities/BoardFilters';
import StatusList from '../components/activities/StatusList';
import UpcomingList from '../components/activities/UpcomingList';
import Screen from '../components/Screen';
import RefundsDueBanner from '../components/signups/RefundsDueBanner';
import { useHostel } from '../hooks/useHostel';
import { useHostelNow } from '../hooks/useHostelNow';
import { useSession } from '../hooks/useSession';
import { activityApi } from '../services/api/activityApi';

function formatSubtitle(hostel, now) {
  return isDeviceInOtherZone(now) ? `It’s ${getTimePart(now)} hostel time` : `What’s on at ${hostel.name}`;
}

export default function ActivitiesScreen({ navigation }) {
  const { isStaff } = useSession();
  const { data: hostel } = useHostel();
  const now = useHostelNow();
  const boardQuery = activityApi.useGetActivitiesQuery();
  const [filter, setFilter] = useState('upcoming');
  const openEditor = () => navigation.navigate('ActivityEditor');

  return (
    <Screen
      isTab
      scrollable={false}
      title="Activities"
      subtitle={hostel && formatSubtitle(hostel, now)}
      actions={[isStaff && { icon: 'plus', label: 'New activity', onPress: openEditor }]}
      updatedAt={boardQuery.fulfilledTimeStamp}
    >
      {isStaff && <RefundsDueBanner />}
      <BoardFilters value={filter} isStaff={isStaff} onChange={setFilter} />
      {filter === 'upcoming' || filter === 'mine' ? (
        <UpcomingList
          key={filter}
          query={boardQuery}
          now={now}
          isMineOnly={filter === 'mine'}
          onCreate={isStaff ? openEditor : undefined}
          onShowAll={() => setFilter('upcoming')}
        />
      ) : (
        <StatusList key={filter} status={filter} now={now} />
      )}
    </Screen>
  );
}
