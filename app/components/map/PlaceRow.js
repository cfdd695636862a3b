import { describeDistance } from '@bunkside/rules/distance.js';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { PIN_STYLES } from '../../constants/map';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import IconDisc from '../IconDisc';
import Row from '../Row';

export default function PlaceRow({ pin, onPress }) {
  const { label, icon, tone } = PIN_STYLES[pin.category];
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconDisc icon={icon} tone={tone} size={44} />
      <View style={styles.texts}>
        <Row wrap gap="xs" style={styles.titleRow}>
          <AppText weight="bold" style={styles.name}>
            {pin.name}
          </AppText>
          {pin.staffPick && <Badge label="Staff pick" icon="star" />}
        </Row>
        <AppText variant="caption" weight="medium" color="muted">
          {`${label} · ${describeDistance(pin.distance)}`}
        </AppText>
        {Boolean(pin.note) && (
          <AppText variant="small" numberOfLines={2}>
            {pin.note}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  titleRow: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
});
