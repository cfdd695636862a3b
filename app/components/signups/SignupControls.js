import { formatMoney } from '@bunkside/rules/money.js';
import { hasPayment, isFullyPaid, isPartlyPaid } from '@bunkside/rules/signups.js';
import { View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createThemedStyles } from '../../hooks/useTheme';
import { signupApi } from '../../services/api/signupApi';
import { askChoice, confirmAction } from '../../services/confirm';
import Chip from '../Chip';
import Toggle from '../form/Toggle';
import Row from '../Row';
import { formatAmountOwed, getSignerName } from './signupTexts';

function confirmUnpaid(signup, currency) {
  return confirmAction({
    title: `Mark ${getSignerName(signup)} as not paid?`,
    message: `${formatMoney(signup.amountPaid, currency)} comes off the paid total.`,
    confirmLabel: 'Mark as not paid',
    destructive: true,
  });
}

function describePayment(signup, activity) {
  if (!signup.paid) return 'Not paid';
  const amountText = formatMoney(signup.amountPaid, activity.currency);
  const priceText = formatMoney(activity.price, activity.currency);
  return isPartlyPaid(signup, activity) ? `${amountText} of ${priceText}` : `Paid ${amountText}`;
}

/** Resolves with the changes to save, or with null on dismissal. */
function askAboutPartialPayment(signup, activity) {
  return askChoice({
    title: `${getSignerName(signup)} still owes ${formatAmountOwed(signup, activity)}`,
    message: `They’ve paid ${describePayment(signup, activity)}.`,
    choices: [
      { label: 'They paid the rest', value: { paid: true, amountPaid: activity.price }, variant: 'primary' },
      { label: 'Mark as not paid', value: { paid: false }, variant: 'danger' },
    ],
  });
}

/** The arrived tick and the paid toggle of one row. The toggle is on once nothing is owed. */
export default function SignupControls({ signup, activity }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [updateSignup] = signupApi.useUpdateSignupMutation();
  const { id, activityId, arrived, paid } = signup;
  const name = getSignerName(signup);
  const paymentLabel = describePayment(signup, activity);
  const hasPartialPayment = isPartlyPaid(signup, activity);

  const saveChanges = (changes) => updateSignup({ id, activityId, changes }).unwrap();
  const [toggleArrived] = useAction(() => saveChanges({ arrived: !arrived }));
  const [togglePaid] = useAction(async () => {
    if (hasPayment(signup) && !(await confirmUnpaid(signup, activity.currency))) return;
    await saveChanges({ paid: !paid });
  });
  const [resolvePartialPayment] = useAction(async () => {
    const changes = await askAboutPartialPayment(signup, activity);
    if (changes) await saveChanges(changes);
  });

  return (
    <Row wrap style={styles.controls}>
      <Chip
        variant="choice"
        label="Arrived"
        aria-label={`Arrived: ${name}`}
        icon={arrived ? 'check-circle' : 'checkbox-blank-circle-outline'}
        selected={arrived}
        disabled={isOffline}
        onPress={toggleArrived}
      />
      <View style={styles.payment}>
        <Toggle
          label={paymentLabel}
          accessibleLabel={hasPartialPayment ? `Paid: ${name}, ${paymentLabel}` : `Paid: ${name}`}
          value={isFullyPaid(signup, activity)}
          disabled={isOffline}
          onChange={hasPartialPayment ? resolvePartialPayment : togglePaid}
        />
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    // Fits a payment label of two lines.
    minHeight: 57,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  // A fixed flexBasis keeps a longer label from wrapping the row, which would move the toggle after a tap.
  payment: { flexGrow: 1, flexBasis: 128, alignItems: 'flex-end' },
}));
