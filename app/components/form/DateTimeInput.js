import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import Touchable from '../Touchable';

// The picker works in the device's zone. Only its calendar or clock fields are read, never the instant.
function convertToPickerDate(value, mode) {
  if (!value) return undefined;
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2020-01-15T${value}:00`);
}

function convertFromPickerDate(date, mode) {
  const padNumber = (number) => String(number).padStart(2, '0');
  if (mode === 'time') return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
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
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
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
        date={convertToPickerDate(value, mode)}
        minimumDate={convertToPickerDate(minDate, 'date')}
        maximumDate={convertToPickerDate(maxDate, 'date')}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, minHeight: 50, justifyContent: 'center' } });
