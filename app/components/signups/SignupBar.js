import { formatPrice, isZeroAmount } from '@bunkside/rules/money.js';
import { getSignupState } from '@bunkside/rules/signupState.js';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSeatAction } from '../../hooks/useSeatAction';
import AppText from '../AppText';
import Button from '../Button';
import Row from '../Row';
import EmailOffer from './EmailOffer';
import SeatStatus from './SeatStatus';

const SIGN_UP_BUTTON = { label: 'Sign up', endpointName: 'takeSeat' };
const CANCEL_BUTTON = { label: 'Cancel', endpointName: 'cancelSeat', variant: 'danger' };

// Sign up stays enabled on a full activity, because a seat may have come free since the count was loaded.
const BUTTONS_BY_STATE = {
  open: SIGN_UP_BUTTON,
  full: { ...SIGN_UP_BUTTON, variant: 'secondary' },
  fullStarted: { ...SIGN_UP_BUTTON, variant: 'secondary' },
  closed: { ...SIGN_UP_BUTTON, isUnavailable: true },
  waiting: { label: 'Leave the list', endpointName: 'leaveWaitlist', variant: 'danger' },
  going: CANCEL_BUTTON,
  goingStarted: { ...CANCEL_BUTTON, isUnavailable: true },
};

/** The content of a guest's StickyBar on the activity detail. */
export default function SignupBar({ activity, now }) {
  const isOffline = useIsOffline();
  const [runSeatAction, isRunning] = useSeatAction(activity.id);
  const state = getSignupState(activity, now);
  if (state === 'cancelled' || state === 'ended') return <SeatStatus state={state} />;

  const { label, variant, endpointName, isUnavailable } = BUTTONS_BY_STATE[state];
  const isBlocked = isOffline || isRunning;

  return (
    <>
      <SeatStatus state={state} waitlistPosition={activity.waitlistPosition} isOffline={isOffline}>
        {state === 'full' && (
          <Button
            compact
            label="Join waiting list"
            disabled={isBlocked}
            onPress={() => runSeatAction('joinWaitlist')}
          />
        )}
        {(state === 'going' || state === 'waiting') && <EmailOffer disabled={isOffline} />}
      </SeatStatus>
      <Row gap="lg">
        <View style={styles.price}>
          <AppText variant="price" color="primary">
            {formatPrice(activity.price, activity.currency)}
          </AppText>
          {!isZeroAmount(activity.price) && (
            <AppText variant="tiny" color="muted">
              Pay in person
            </AppText>
          )}
        </View>
        <Button
          label={label}
          variant={variant}
          busy={isRunning}
          disabled={isUnavailable || isBlocked}
          onPress={() => runSeatAction(endpointName)}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  price: { minWidth: '34%', maxWidth: '55%' },
  button: { flex: 1 },
});
