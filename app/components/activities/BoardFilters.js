import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const GUEST_FILTERS = [
  { filter: 'upcoming', label: 'Upcoming', icon: 'calendar-star' },
  { filter: 'mine', label: 'My activities', icon: 'check-circle-outline' },
];
const STAFF_FILTERS = [
  { filter: 'upcoming', label: 'Upcoming' },
  { filter: 'draft', label: 'Drafts' },
  { filter: 'past', label: 'Past' },
  { filter: 'cancelled', label: 'Cancelled' },
];

export default function BoardFilters({ value, isStaff, onChange }) {
  return (
    <ChipRow style={styles.row}>
      {(isStaff ? STAFF_FILTERS : GUEST_FILTERS).map(({ filter, label, icon }) => (
        <Chip
          key={filter}
          label={label}
          icon={icon}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginTop: SPACING.sm, marginBottom: SPACING.xs } });
