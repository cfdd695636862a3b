import { isOverCapacity } from '@bunkside/rules/activityStates.js';
import { formatCount } from '@bunkside/rules/text.js';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import SearchInput from '../form/SearchInput';
import Notice from '../Notice';
import { countRecords } from './listItems';

function ActivityNotice({ activity }) {
  if (activity.status === 'cancelled') {
    return (
      <Notice tone="danger" icon="cancel" title="Cancelled" message="Any money taken is now under Refunds." />
    );
  }
  if (!isOverCapacity(activity)) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={`Over capacity: ${activity.signupCount} people for ${formatCount(activity.capacity, 'seat')}`}
    />
  );
}

export default function SignupListHeader({
  activity,
  filters,
  selectedFilter,
  query,
  onSelectFilter,
  onQueryChange,
}) {
  const visibleFilters = filters.filter(
    (filter) => !filter.isHiddenWhenEmpty || countRecords(filter) > 0 || filter === selectedFilter,
  );
  return (
    <View>
      <View style={styles.search}>
        <ActivityNotice activity={activity} />
        <SearchInput label="Search sign-ups" value={query} onChangeText={onQueryChange} />
      </View>
      <ChipRow>
        {visibleFilters.map((filter) => (
          <Chip
            key={filter.label}
            label={filter.label === 'All' ? filter.label : `${filter.label} ${countRecords(filter)}`}
            selected={filter === selectedFilter}
            onPress={() => onSelectFilter(filter.label)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  search: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
