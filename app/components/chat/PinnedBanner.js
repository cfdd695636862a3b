import { View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

/** Previews the newest of `pins` in `lineCount` lines. */
export default function PinnedBanner({ pins, lineCount, onPress }) {
  const styles = useStyles();
  return (
    <Card padded={false} onPress={onPress} style={styles.banner}>
      <Icon name="pin" color="warning" />
      <View style={styles.texts}>
        <AppText variant="tiny" weight="bold" color="warning" maxFontSizeMultiplier={1.4}>
          {pins.length === 1 ? 'Pinned broadcast' : `Pinned broadcasts · ${pins.length}`}
        </AppText>
        <AppText variant="small" numberOfLines={lineCount} maxFontSizeMultiplier={1.4}>
          {pins[0].body}
        </AppText>
      </View>
      <Icon name="chevron-right" color="warning" />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.warningTint,
  },
  texts: { flex: 1 },
}));
