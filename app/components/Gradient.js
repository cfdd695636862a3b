import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../hooks/useTheme';

const START_POINT = { x: 0, y: 0 };
const END_POINT = { x: 1, y: 1 };

/** `colors` defaults to the theme's header gradient. */
export default function Gradient({ colors, ...viewProps }) {
  const theme = useTheme();
  return (
    <LinearGradient
      colors={colors ?? theme.colors.headerGradient}
      start={START_POINT}
      end={END_POINT}
      {...viewProps}
    />
  );
}
