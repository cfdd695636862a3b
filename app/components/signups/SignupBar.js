import { formatMoney, formatPrice, isZeroAmount } from '@bunkside/rules/money.js';
import { getSignupState, hasOwnPayment } from '@bunkside/rules/signupState.js';
import { startsAfterStay } from '@bunkside/rules/stays.js';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMe } from '../../hooks/useMe';
import { useSeatAction } from '../../hooks/useSeatAction';
import { captureKeyboardFocus } from '../../services/browser/keyboardFocus';
import AppText from '../AppText';
import Button from '../Button';
import Row from '../Row';
import AfterStayWarning from './AfterStayWarning';
import { confirmSeatCancellation } from './confirmSeatCancellation';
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
const STATES_WITH_STAY_WARNING = ['open', 'full', 'waiting', 'going'];

/** Returns the caption under the price, or null when there is nothing to pay. */
function describePayment(activity) {
  const { price, amountPaid, currency } = activity;
  if (hasOwnPayment(activity) && amountPaid !== price) return `Paid ${formatMoney(amountPaid, currency)}`;
  if (isZeroAmount(price)) return null;
  return amountPaid ? 'Paid' : 'Pay in person';
}

/** The content of a guest's StickyBar on the activity detail. */
export default function SignupBar({ activity, now }) {
  const isOffline = useIsOffline();
  const { data: me } = useMe();
  const [runSeatAction, isRunning] = useSeatAction(activity.id);
  // A browser drops the focus of the button while it is disabled.
  const restoreFocusRef = useRef(null);
  useEffect(() => {
    if (!isRunning) restoreFocusRef.current?.();
  }, [isRunning]);

  const state = getSignupState(activity, now);
  if (state === 'cancelled' || state === 'ended') return <SeatStatus state={state} />;

  const { label, variant, endpointName, isUnavailable } = BUTTONS_BY_STATE[state];
  const isBlocked = isOffline || isRunning;
  const paymentCaption = describePayment(activity);
  const isAfterStay =
    Boolean(me) && STATES_WITH_STAY_WARNING.includes(state) && startsAfterStay(activity, me);
  // The warning replaces "Your seat is saved", which it would contradict.
  const isSeatAtRisk = isAfterStay && state === 'going';

  async function handlePress() {
    restoreFocusRef.current = captureKeyboardFocus();
    if (endpointName === 'cancelSeat' && !(await confirmSeatCancellation(activity))) return;
    await runSeatAction(endpointName);
  }

  return (
    <>
      {isAfterStay && (
        <AfterStayWarning activity={activity} departureDate={me.departureDate} disabled={isOffline} />
      )}
      {!isSeatAtRisk && (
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
      )}
      <Row gap="lg">
        <View style={styles.price}>
          <AppText variant="price" color="primary">
            {formatPrice(activity.price, activity.currency)}
          </AppText>
          {paymentCaption !== null && (
            <AppText variant="tiny" color={activity.amountPaid ? 'primary' : 'muted'}>
              {paymentCaption}
            </AppText>
          )}
        </View>
        <Button
          label={label}
          variant={variant}
          busy={isRunning}
          disabled={isUnavailable || isBlocked}
          onPress={handlePress}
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
