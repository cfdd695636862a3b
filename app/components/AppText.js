import { StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/typography';
import { useTheme } from '../hooks/useTheme';

/** `variant` is a key of TEXT_VARIANTS, `weight` of FONT_FAMILIES, and `color` of the theme's colours. */
export default function AppText({
  variant = 'body',
  weight,
  color = 'text',
  centered = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        centered ? styles.centered : styles.leading,
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  // Keeps a name in a right-to-left script aligned with the rest of its row.
  leading: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
