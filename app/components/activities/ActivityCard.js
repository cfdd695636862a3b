import { formatPrice } from '@bunkside/rules/money.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Cover from '../art/Cover';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import ActivityBadges from './ActivityBadges';
import { formatActivityTimes, formatSignupCount } from './activityLabels';

function ActivityCard({ activity, now }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { id, title, photos, meetingPoint, price, currency } = activity;
  const openDetail = () => navigation.navigate('ActivityDetail', { activityId: id });

  return (
    <Card padded={false} style={styles.card} onPress={openDetail}>
      <Cover url={photos[0]} title={title} style={styles.cover} />
      <View style={styles.body}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        <FactRow icon="clock-outline" text={formatActivityTimes(activity)} weight="semibold" />
        <FactRow icon="map-marker-outline" text={meetingPoint.label} color="muted" numberOfLines={1} />
        <Row wrap style={styles.footer}>
          <AppText variant="price" color="primary">
            {formatPrice(price, currency)}
          </AppText>
          <FactRow icon="account-multiple-outline" text={formatSignupCount(activity)} weight="semibold" />
        </Row>
      </View>
      <ActivityBadges activity={activity} now={now} style={styles.badges} />
    </Card>
  );
}

function FactRow({ icon, text, ...textProps }) {
  const styles = useStyles();
  return (
    <Row>
      <Icon name={icon} size={18} />
      <AppText variant="small" style={styles.factText} {...textProps}>
        {text}
      </AppText>
    </Row>
  );
}

// RTK Query keeps the identity of unchanged records, so a count change re-renders only its own card.
export default memo(ActivityCard);

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: SPACING.xs, borderRadius: RADIUS.xl },
  cover: { width: '100%', aspectRatio: 2.3, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  badges: { position: 'absolute', top: SPACING.md, left: SPACING.md, right: SPACING.md },
  body: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  factText: { flexShrink: 1 },
  footer: {
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
