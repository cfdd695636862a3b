import { useNavigation } from '@react-navigation/native';
import { appendRefundReminder, formatRefundParagraph } from '../components/signups/signupTexts';
import { deskApi } from '../services/api/deskApi';
import { confirmAction } from '../services/confirm';
import { showToast } from '../services/toast';

/** Returns `async ({ id, displayName })`, which asks for confirmation and opens Refunds if the guest is owed money. */
export function useCheckOutGuest() {
  const navigation = useNavigation();
  const [loadCheckoutPreview] = deskApi.useLoadCheckoutPreviewMutation();
  const [sendCheckout] = deskApi.useCheckOutGuestMutation();

  return async function checkOutGuest({ id, displayName }) {
    const { refundTotals } = await loadCheckoutPreview(id).unwrap();
    const isRefundDue = refundTotals.length > 0;
    const isConfirmed = await confirmAction({
      title: `Check out ${displayName}?`,
      message:
        formatRefundParagraph(refundTotals) +
        'Their stay ends now and their upcoming sign-ups are cancelled. To come back, they need your approval.',
      confirmLabel: isRefundDue ? 'Check out and open Refunds' : 'Check out now',
    });
    if (!isConfirmed) return;

    await sendCheckout(id).unwrap();
    showToast(appendRefundReminder(`${displayName} is checked out`, refundTotals));
    if (isRefundDue) navigation.navigate('Refunds');
  };
}
