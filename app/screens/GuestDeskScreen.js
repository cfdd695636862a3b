import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DeskList from '../components/access/DeskList';
import SearchInput from '../components/form/SearchInput';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import { SPACING } from '../constants/layout';
import { useSession } from '../hooks/useSession';
import { guestApi } from '../services/api/guestApi';

export default function GuestDeskScreen({ navigation }) {
  const { isOwner } = useSession();
  const guestsQuery = guestApi.useGetGuestsQuery();
  const [searchText, setSearchText] = useState('');
  const accessAction = {
    icon: 'qrcode',
    label: 'Guest access',
    onPress: () => navigation.navigate('GuestAccess'),
  };

  return (
    <Screen
      title="Guests"
      scrollable={false}
      actions={[isOwner && accessAction]}
      updatedAt={guestsQuery.fulfilledTimeStamp}
      headerCard={<SearchInput label="Search guests" value={searchText} onChangeText={setSearchText} />}
    >
      <QueryState query={guestsQuery} skeleton={<Skeleton style={styles.skeleton} />}>
        {(guests) => <DeskList guests={guests} searchText={searchText} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: SPACING.lg } });
