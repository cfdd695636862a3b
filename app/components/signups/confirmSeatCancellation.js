import { formatMoney } from '@bunkside/rules/money.js';
import { hasOwnPayment } from '@bunkside/rules/signupState.js';
import { confirmAction } from '../../services/confirm';

/** Resolves with true when the seat may be cancelled. Asks only when it is paid or others are waiting. */
export async function confirmSeatCancellation(activity) {
  const warnings = [];
  if (activity.othersWaiting) warnings.push('Someone is waiting for your seat, so you may not get it back.');
  if (hasOwnPayment(activity)) {
    warnings.push(
      `You paid ${formatMoney(activity.amountPaid, activity.currency)}. Ask reception for your refund.`,
    );
  }
  if (warnings.length === 0) return true;

  return confirmAction({
    title: 'Give up your seat?',
    message: warnings.join(' '),
    confirmLabel: 'Give up my seat',
    cancelLabel: 'Keep my seat',
    destructive: true,
  });
}
