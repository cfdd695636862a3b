import { formatPrice } from '@bunkside/rules/money.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Cover from '../art/Cover';
import Card from '../Card';
import Icon from '../Icon';
import ActivityBadges from './ActivityBadges';
import { formatActivityStart, formatSignupCount } from './activityLabels';

/** A compact card that opens the activity's detail. */
export default function ActivityRow({ activity, now }) {
  const navigation = useNavigation();
  const { id, title, photos, price, currency } = activity;
  return (
    <Card
      padded={false}
      style={styles.card}
      onPress={() => navigation.navigate('ActivityDetail', { activityId: id })}
    >
      <Cover url={photos[0]} title={title} style={styles.cover} />
      <View style={styles.texts}>
        <AppText weight="bold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color="muted">
          {formatActivityStart(activity, now)}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="small" weight="bold" color="primary">
            {formatPrice(price, currency)}
          </AppText>
          <AppText variant="small" color="muted">
            {formatSignupCount(activity)}
          </AppText>
        </View>
        <ActivityBadges activity={activity} now={now} style={styles.badges} />
      </View>
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  cover: { alignSelf: 'flex-start', width: 72, height: 72, borderRadius: RADIUS.md },
  texts: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  badges: { marginTop: SPACING.xs },
});
