import CurrencyField from '../form/CurrencyField';
import TextField from '../form/TextField';
import ToggleField from '../form/ToggleField';

export default function PriceAndCapacityFields({ form, activity }) {
  const { hasPayments = false, signupCount = 0 } = activity ?? {};
  return (
    <>
      <TextField
        form={form}
        name="price"
        label="Price"
        type="decimal"
        icon="tag-outline"
        placeholder="Free"
      />
      <CurrencyField
        form={form}
        name="currency"
        disabled={hasPayments}
        hint={hasPayments && 'Fixed, because someone has already paid.'}
      />
      <TextField
        form={form}
        name="capacity"
        label="Capacity"
        type="integer"
        icon="account-multiple-outline"
        placeholder="No limit"
        hint={signupCount > 0 && `${signupCount} signed up so far.`}
      />
      <ToggleField
        form={form}
        name="signupOpen"
        label="Open for sign-up"
        hint="When this is off, only staff can add people."
      />
    </>
  );
}
