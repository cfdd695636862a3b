import { rankBySharedTags } from '@bunkside/rules/interests.js';
import { formatCount } from '@bunkside/rules/text.js';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import SearchInput from '../components/form/SearchInput';
import GuestPreviewSheet from '../components/Modal/GuestPreviewSheet';
import GuestDirectory from '../components/profile/GuestDirectory';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import { SPACING } from '../constants/layout';
import { useMe } from '../hooks/useMe';
import { useSession } from '../hooks/useSession';
import { guestApi } from '../services/api/guestApi';

export default function WhosHereScreen() {
  const { id: ownId, isStaff } = useSession();
  const { data: me } = useMe();
  const query = guestApi.useGetGuestsQuery();
  const [searchText, setSearchText] = useState('');
  const [previewedGuestId, setPreviewedGuestId] = useState(null);

  const guests = useMemo(() => {
    const otherGuests = (query.data ?? []).filter(({ id, status }) => id !== ownId && status !== 'waiting');
    return me?.role === 'guest' ? rankBySharedTags(me, otherGuests) : otherGuests;
  }, [me, ownId, query.data]);
  const subtitleParts = [
    guests.length > 0 && formatCount(guests.length, isStaff ? 'guest' : 'other guest'),
    me?.hidden && 'You’re hidden',
  ];

  return (
    <Screen
      title="Who’s here"
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      scrollable={false}
      updatedAt={query.fulfilledTimeStamp}
      headerCard={
        <SearchInput
          label="Search guests"
          placeholder="Name, interest or place"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryState query={query} skeleton={<Skeleton style={styles.skeleton} />}>
        {() => <GuestDirectory guests={guests} searchText={searchText} onSelect={setPreviewedGuestId} />}
      </QueryState>
      <GuestPreviewSheet guestId={previewedGuestId} onClose={() => setPreviewedGuestId(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: SPACING.lg } });
