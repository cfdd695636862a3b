import { describeDistanceFromHostel } from '@bunkside/rules/distance.js';
import { formatDayAndTime } from '@bunkside/rules/time.js';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { PIN_STYLES } from '../../constants/map';
import { useHostelNow } from '../../hooks/useHostelNow';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import Row from '../Row';

export default function PinDetails({ pin }) {
  const now = useHostelNow();
  const { label, icon, tone } = PIN_STYLES[pin.category];
  return (
    <View style={styles.details}>
      <Row wrap>
        <Badge label={label} icon={icon} tone={tone} />
        {pin.staffPick && <Badge label="Staff pick" icon="star" />}
      </Row>
      {Boolean(pin.note) && <AppText variant="small">{pin.note}</AppText>}
      {Boolean(pin.startAt) && <DetailLine icon="clock-outline" text={formatDayAndTime(pin.startAt, now)} />}
      {Boolean(pin.address) && <DetailLine icon="map-marker-outline" text={pin.address} />}
      {pin.category !== 'hostel' && (
        <DetailLine icon="walk" text={describeDistanceFromHostel(pin.distance)} />
      )}
    </View>
  );
}

function DetailLine({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} size={18} />
      <AppText variant="caption" color="muted" style={styles.lineText}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.sm }, lineText: { flex: 1 } });
