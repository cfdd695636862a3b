import { RADIUS, SHADOWS, TOUCH_TARGET_SIZE } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  tinted: 'primary',
  solid: 'onPrimary',
  header: 'onHeader',
  photo: 'onPhoto',
  frosted: 'text',
  danger: 'danger',
  plain: 'muted',
};

/** A 44 disc. `label` is its accessible name, and `variant` is a key of ICON_COLORS. */
export default function IconButton({ icon, label, variant = 'tinted', style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.disc, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  tinted: { backgroundColor: colors.primaryTint },
  solid: { backgroundColor: colors.primary },
  header: { backgroundColor: colors.headerDisc },
  photo: { backgroundColor: colors.photoOverlay },
  frosted: { backgroundColor: colors.frosted, boxShadow: SHADOWS.card },
  danger: { backgroundColor: colors.dangerTint },
}));
