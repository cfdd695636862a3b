import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function Badge({ label, icon, tone = 'primary', style }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="tiny" weight="semibold" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.lg },
  label: { flexShrink: 1 },
});
