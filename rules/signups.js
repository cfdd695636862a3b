import {
  createBooleanField,
  createEmailField,
  createEnumField,
  createIdField,
  createSchema,
  createTextField,
} from './fields.js';
import { createAmountField, getRemainingAmount, isZeroAmount, sumAmounts } from './money.js';

const REFUND_STATUSES = ['due', 'refunded', 'kept'];

/** Needs the activity's `currency` in the yup context. */
export const signupSchema = createSchema({
  name: createTextField({ label: 'Name', max: 80, required: true }),
  email: createEmailField(),
  paid: createBooleanField({ label: 'Paid' }),
  amountPaid: createAmountField({ label: 'Amount paid' }),
  note: createTextField({ label: 'Note', max: 300, multiline: true }),
  arrived: createBooleanField({ label: 'Arrived' }),
});

export const activityReferenceSchema = createSchema({
  activityId: createIdField({ label: 'Activity', required: true }),
});

export const newSignupSchema = signupSchema.shape({ clientId: createIdField({ label: 'Entry id' }) });

export const removalSchema = createSchema({
  refundStatus: createEnumField({ label: 'Refund status', values: REFUND_STATUSES }),
});

export const refundSchema = createSchema({
  status: createEnumField({ label: 'Refund status', values: REFUND_STATUSES, required: true }),
});

export const confirmationSchema = createSchema({
  resend: createBooleanField({ label: 'Resend' }),
  signupId: createIdField({ label: 'Sign-up' }),
});

export const guestEmailSchema = createSchema({ email: createEmailField({ required: true }) });

/** Returns `signup` with `changes` applied. A paid sign-up with no amount gets `price`; an explicit 0 stays. */
export function applySignupChanges(signup, changes, price) {
  const updated = { ...signup, ...changes };
  if (updated.amountPaid === null) return { ...updated, amountPaid: updated.paid ? price : '0' };

  const isNewlyPaid = updated.paid && !signup.paid;
  const hasAmount = changes.amountPaid !== undefined || !isZeroAmount(signup.amountPaid);
  return isNewlyPaid && !hasAmount ? { ...updated, amountPaid: price } : updated;
}

export function hasPayment(signup) {
  return signup.paid && !isZeroAmount(signup.amountPaid);
}

/** Returns true for a payment below `price`. A paid amount of 0 is a complimentary seat, which owes nothing. */
export function isPartlyPaid(signup, { price, currency }) {
  return hasPayment(signup) && !isZeroAmount(getRemainingAmount(price, signup.amountPaid, currency));
}

export function isFullyPaid(signup, activity) {
  return signup.paid && !isPartlyPaid(signup, activity);
}

export function sumPayments(signups, currency) {
  const amounts = signups.filter((signup) => signup.paid).map((signup) => signup.amountPaid);
  return sumAmounts(amounts, currency);
}

export function sumRefunds(refunds, status, currency) {
  const amounts = refunds.filter((refund) => refund.status === status).map((refund) => refund.amount);
  return sumAmounts(amounts, currency);
}

/** Returns `{ currency, amount }` for each currency in which `refunds` are due. */
export function sumDueRefundsByCurrency(refunds) {
  const dueRefunds = refunds.filter(({ status }) => status === 'due');
  const currencies = [...new Set(dueRefunds.map(({ currency }) => currency))];
  return currencies.map((currency) => {
    const amounts = dueRefunds.filter((refund) => refund.currency === currency).map(({ amount }) => amount);
    return { currency, amount: sumAmounts(amounts, currency) };
  });
}
