import { RADIUS, SHADOWS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';

/** A frosted line of text over a map. Touches pass through it. */
export default function MapHint({ icon, message }) {
  const styles = useStyles();
  return (
    <Row style={styles.hint}>
      <Icon name={icon} size={18} />
      <AppText variant="caption" weight="medium" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    alignSelf: 'center',
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.frosted,
    boxShadow: SHADOWS.card,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
