import { getTimePart } from '@bunkside/rules/time.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useLongPress } from '../../hooks/useLongPress';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import IconDisc from '../IconDisc';
import Row from '../Row';

const APPEARANCES_BY_KIND = {
  activity_added: { title: 'Last minute', icon: 'lightning-bolt', tone: 'warning' },
  activity_moved: { title: 'Change of plan', icon: 'calendar-clock', tone: 'info' },
  activity_cancelled: { title: 'Cancelled', icon: 'calendar-remove', tone: 'danger' },
  seat_granted: { title: 'You’re in', icon: 'ticket-confirmation', tone: 'primary' },
};

/** A system message about an activity. It opens the activity, unless that was deleted. */
function NoticeRow({ message, handlers }) {
  const { colors } = useTheme();
  const { kind, activityId, forYou } = message.notice;
  const { title, icon, tone } = APPEARANCES_BY_KIND[kind];
  const openMenu = () => handlers.openMenu(message.id);
  const longPressProps = useLongPress(openMenu);
  return (
    <Card
      padded={false}
      onPress={activityId ? () => handlers.openActivity(activityId) : openMenu}
      {...longPressProps}
      style={[styles.card, { borderColor: forYou ? colors[tone] : colors.transparent }]}
    >
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Row wrap style={styles.heading}>
          <AppText variant="small" weight="bold" color={tone}>
            {title}
          </AppText>
          <AppText variant="tiny" color="muted">
            {getTimePart(message.sentAt)}
          </AppText>
          {forYou && <Badge label="For you" tone={tone} />}
        </Row>
        <AppText variant="small">{message.body}</AppText>
      </View>
      {Boolean(activityId) && <Icon name="chevron-right" color="muted" />}
    </Card>
  );
}

export default memo(NoticeRow);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
    padding: SPACING.md,
    borderWidth: 1,
  },
  texts: { flex: 1, gap: 2 },
  heading: { rowGap: 2 },
});
