import { CURRENCY_OPTIONS } from '@bunkside/rules/currencyOptions.js';
import SelectField from './SelectField';

/** A currency picker that searches by code, name and country. It takes the props of SelectField. */
export default function CurrencyField(props) {
  return <SelectField label="Currency" icon="cash-multiple" options={CURRENCY_OPTIONS} {...props} />;
}
