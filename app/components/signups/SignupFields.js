import { getNextKeyProps, getSubmitKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import PaymentFields from './PaymentFields';

/** The fields that adding and editing an entry share. `notice` is an element shown under Name. */
export default function SignupFields({ form, activity, autoFocus = false, notice }) {
  const hasPaymentFields = activity.status !== 'cancelled';
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
        {...getNextKeyProps(form, 'email')}
      />
      {notice}
      <TextField
        form={form}
        name="email"
        label="Email (optional)"
        type="email"
        autoComplete="off"
        {...getNextKeyProps(form, hasPaymentFields ? 'amountPaid' : 'note')}
      />
      {hasPaymentFields && <PaymentFields form={form} activity={activity} />}
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        icon="note-text-outline"
        placeholder="Only staff see it"
        {...getSubmitKeyProps(form)}
      />
    </>
  );
}
