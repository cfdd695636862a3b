import { formatDate, isCalendarDate } from '@bunkside/rules/time.js';
import { useState } from 'react';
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
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const valueLabel = isCalendarDate(value) ? formatDate(value, 'ccc d LLL yyyy') : value;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <InputBox icon={ICONS[mode]} isFocused={isFocused} isInvalid={fieldState.invalid}>
        <DateTimeInput
          ref={ref}
          label={label}
          mode={mode}
          value={value}
          valueLabel={valueLabel}
          minDate={minDate}
          maxDate={maxDate}
          isFocused={isFocused}
          onFocusChange={setIsFocused}
          onChange={onChange}
        >
          <AppText color={valueLabel ? 'text' : 'muted'}>{valueLabel || placeholder}</AppText>
        </DateTimeInput>
        {clearable && Boolean(value) && (
          <IconButton
            icon="close-circle"
            label={`Clear the ${mode}`}
            variant="plain"
            onPress={() => onChange(null)}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}
