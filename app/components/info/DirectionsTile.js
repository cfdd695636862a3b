import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** A Directions button narrow enough to sit beside an address. */
export default function DirectionsTile({ onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label="Directions" onPress={onPress} style={styles.tile}>
      <Icon name="directions" size={22} />
      <AppText variant="tiny" weight="bold" color="primary" maxFontSizeMultiplier={1.4}>
        Directions
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.primaryTint,
  },
}));
