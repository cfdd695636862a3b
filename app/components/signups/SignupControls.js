import { formatMoney } from '@bunkside/rules/money.js';
import { hasPayment } from '@bunkside/rules/signups.js';
import { SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createThemedStyles } from '../../hooks/useTheme';
import { signupApi } from '../../services/api/signupApi';
import { confirmAction } from '../../services/confirm';
import Chip from '../Chip';
import Toggle from '../form/Toggle';
import Row from '../Row';
import { getSignerName } from './signupTexts';

function confirmUnpaid(signup, currency) {
  return confirmAction({
    title: `Mark ${getSignerName(signup)} as not paid?`,
    message: `${formatMoney(signup.amountPaid, currency)} comes off the paid total.`,
    confirmLabel: 'Mark as not paid',
    destructive: true,
  });
}

/** The arrived tick and the paid toggle of one row. */
export default function SignupControls({ signup, currency }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [updateSignup] = signupApi.useUpdateSignupMutation();
  const { id, activityId, arrived, paid, amountPaid } = signup;
  const name = getSignerName(signup);

  const saveChanges = (changes) => updateSignup({ id, activityId, changes }).unwrap();
  const [toggleArrived] = useAction(() => saveChanges({ arrived: !arrived }));
  const [togglePaid] = useAction(async () => {
    if (hasPayment(signup) && !(await confirmUnpaid(signup, currency))) return;
    await saveChanges({ paid: !paid });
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
      <Toggle
        label={paid ? `Paid ${formatMoney(amountPaid, currency)}` : 'Not paid'}
        accessibleLabel={`Paid: ${name}`}
        value={paid}
        disabled={isOffline}
        onChange={togglePaid}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    justifyContent: 'space-between',
    marginHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
