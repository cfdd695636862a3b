import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles } from '../hooks/useTheme';
import Entrance from './Entrance';

/** The body of a screen, whose rounded top overlaps the gradient above it. `gap` is a key of SPACING. */
export default function Panel({ gap, children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.panel, { paddingBottom: bottomInset + SPACING.xl }]}>
      <Entrance style={{ gap: SPACING[gap] }}>{children}</Entrance>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginTop: -RADIUS.panel,
    padding: SPACING.xxl,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
}));
