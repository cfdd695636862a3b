import { getDatePart } from '@bunkside/rules/time.js';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import { describeDeparture } from './deskItems';

export default function DeskGuestCard({ guest, now, onPress }) {
  const today = getDatePart(now);
  const departureLabel = describeDeparture(guest.departureDate, today);
  const isDueToLeave = guest.departureDate !== null && guest.departureDate <= today;
  return (
    <Card style={styles.card} onPress={onPress}>
      <Avatar id={guest.id} name={guest.displayName} photoUrl={guest.photoUrl} />
      <View style={styles.texts}>
        <AppText weight="semibold">{guest.displayName}</AppText>
        <Row wrap gap="xs">
          {isDueToLeave ? (
            <Badge label={departureLabel} icon="bag-suitcase-outline" tone="warning" />
          ) : (
            <AppText variant="caption" color="muted">
              {departureLabel}
            </AppText>
          )}
          {Boolean(guest.mutedUntil) && <Badge label="Muted" icon="volume-off" tone="muted" />}
        </Row>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
