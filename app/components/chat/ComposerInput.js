import { Platform, TextInput } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

// Safari reports the Enter that confirms an IME composition with this key code, and `isComposing` false.
const IME_KEY_CODE = 229;

/** A multiline input that grows with its text. In browsers, Enter calls `onSubmit` and Shift+Enter adds a line. */
export default function ComposerInput({ onSubmit, ...inputProps }) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();

  function submitOnEnter(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <TextInput
      aria-label="Message"
      multiline
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      style={styles.input}
      {...Platform.select({ web: { rows: 1, enterKeyHint: 'send', onKeyPress: submitOnEnter } })}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 120,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    outlineColor: colors.primary,
    backgroundColor: colors.page,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    ...Platform.select({ web: { fieldSizing: 'content', lineHeight: 22 } }),
  },
}));
