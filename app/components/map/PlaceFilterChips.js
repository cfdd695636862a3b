import { filterPins } from '@bunkside/rules/pins.js';
import { View } from 'react-native';
import { PLACE_CATEGORY_STYLES } from '../../constants/map';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const FILTER_STYLES = {
  all: { pluralLabel: 'All' },
  staffPicks: { pluralLabel: 'Staff picks', icon: 'star', isHiddenWhenEmpty: true },
  ...PLACE_CATEGORY_STYLES,
};

export default function PlaceFilterChips({ pins, selectedFilter, onSelect, style }) {
  // The empty view keeps the margins of `style`.
  if (pins.length === 0) return <View style={style} />;
  return (
    <ChipRow style={style}>
      {Object.entries(FILTER_STYLES).map(([filter, { pluralLabel, icon, isHiddenWhenEmpty }]) => {
        const pinCount = filterPins(pins, filter).length;
        const isSelected = filter === selectedFilter;
        if (isHiddenWhenEmpty && pinCount === 0 && !isSelected) return null;
        return (
          <Chip
            key={filter}
            label={`${pluralLabel} ${pinCount}`}
            icon={icon}
            selected={isSelected}
            onPress={() => onSelect(isSelected ? 'all' : filter)}
          />
        );
      })}
    </ChipRow>
  );
}
