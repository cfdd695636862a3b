import { DEFAULT_STAY_DAYS, formatAccessEndDate, getAccessEndDate } from '@bunkside/rules/stays.js';
import { isCalendarDate } from '@bunkside/rules/time.js';
import { useWatch } from 'react-hook-form';
import DateTimeField from '../form/DateTimeField';

function describeAccessEnd(departureDate) {
  if (!isCalendarDate(departureDate))
    return `With no date, access ends ${DEFAULT_STAY_DAYS} days after joining.`;
  return `Access lasts until ${formatAccessEndDate(getAccessEndDate(departureDate))}.`;
}

/** The form field `departureDate`, with the resulting end of access as its hint. */
export default function DepartureField({ form, label = 'Departure date', ...fieldProps }) {
  const departureDate = useWatch({ control: form.control, name: 'departureDate' });
  return (
    <DateTimeField
      form={form}
      name="departureDate"
      label={label}
      placeholder="Choose a date"
      hint={describeAccessEnd(departureDate)}
      {...fieldProps}
    />
  );
}
