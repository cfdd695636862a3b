import { getDatePart } from '@bunkside/rules/time.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHostelNow } from '../../hooks/useHostelNow';
import { useRetainedIds } from '../../hooks/useRetainedIds';
import { deskApi } from '../../services/api/deskApi';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import EmptyState from '../EmptyState';
import GuestStaySheet from '../Modal/GuestStaySheet';
import QueryState from '../QueryState';
import ResultList from '../ResultList';
import Skeleton from '../Skeleton';
import BarCard from './BarCard';
import DeskGuestCard from './DeskGuestCard';
import { groupDeskItems } from './deskItems';
import WaitingGuestCard from './WaitingGuestCard';

const FILTER_LABELS = { current: 'In now', leaving: 'Leaving today', barred: 'Barred' };
const EMPTY_STATES = {
  current: {
    icon: 'bunk-bed-outline',
    title: 'No guests yet',
    message: 'They appear here when they scan your QR code or enter the password.',
  },
  leaving: {
    icon: 'bag-suitcase-outline',
    title: 'Nobody leaves today',
    message: 'Guests appear here on their departure date.',
  },
  barred: {
    icon: 'shield-check-outline',
    title: 'Nobody is barred',
    message: 'If you remove a guest, you can undo the bar here.',
  },
  search: { icon: 'magnify', tone: 'muted', title: 'No matches', message: 'Try another name or email.' },
};

/** Waiting guests stay at the top, whichever filter is chosen. Once admitted, they stay until a chip is pressed. */
export default function DeskList({ guests, searchText }) {
  const now = useHostelNow();
  const bottomInset = useBottomInset();
  const barsQuery = deskApi.useGetBarsQuery();
  const [filter, setFilter] = useState('current');
  const [selectedGuestId, setSelectedGuestId] = useState(null);
  const [waitingGuestIds, resetWaitingGuestIds] = useRetainedIds(
    guests.filter(({ status }) => status === 'waiting').map(({ id }) => id),
  );

  const groups = groupDeskItems({
    guests,
    waitingGuestIds,
    bars: barsQuery.data ?? [],
    today: getDatePart(now),
    searchText,
  });
  const selectedGuest = guests.find(({ id }) => id === selectedGuestId);
  const emptyState = <EmptyState {...EMPTY_STATES[searchText ? 'search' : filter]} />;

  function selectFilter(name) {
    setFilter(name);
    resetWaitingGuestIds();
  }

  function renderItem({ item: { type, record } }) {
    return (
      <View style={styles.item}>
        {type === 'waiting' && <WaitingGuestCard key={record.id} guest={record} now={now} />}
        {type === 'guest' && (
          <DeskGuestCard guest={record} now={now} onPress={() => setSelectedGuestId(record.id)} />
        )}
        {type === 'bar' && <BarCard bar={record} now={now} />}
      </View>
    );
  }

  return (
    <>
      <ChipRow style={styles.filters}>
        {Object.entries(FILTER_LABELS).map(([name, label]) => (
          <Chip
            key={name}
            label={name === 'barred' && !barsQuery.data ? label : `${label} ${groups[name].length}`}
            selected={name === filter}
            onPress={() => selectFilter(name)}
          />
        ))}
      </ChipRow>
      <ResultList
        data={[...groups.waiting, ...groups[filter]]}
        keyExtractor={(item) => `${item.type}:${item.record.id}`}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListEmptyComponent={
          filter === 'barred' ? (
            <QueryState query={barsQuery} skeleton={<Skeleton style={styles.item} />}>
              {() => emptyState}
            </QueryState>
          ) : (
            emptyState
          )
        }
        contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
      />
      {selectedGuest && (
        <GuestStaySheet guest={selectedGuest} now={now} onClose={() => setSelectedGuestId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { marginTop: SPACING.md, marginBottom: SPACING.xs },
  item: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
