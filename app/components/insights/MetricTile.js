import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Card from '../Card';
import IconDisc from '../IconDisc';
import Row from '../Row';

export default function MetricTile({ metric, total, selected, onPress }) {
  const { colors } = useTheme();
  const { label, icon, tone, isReportedByGuests } = metric;
  return (
    <Card
      padded={false}
      aria-label={`${label}: ${total}${isReportedByGuests ? ', reported by guests' : ''}`}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={[styles.tile, { borderColor: selected ? colors[tone] : colors.card }]}
      onPress={onPress}
    >
      <Row>
        <AppText variant="tabTitle" style={styles.total}>
          {total}
        </AppText>
        <IconDisc icon={icon} tone={tone} size={32} />
      </Row>
      <AppText variant="caption" weight="medium">
        {label}
      </AppText>
      {isReportedByGuests && (
        <AppText variant="tiny" weight="regular" color="muted">
          Reported by guests
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
  },
  total: { flex: 1 },
});
