import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import IconDisc from '../IconDisc';

/** A decorative icon disc with `count` in its corner, matching the tab bar's badge. */
export default function CountedIcon({ icon, count }) {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <IconDisc icon={icon} />
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="tiny" weight="bold" color="card" centered allowFontScaling={false}>
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
}));
