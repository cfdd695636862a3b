import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../hooks/useTheme';

/** Keeps the light status bar readable on screens whose header scrolls away. */
export default function StatusBarBackdrop() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.backdrop, { height: insets.top }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.headerGradient[0] },
}));
