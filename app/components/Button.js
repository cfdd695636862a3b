import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = { primary: 'onPrimary', secondary: 'primary', danger: 'danger', text: 'primary' };

/** `variant` is primary, secondary, danger or text. A `compact` button is 44 high instead of 56. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  compact = false,
  busy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...touchableProps}
    >
      {variant === 'primary' && (
        <Gradient colors={colors.buttonGradient} style={[StyleSheet.absoluteFill, styles.gradient]} />
      )}
      {busy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!busy && icon && <Icon name={icon} color={labelColor} />}
      <AppText
        variant={compact ? 'small' : 'body'}
        weight="semibold"
        color={labelColor}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  primary: { backgroundColor: colors.primary, boxShadow: SHADOWS.button },
  secondary: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.dangerTint },
  text: { minHeight: TOUCH_TARGET_SIZE },
  gradient: { borderRadius: RADIUS.lg },
  label: { flexShrink: 1 },
}));
