import { View } from 'react-native';
import { MAX_CONTENT_WIDTH, SHADOWS } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

/** Centres the app in a column on tablets and in wide windows. */
export default function AppFrame({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.primaryTint },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.page,
    boxShadow: SHADOWS.card,
  },
}));
