import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import EmptyState from '../EmptyState';
import SearchInput from '../form/SearchInput';
import ListRow from '../ListRow';
import Sheet from './Sheet';

const NO_MATCHES = (
  <EmptyState icon="magnify" tone="muted" title="No matches" message="Try another spelling." />
);

/** A searchable list of `{ value, label, description?, icon? }`. The caller filters `options` by `query`. */
export default function SelectSheet({
  options,
  selectedValue,
  query,
  onQueryChange,
  searchLabel = 'Search',
  emptyState = NO_MATCHES,
  onSelect,
  ...sheetProps
}) {
  return (
    <Sheet scrollable={false} {...sheetProps}>
      <View style={styles.search}>
        <SearchInput label={searchLabel} value={query} onChangeText={onQueryChange} />
      </View>
      <FlatList
        data={options}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <ListRow
            icon={item.icon}
            title={item.label}
            subtitle={item.description}
            actionIcon={item.value === selectedValue ? 'check' : null}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { padding: SPACING.lg, paddingBottom: SPACING.sm } });
