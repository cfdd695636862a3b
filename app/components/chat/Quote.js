import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** The quoted message of a reply. Becomes a button when `onPress` is set. */
export default function Quote({ quote, onPress, style }) {
  const styles = useStyles();
  if (quote.body === null) {
    return (
      <View style={[styles.quote, styles.removed, style]}>
        <AppText variant="caption" color="muted">
          Message unavailable
        </AppText>
      </View>
    );
  }

  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.quote, style]}>
      <AppText variant="caption" weight="bold" color="primary" numberOfLines={1}>
        {quote.authorName}
      </AppText>
      <AppText variant="caption" numberOfLines={2}>
        {quote.body}
      </AppText>
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    borderLeftWidth: 4,
    borderLeftColor: colors.fieldBorder,
    backgroundColor: colors.primaryTint,
  },
  removed: { backgroundColor: colors.mutedTint },
}));
