import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { SPACING } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import InputBox from './InputBox';

// react-native-web blurs on Enter, which loses a keyboard user's position. Phones close their keyboard that way.
const BLUR_ON_SUBMIT = Platform.select({ web: false });

/** A styled TextInput that is not bound to a form. `label` is its accessible name. */
export default function Input({ label, icon, trailing, isInvalid, onBlur, ...inputProps }) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox icon={icon} isFocused={isFocused} isInvalid={isInvalid}>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        blurOnSubmit={BLUR_ON_SUBMIT}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {trailing}
    </InputBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
}));
