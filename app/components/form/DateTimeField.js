import { formatDate, isCalendarDate } from '@bunkside/rules/time.js';
import { useController } from 'react-hook-form';
import AppText from '../AppText';
import IconButton from '../IconButton';
import DateTimeInput from './DateTimeInput';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

const ICONS = { date: 'calendar-outline', time: 'clock-outline' };

/** Holds "YYYY-MM-DD" in `mode` "date", and "HH:mm" in `mode` "time". `minDate` and `maxDate` are dates. */
export default function DateTimeField({
  form,
  name,
  label,
  hint,
  mode = 'date',
  placeholder = 'Choose',
  minDate,
  maxDate,
  clearable = false,
  style,
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const valueLabel = isCalendarDate(field.value) ? formatDate(field.value, 'ccc d LLL yyyy') : field.value;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <InputBox icon={ICONS[mode]} isInvalid={fieldState.invalid}>
        <DateTimeInput
          label={label}
          mode={mode}
          value={field.value}
          valueLabel={valueLabel}
          minDate={minDate}
          maxDate={maxDate}
          onChange={field.onChange}
        >
          <AppText color={valueLabel ? 'text' : 'muted'}>{valueLabel || placeholder}</AppText>
        </DateTimeInput>
        {clearable && Boolean(field.value) && (
          <IconButton
            icon="close-circle"
            label={`Clear the ${mode}`}
            variant="plain"
            onPress={() => field.onChange(null)}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}
