import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useTheme } from '../../hooks/useTheme';
import Touchable from '../Touchable';

// The picker works in the device's zone. Only its calendar or clock fields are read, never the instant.
function convertToPickerDate(value, mode) {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2020-01-15T${value}:00`);
}

function convertFromPickerDate(date, mode) {
  const padNumber = (number) => String(number).padStart(2, '0');
  if (mode === 'time') return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** iOS shows an out-of-range date as the nearest limit, but would confirm the original. */
function clampDate(date, { minimumDate, maximumDate }) {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

/** Opens the platform's date or time picker when `children` are pressed. */
export default function DateTimeInput({
  label,
  mode,
  value,
  valueLabel,
  minDate,
  maxDate,
  onChange,
  children,
}) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  // The library's own default on iOS is the time at which it was imported.
  const [initialDate, setInitialDate] = useState(() => new Date());
  const limits = {
    minimumDate: minDate ? new Date(`${minDate}T00:00:00`) : undefined,
    maximumDate: maxDate ? new Date(`${maxDate}T23:59:59`) : undefined,
  };

  function openPicker() {
    Keyboard.dismiss();
    setInitialDate(clampDate(value ? convertToPickerDate(value, mode) : new Date(), limits));
    setIsOpen(true);
  }

  function handleConfirm(date) {
    // Android reopens the dialog if the value changes while isVisible is still true.
    setIsOpen(false);
    onChange(convertFromPickerDate(date, mode));
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueLabel ?? undefined}
        onPress={openPicker}
        style={styles.button}
      >
        {children}
      </Touchable>
      <DateTimePickerModal
        isVisible={isOpen}
        mode={mode}
        display={Platform.select({ ios: mode === 'date' ? 'inline' : 'spinner', default: 'default' })}
        is24Hour
        accentColor={colors.primary}
        buttonTextColorIOS={colors.primary}
        date={initialDate}
        {...limits}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, minHeight: 50, justifyContent: 'center' } });
