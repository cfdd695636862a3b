import { formatCountry } from '@bunkside/rules/countries.js';
import { includesTag, isSameTag, listInterestsByFrequency } from '@bunkside/rules/interests.js';
import { matchesSearch } from '@bunkside/rules/text.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import EmptyState from '../EmptyState';
import ResultList from '../ResultList';
import GuestCard from './GuestCard';
import ProfileNudge from './ProfileNudge';

const MAX_FILTER_COUNT = 12;
const NO_GUESTS = (
  <EmptyState
    icon="account-group-outline"
    title="Nobody else yet"
    message="Guests appear here as soon as they join."
  />
);
const NO_MATCHES = (
  <EmptyState
    icon="magnify"
    tone="muted"
    title="Nobody matches"
    message="Try another word, or ask in the chat."
  />
);

function listSearchedValues({ displayName, country, interests, destinations }) {
  return [displayName, country && formatCountry(country), ...interests, ...destinations];
}

/** Lists the `guests` that match `searchText`, under filter chips for their most frequent interests. */
export default function GuestDirectory({ guests, searchText, onSelect }) {
  const bottomInset = useBottomInset();
  const [selectedInterest, setSelectedInterest] = useState('');
  const interests = useMemo(() => listInterestsByFrequency(guests).slice(0, MAX_FILTER_COUNT), [guests]);
  // The selected chip disappears when the last guest with that interest leaves, and its filter goes with it.
  const activeInterest = interests.find((interest) => isSameTag(interest, selectedInterest));
  const matchingGuests = guests
    .filter((guest) => !activeInterest || includesTag(guest.interests, activeInterest))
    .filter((guest) => searchText === '' || matchesSearch(searchText, listSearchedValues(guest)));

  const header = (
    <View style={styles.header}>
      {interests.length > 0 && (
        <ChipRow style={styles.filters}>
          <Chip label="Everyone" selected={!activeInterest} onPress={() => setSelectedInterest('')} />
          {interests.map((interest) => (
            <Chip
              key={interest}
              label={interest}
              selected={interest === activeInterest}
              onPress={() => setSelectedInterest(interest)}
            />
          ))}
        </ChipRow>
      )}
      <ProfileNudge style={styles.item} />
    </View>
  );
  return (
    <ResultList
      data={matchingGuests}
      keyExtractor={(guest) => guest.id}
      contentContainerStyle={{ paddingBottom: bottomInset + SPACING.md }}
      ListHeaderComponent={header}
      ListEmptyComponent={guests.length === 0 ? NO_GUESTS : NO_MATCHES}
      renderItem={({ item }) => (
        <GuestCard guest={item} style={styles.item} onPress={() => onSelect(item.id)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md },
  filters: { marginBottom: SPACING.sm },
  item: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
