import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getNextKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import Toggle from '../form/Toggle';
import Row from '../Row';

const NONZERO_DIGIT_PATTERN = /[1-9]/;

/** Typing an amount turns Paid on, and turning Paid on fills an empty amount with the price. */
export default function PaymentFields({ form, activity }) {
  const { field: paidField } = useController({ control: form.control, name: 'paid' });
  const { field: amountField } = useController({ control: form.control, name: 'amountPaid' });
  const wasPaid = form.formState.defaultValues.paid;

  function handleAmountChange(text) {
    amountField.onChange(text);
    if (NONZERO_DIGIT_PATTERN.test(text)) paidField.onChange(true);
    if (text === '' && !wasPaid) paidField.onChange(false);
  }

  function handlePaidChange(isPaid) {
    paidField.onChange(isPaid);
    if (isPaid && !amountField.value) form.setValue('amountPaid', activity.price);
  }

  return (
    <Row gap="xl" style={styles.payment}>
      <TextField
        form={form}
        name="amountPaid"
        label={`Amount paid (${activity.currency})`}
        type="decimal"
        icon="cash"
        hint={!paidField.value && Boolean(amountField.value) && 'Counts once Paid is on.'}
        style={styles.amount}
        onChangeText={handleAmountChange}
        {...getNextKeyProps(form, 'note')}
      />
      <View style={styles.toggle}>
        <Toggle label="Paid" value={paidField.value} onChange={handlePaidChange} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  payment: { alignItems: 'flex-start' },
  amount: { flex: 1 },
  // Centres the switch on the input, below the field's label.
  toggle: { marginTop: 30 },
});
