import { StyleSheet, Switch, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** A labelled switch that is not bound to a form. The whole row is the touch target. */
export default function Toggle({ label, hint, accessibleLabel = label, value, disabled, onChange }) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={accessibleLabel}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText weight="medium">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )}
      </View>
      <View aria-hidden inert style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.fieldBorder, true: colors.primary }}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
          ios_backgroundColor={colors.fieldBorder}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  indicator: { pointerEvents: 'none' },
});
