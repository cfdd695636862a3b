import { listTimezoneOptions } from '@bunkside/rules/timezones.js';
import { useState } from 'react';
import CurrencyField from '../form/CurrencyField';
import SelectField from '../form/SelectField';

export default function RegionFields({ form }) {
  const [timezoneOptions] = useState(() => listTimezoneOptions(form.getValues('timezone')));
  return (
    <>
      <SelectField
        form={form}
        name="timezone"
        label="Time zone"
        hint="For activity times and departure dates."
        icon="earth"
        options={timezoneOptions}
      />
      <CurrencyField form={form} name="currency" hint="For the prices of new activities." />
    </>
  );
}
