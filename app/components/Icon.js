import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from '../hooks/useTheme';

/** A decorative icon. Its box is fixed so that the layout does not shift when the icon font loads. */
export default function Icon({ name, size = 20, color = 'primary', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[{ width: size, height: size, lineHeight: size, flexShrink: 0 }, style]}
    />
  );
}
