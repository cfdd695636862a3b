import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

const SELECTED_LABEL_COLORS = { filter: 'onPrimary', choice: 'primary' };

/** A selected "filter" chip is solid; a selected "choice" chip is tinted, with a green border. */
export default function Chip({ label, icon, selected = false, variant = 'filter', ...touchableProps }) {
  const styles = useStyles();
  const labelColor = selected ? SELECTED_LABEL_COLORS[variant] : 'text';
  return (
    <Touchable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={styles.touchArea}
      {...touchableProps}
    >
      <Row gap="xs" style={[styles.chip, selected && styles[variant]]}>
        {icon && <Icon name={icon} size={18} color={labelColor} />}
        <AppText variant="small" weight="medium" color={labelColor} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.xl,
  },
  chip: {
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  filter: { borderColor: colors.primary, backgroundColor: colors.primary },
  choice: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
