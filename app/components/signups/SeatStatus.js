import StatusRow from './StatusRow';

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

  const status = getStatus(state, waitlistPosition) ?? OFFLINE_STATUS;
  const isBlockedByNetwork = isOffline && ['going', 'waiting', 'full'].includes(state);
  return (
    <StatusRow {...status} hint={isBlockedByNetwork ? 'Changes need a connection' : status.hint}>
      {children}
    </StatusRow>
  );
}
