import { useController } from 'react-hook-form';
import TextField from '../form/TextField';
import Toggle from '../form/Toggle';

/** The fields that adding and editing an entry share. */
export default function SignupFields({ form, activity }) {
  const { field: paidField } = useController({ control: form.control, name: 'paid' });

  function handlePaidChange(isPaid) {
    paidField.onChange(isPaid);
    if (isPaid && !form.getValues('amountPaid')) form.setValue('amountPaid', activity.price);
  }

  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField form={form} name="email" label="Email (optional)" type="email" autoComplete="off" />
      <Toggle label="Paid" value={paidField.value} onChange={handlePaidChange} />
      <TextField
        form={form}
        name="amountPaid"
        label={`Amount paid (${activity.currency})`}
        type="decimal"
        icon="cash"
        hint={!paidField.value && 'Counts in the total once Paid is on.'}
      />
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        icon="note-text-outline"
        hint="Only staff see it."
      />
    </>
  );
}
