import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import ActivityBadges from './ActivityBadges';

const MAX_LARGE_TITLE_LENGTH = 40;

export default function ActivitySummary({ activity, now }) {
  const { title, status } = activity;
  return (
    <View style={styles.summary}>
      <ActivityBadges activity={activity} now={now} />
      <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'detailTitle'}>
        {title}
      </AppText>
      {status === 'draft' && (
        <AppText variant="small" color="muted">
          Guests can’t see this until you publish it.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm } });
