import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';

const OFFLINE_STATUS = { icon: 'wifi-off', tone: 'warning', title: 'Sign-up needs a connection' };

function getStatus(state, waitlistPosition) {
  const going = { icon: 'check-circle', tone: 'primary', title: 'Your seat is saved' };
  const full = { icon: 'account-group', tone: 'warning', title: 'No seats left' };
  const statuses = {
    going: { ...going, hint: 'Cancel up to the start' },
    goingStarted: { ...going, hint: 'It has started, so it’s too late to cancel' },
    full,
    fullStarted: full,
    waiting: {
      icon: 'timer-sand',
      tone: 'info',
      title: `Number ${waitlistPosition} in line`,
      hint: 'We’ll tell you if you get in',
    },
    closed: { icon: 'lock-outline', tone: 'muted', title: 'Sign-up is closed', hint: 'Ask at reception' },
    cancelled: {
      icon: 'cancel',
      tone: 'danger',
      title: 'No longer taking place',
      hint: 'If you paid, ask reception for your refund',
    },
    ended: { icon: 'history', tone: 'muted', title: 'Already over' },
  };
  return statuses[state];
}

/** Explains a getSignupState `state`, with `children` at its right. An open activity needs no explanation. */
export default function SeatStatus({ state, waitlistPosition, isOffline, children }) {
  if (state === 'open' && !isOffline) return null;

  const { icon, tone, title, hint } = getStatus(state, waitlistPosition) ?? OFFLINE_STATUS;
  const isBlockedByNetwork = isOffline && ['going', 'waiting', 'full'].includes(state);
  const visibleHint = isBlockedByNetwork ? 'Changes need a connection' : hint;
  return (
    <Row style={styles.status}>
      <Icon name={icon} color={tone} size={22} />
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="small" weight="bold" color={tone}>
          {title}
        </AppText>
        {Boolean(visibleHint) && (
          <AppText variant="tiny" color="muted">
            {visibleHint}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { flexWrap: 'wrap', marginBottom: SPACING.xs },
  texts: { flex: 1, minWidth: 90 },
});
