import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { joinApi } from '../../services/api/joinApi';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import Skeleton from '../Skeleton';
import SelectSheet from './SelectSheet';

function buildOption(hostel) {
  const { id, name, city, address } = hostel;
  const description = address.includes(city) ? address : `${address}, ${city}`;
  return { hostel, value: id, label: name, description, icon: 'bunk-bed-outline' };
}

export default function HostelSheet({ selectedId, onSelect, onClose }) {
  const [searchText, setSearchText] = useState('');
  const searchQuery = joinApi.useSearchHostelsQuery(useDebouncedValue(searchText.trim()));
  // `data` keeps the previous results on screen while the next ones load.
  const hostels = searchQuery.isError ? [] : (searchQuery.data ?? []);

  const emptyState = (
    <QueryState query={searchQuery} skeleton={<Skeleton style={styles.skeleton} />}>
      {() => (
        <EmptyState
          icon="home-search-outline"
          tone="muted"
          title="No hostel found"
          message="Try its city, or scan the QR code at reception with your camera."
        />
      )}
    </QueryState>
  );
  return (
    <SelectSheet
      visible
      title="Choose your hostel"
      searchLabel="Search by name or city"
      options={hostels.map(buildOption)}
      selectedValue={selectedId}
      query={searchText}
      onQueryChange={setSearchText}
      emptyState={emptyState}
      onSelect={(option) => onSelect(option.hostel)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { padding: SPACING.lg } });
