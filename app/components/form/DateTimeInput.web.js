import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

/** Lays the browser's own input over `children`. It is transparent until it has the focus. */
export default function DateTimeInput({
  ref,
  label,
  mode,
  value,
  minDate,
  maxDate,
  isFocused,
  onFocusChange,
  onChange,
  children,
}) {
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden>{children}</View>
      <input
        ref={ref}
        aria-label={label}
        type={mode}
        value={value ?? ''}
        min={minDate}
        max={maxDate}
        onChange={(event) => onChange(event.target.value || null)}
        onClick={(event) => event.target.showPicker()}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={{
          ...INPUT_STYLE,
          opacity: isFocused ? 1 : 0,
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
