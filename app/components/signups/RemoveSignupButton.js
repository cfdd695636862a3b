import { formatMoney } from '@bunkside/rules/money.js';
import { hasPayment } from '@bunkside/rules/signups.js';
import { useAction } from '../../hooks/useAction';
import { signupApi } from '../../services/api/signupApi';
import { askChoice } from '../../services/confirm';
import Button from '../Button';
import { getSignerName } from './signupTexts';

const PAYMENT_CHOICES = [
  { label: 'We gave it back', value: 'refunded' },
  { label: 'We still owe it', value: 'due' },
  { label: 'We’re keeping it', value: 'kept' },
];

/** Resolves with the refund status, or with null when staff keep the entry. */
function askAboutRemoval(signup, currency) {
  const title = `Remove ${getSignerName(signup)}?`;
  if (hasPayment(signup)) {
    const message = `They paid ${formatMoney(signup.amountPaid, currency)}. What became of the money?`;
    return askChoice({ title, message, choices: PAYMENT_CHOICES });
  }
  // "due" covers a payment that a colleague records while this question is open.
  const choices = [{ label: 'Remove', value: 'due', variant: 'danger' }];
  return askChoice({ title, message: 'They’ll lose their seat.', choices });
}

export default function RemoveSignupButton({ signup, currency, onRemoved }) {
  const [removeSignup] = signupApi.useRemoveSignupMutation();
  const [removeEntry, isRemoving] = useAction(async () => {
    const refundStatus = await askAboutRemoval(signup, currency);
    if (!refundStatus) return;
    await removeSignup({ id: signup.id, refundStatus }).unwrap();
    onRemoved();
  });
  return (
    <Button
      compact
      label="Remove entry"
      icon="account-remove-outline"
      variant="danger"
      busy={isRemoving}
      onPress={removeEntry}
    />
  );
}
