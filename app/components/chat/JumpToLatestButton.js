import { SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../hooks/useTheme';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { KeyboardStickyView } from '../../services/keyboard';
import Button from '../Button';
import IconButton from '../IconButton';

const LABEL = 'Jump to latest';
const ICON = 'chevron-double-down';

export default function JumpToLatestButton({ onPress }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const unreadCount = useUnreadCount();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }} style={styles.corner}>
      {unreadCount > 0 ? (
        <Button
          icon={ICON}
          label={`${unreadCount} new`}
          aria-label={`${LABEL}, ${unreadCount} new`}
          compact
          onPress={onPress}
        />
      ) : (
        <IconButton icon={ICON} label={LABEL} variant="frosted" onPress={onPress} style={styles.disc} />
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  corner: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
  disc: { borderWidth: 1, borderColor: colors.fieldBorder, backgroundColor: colors.card },
}));
