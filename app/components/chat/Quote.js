import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';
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
      <Row gap="xs">
        <Icon name="format-quote-open" size={16} />
        <AppText variant="caption" weight="bold" color="primary" numberOfLines={1} style={styles.name}>
          {quote.authorName}
        </AppText>
      </Row>
      <AppText variant="caption" numberOfLines={2}>
        {quote.body}
      </AppText>
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    backgroundColor: colors.primaryTint,
  },
  name: { flexShrink: 1 },
  removed: { backgroundColor: colors.mutedTint },
}));
