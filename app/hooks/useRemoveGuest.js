import { useNavigation } from '@react-navigation/native';
import { appendRefundReminder, formatRefundParagraph } from '../components/signups/signupTexts';
import { deskApi } from '../services/api/deskApi';
import { askChoice } from '../services/confirm';
import { showToast } from '../services/toast';
import { useSession } from './useSession';

const REMOVE_CHOICE = { label: 'Remove guest', value: 'remove', variant: 'danger' };
const REMOVE_AND_REFUND_CHOICE = {
  label: 'Remove and open Refunds',
  value: 'removeAndRefund',
  variant: 'danger',
};
const REMOVE_AND_SECURE_CHOICE = { label: 'Remove and review access', value: 'removeAndSecure' };

function describeRejoining({ approvalRequired, isOwner }) {
  if (approvalRequired)
    return 'Approval is on, so they can’t return in a private tab unless staff let them in.';
  return (
    'They could still return in a private tab: to stop that, ' +
    `${isOwner ? '' : 'ask the owner to '}change the guest password or switch on approval.`
  );
}

/** Returns `async ({ id, displayName })`, which asks for confirmation and resolves with true once removed. */
export function useRemoveGuest() {
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const [loadCheckoutPreview] = deskApi.useLoadCheckoutPreviewMutation();
  const [sendRemoval] = deskApi.useRemoveGuestMutation();

  return async function removeGuest({ id, displayName }) {
    const { refundTotals, approvalRequired } = await loadCheckoutPreview(id).unwrap();
    const isRefundDue = refundTotals.length > 0;
    const mainChoice = isRefundDue ? REMOVE_AND_REFUND_CHOICE : REMOVE_CHOICE;
    const choice = await askChoice({
      title: `Remove ${displayName}?`,
      message:
        formatRefundParagraph(refundTotals) +
        'This ends their stay and bars their device until you undo it. ' +
        describeRejoining({ approvalRequired, isOwner }),
      choices: isOwner && !approvalRequired ? [mainChoice, REMOVE_AND_SECURE_CHOICE] : [mainChoice],
    });
    if (!choice) return false;

    await sendRemoval(id).unwrap();
    showToast(appendRefundReminder(`${displayName} was removed`, refundTotals));
    if (choice === REMOVE_AND_REFUND_CHOICE.value) navigation.navigate('Refunds');
    if (choice === REMOVE_AND_SECURE_CHOICE.value) navigation.navigate('GuestAccess');
    return true;
  };
}
