import { View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../constants/layout';
import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles } from '../hooks/useTheme';
import { KeyboardStickyView } from '../services/keyboard';

/** Space to keep between a focused field and the keyboard, for this bar and the field's error. */
export const KEYBOARD_CLEARANCE = 140;

/** The bottom bar that holds a screen's main button. It rises with the keyboard. */
export default function StickyBar({ children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View style={[styles.bar, { paddingBottom: bottomInset + SPACING.lg }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.bar,
  },
}));
