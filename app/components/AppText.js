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
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: 'center' } });
