import { INCOMPLETE_VALUES } from '@bunkside/rules/fields.js';
import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

/** Lays the browser's own input over `children`. It is visible while it has the focus or an invalid value. */
export default function DateTimeInput({
  ref,
  label,
  mode,
  value,
  valueLabel,
  minDate,
  maxDate,
  isEmpty,
  isIncomplete,
  isFocused,
  onFocusChange,
  onChange,
  children,
}) {
  const { colors, scheme } = useTheme();
  const hasInvalidValue = !isEmpty && valueLabel === null;

  function reportValue({ target: input }) {
    const inputValue = input.validity.badInput ? INCOMPLETE_VALUES[mode] : input.value || null;
    if (!Object.is(inputValue, value)) onChange(inputValue);
  }

  function handleFocus({ target: input }) {
    // A partly typed input already has the value "", so React does not reset it when the field is cleared.
    if (isEmpty) input.value = '';
    onFocusChange(true);
  }

  return (
    <View style={styles.container}>
      <View aria-hidden>{children}</View>
      <input
        ref={ref}
        aria-label={label}
        type={mode}
        value={isEmpty || isIncomplete ? '' : value}
        min={minDate}
        max={maxDate}
        onChange={reportValue}
        // Typing into an empty input fires no change event until every part is filled in.
        onKeyUp={reportValue}
        onClick={(event) => event.target.showPicker()}
        onFocus={handleFocus}
        onBlur={() => onFocusChange(false)}
        style={{
          ...INPUT_STYLE,
          opacity: isFocused || hasInvalidValue ? 1 : 0,
          color: colors.text,
          background: colors.card,
          colorScheme: scheme,
        }}
      />
    </View>
  );
}

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  borderRadius: '0 12px 12px 0',
  outline: 0,
  font: `16px ${FONT_FAMILIES.regular}`,
};
const styles = StyleSheet.create({ container: { flex: 1, minHeight: 50, justifyContent: 'center' } });
