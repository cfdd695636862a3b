import { formatCountry } from '@bunkside/rules/countries.js';
import { describeSharedTags } from '@bunkside/rules/interests.js';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';

/** One row of Who's here. `guest.shared` comes from rankBySharedTags, and is absent for staff. */
export default function GuestCard({ guest, style, onPress }) {
  const hasSharedTags = guest.shared?.count > 0;
  const summary = hasSharedTags
    ? describeSharedTags(guest.shared)
    : [...guest.interests, ...guest.destinations].join(' · ');
  return (
    <Card style={style} onPress={onPress}>
      <Row gap="md">
        <Avatar id={guest.id} name={guest.displayName} photoUrl={guest.photoUrl} size={60} />
        <View style={styles.texts}>
          <AppText weight="bold" numberOfLines={2}>
            {guest.displayName}
          </AppText>
          {Boolean(guest.country) && (
            <AppText variant="caption" color="muted">
              {formatCountry(guest.country)}
            </AppText>
          )}
          {hasSharedTags && <Badge label="Shared interests" icon="star-four-points" style={styles.badge} />}
          {summary !== '' && (
            <AppText variant="caption" numberOfLines={3}>
              {summary}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginVertical: SPACING.xs },
});
