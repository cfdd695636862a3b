import { INCOMPLETE_VALUES } from '@bunkside/rules/fields.js';
import { formatDate, isCalendarDate } from '@bunkside/rules/time.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import AppText from '../AppText';
import IconButton from '../IconButton';
import DateTimeInput from './DateTimeInput';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

const ICONS = { date: 'calendar-outline', time: 'clock-outline' };

/** Returns null when `value` is empty or invalid. */
function formatValue(value, mode) {
  if (mode === 'time') return value || null;
  return isCalendarDate(value) ? formatDate(value, 'ccc d LLL yyyy') : null;
}

/**
 * Holds "YYYY-MM-DD" in `mode` "date", "HH:mm" in `mode` "time", and INCOMPLETE_VALUES[mode] while partly typed.
 * `minDate` and `maxDate` are dates.
 */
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
  const valueLabel = formatValue(value, mode);
  const isIncomplete = Object.is(value, INCOMPLETE_VALUES[mode]);
  const isEmpty = !value && !isIncomplete;
  const error =
    fieldState.invalid && isIncomplete ? `Fill in every part of the ${mode}` : fieldState.error?.message;
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <InputBox icon={ICONS[mode]} isFocused={isFocused} isInvalid={fieldState.invalid}>
        <DateTimeInput
          ref={ref}
          label={label}
          mode={mode}
          value={value}
          valueLabel={valueLabel}
          minDate={minDate}
          maxDate={maxDate}
          isEmpty={isEmpty}
          isIncomplete={isIncomplete}
          isFocused={isFocused}
          onFocusChange={setIsFocused}
          onChange={onChange}
        >
          <AppText color={valueLabel ? 'text' : 'muted'}>{valueLabel || placeholder}</AppText>
        </DateTimeInput>
        {clearable && !isEmpty && (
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
