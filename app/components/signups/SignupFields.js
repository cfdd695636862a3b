import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import TextField from '../form/TextField';
import Toggle from '../form/Toggle';
import Row from '../Row';

/** The fields that adding and editing an entry share. */
export default function SignupFields({ form, activity }) {
  const { field: paidField } = useController({ control: form.control, name: 'paid' });
  const amountPaid = useWatch({ control: form.control, name: 'amountPaid' });

  function handlePaidChange(isPaid) {
    paidField.onChange(isPaid);
    if (isPaid && !amountPaid) form.setValue('amountPaid', activity.price);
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
      <Row gap="xl" style={styles.payment}>
        <TextField
          form={form}
          name="amountPaid"
          label={`Amount paid (${activity.currency})`}
          type="decimal"
          icon="cash"
          hint={!paidField.value && Boolean(amountPaid) && 'Counts once Paid is on.'}
          style={styles.amount}
        />
        <View style={styles.toggle}>
          <Toggle label="Paid" value={paidField.value} onChange={handlePaidChange} />
        </View>
      </Row>
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        icon="note-text-outline"
        placeholder="Only staff see it"
      />
    </>
  );
}

const styles = StyleSheet.create({
  payment: { alignItems: 'flex-start' },
  amount: { flex: 1 },
  // Centres the switch on the input, below the field's label.
  toggle: { marginTop: 30 },
});
