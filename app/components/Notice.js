import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

/** An inline callout. `children` go under the message, for example a compact button. */
export default function Notice({
  tone = 'info',
  icon = 'information-outline',
  title,
  message,
  children,
  style,
}) {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <AppText variant="small" weight="bold" color={tone}>
            {title}
          </AppText>
        )}
        {Boolean(message) && <AppText variant="small">{message}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.md },
  texts: { flex: 1, gap: SPACING.xs },
});
