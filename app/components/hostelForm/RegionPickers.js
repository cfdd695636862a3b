import { getRegionDefaults } from '@bunkside/rules/regionDefaults.js';
import { listTimezoneOptions } from '@bunkside/rules/timezones.js';
import { useEffect, useState } from 'react';
import CurrencyField from '../form/CurrencyField';
import SelectField from '../form/SelectField';

/** A form without a time zone gets the device's zone and that country's currency. */
export default function RegionPickers({ form }) {
  const { getValues, setValue } = form;
  const [timezoneOptions] = useState(() => listTimezoneOptions(getValues('timezone')));

  useEffect(() => {
    if (getValues('timezone')) return;
    const { timezone, currency } = getRegionDefaults(new Intl.DateTimeFormat().resolvedOptions().timeZone);
    setValue('timezone', timezone, { shouldValidate: true });
    setValue('currency', currency, { shouldValidate: true });
  }, [getValues, setValue]);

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
