import { formatDate } from '@bunkside/rules/time.js';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** The departure `date` as a calendar page, or a plus sign when it is null. */
export default function DateTile({ date, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={date ? 'Change when you leave' : 'Add when you leave'}
      onPress={onPress}
      style={styles.tile}
    >
      <AppText variant="tiny" weight="bold" color="onPrimary" centered style={styles.month}>
        {date ? formatDate(date, 'LLL') : 'Add'}
      </AppText>
      <View style={styles.day}>
        {date ? (
          <AppText variant="tabTitle" color="primary">
            {formatDate(date, 'd')}
          </AppText>
        ) : (
          <Icon name="plus" size={28} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { minWidth: 62, overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.primaryTint },
  month: {
    paddingVertical: 3,
    paddingHorizontal: SPACING.sm,
    letterSpacing: 1,
    textTransform: 'uppercase',
    backgroundColor: colors.primary,
  },
  day: { minHeight: 44, alignItems: 'center', justifyContent: 'center' },
}));
