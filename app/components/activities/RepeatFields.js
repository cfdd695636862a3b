import { MAX_REPEAT_DAYS } from '@bunkside/rules/activityLimits.js';
import { findRepeatError, getWeekday, listRepeatDates } from '@bunkside/rules/activitySchedule.js';
import { addDays, formatDate, isCalendarDate } from '@bunkside/rules/time.js';
import { useController, useWatch } from 'react-hook-form';
import DateTimeField from '../form/DateTimeField';
import Toggle from '../form/Toggle';
import WeekdaysField from './WeekdaysField';

const DEFAULT_REPEAT_DAYS = 28;

function describeRepeat(startDate, repeat, isInSeries) {
  if (!isCalendarDate(repeat.until) || repeat.weekdays.length === 0) return undefined;
  const repeatError = findRepeatError(startDate, repeat);
  if (repeatError) return repeatError;
  const dates = [startDate, ...listRepeatDates(startDate, repeat)];
  if (isInSeries) return `Continues the series to ${formatDate(dates.at(-1))}.`;
  return `${dates.length} dates, from ${formatDate(startDate)} to ${formatDate(dates.at(-1))}. Each has its own sign-ups.`;
}

export default function RepeatFields({ form, isInSeries }) {
  const { field: isRepeatedField } = useController({ control: form.control, name: 'isRepeated' });
  const [startDate, repeat] = useWatch({ control: form.control, name: ['startDate', 'repeat'] });
  const hasStartDate = isCalendarDate(startDate);

  function handleToggle(isRepeated) {
    if (isRepeated && repeat.weekdays.length === 0) {
      form.setValue('repeat.weekdays', [getWeekday(startDate)]);
      form.setValue('repeat.until', addDays(startDate, DEFAULT_REPEAT_DAYS));
    }
    isRepeatedField.onChange(isRepeated);
  }

  return (
    <>
      <Toggle
        label={isInSeries ? 'Add more dates' : 'Repeat'}
        value={isRepeatedField.value}
        disabled={!hasStartDate}
        onChange={handleToggle}
      />
      {isRepeatedField.value && hasStartDate && (
        <>
          <WeekdaysField form={form} name="repeat.weekdays" label="On these days" />
          <DateTimeField
            form={form}
            name="repeat.until"
            label="Until"
            minDate={addDays(startDate, 1)}
            maxDate={addDays(startDate, MAX_REPEAT_DAYS)}
            hint={describeRepeat(startDate, repeat, isInSeries)}
          />
        </>
      )}
    </>
  );
}
