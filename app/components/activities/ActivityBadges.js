import { getCurrentStatus, hasStarted, isFull } from '@bunkside/rules/activityStates.js';
import { getSignupState } from '@bunkside/rules/signupState.js';
import Badge from '../Badge';
import Row from '../Row';

const BADGES = {
  draft: { label: 'Draft', icon: 'pencil-outline', tone: 'muted' },
  cancelled: { label: 'Cancelled', icon: 'cancel', tone: 'danger' },
  past: { label: 'Ended', icon: 'history', tone: 'muted' },
  going: { label: "You're going", icon: 'check-circle', tone: 'primary' },
  waiting: { label: 'On the waiting list', icon: 'timer-sand', tone: 'info' },
  happeningNow: { label: 'Happening now', icon: 'access-point', tone: 'purple' },
  lastMinute: { label: 'Last minute', icon: 'lightning-bolt', tone: 'warning' },
  full: { label: 'Full', icon: 'account-multiple-check', tone: 'danger' },
};

function listBadges(activity, now) {
  const status = getCurrentStatus(activity, now);
  if (status !== 'published') return [BADGES[status]];
  return [
    activity.signedUp && BADGES.going,
    getSignupState(activity, now) === 'waiting' && BADGES.waiting,
    hasStarted(activity, now) && BADGES.happeningNow,
    activity.lastMinute && BADGES.lastMinute,
    isFull(activity) && BADGES.full,
  ].filter(Boolean);
}

export default function ActivityBadges({ activity, now, style }) {
  const badges = listBadges(activity, now);
  if (badges.length === 0) return null;
  return (
    <Row wrap gap="xs" style={style}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
