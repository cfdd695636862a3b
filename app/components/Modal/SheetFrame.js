import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../constants/layout';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { createThemedStyles } from '../../hooks/useTheme';
import { KeyboardAvoidingView } from '../../services/keyboard';
import AppText from '../AppText';
import Entrance from '../Entrance';
import Gradient from '../Gradient';
import IconButton from '../IconButton';
import DoubleTapGuard from './DoubleTapGuard';
import SheetModal from './SheetModal';
import SheetScrollView from './SheetScrollView';

const MAX_HEIGHT_RATIO = 0.8;
const SHORT_WINDOW_MAX_HEIGHT_RATIO = 0.92;

/** The modal and layout that Sheet and ConfirmHost share. It is open for as long as it is mounted. */
export default function SheetFrame({
  title,
  onClose,
  scrollable = true,
  padded = true,
  footer,
  overlay,
  isNested,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeightRatio = useIsShortWindow() ? SHORT_WINDOW_MAX_HEIGHT_RATIO : MAX_HEIGHT_RATIO;
  const maxHeight = useWindowDimensions().height * maxHeightRatio;

  return (
    <SheetModal label={title} isNested={isNested} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the sheet's bottom padding goes under it.
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { paddingTop: insets.top + SPACING.sm }]}
      >
        <Entrance
          distance={40}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom },
            scrollable ? { maxHeight } : { height: maxHeight },
          ]}
        >
          <Gradient style={styles.header}>
            <AppText
              role="heading"
              aria-level={2}
              variant="cardTitle"
              color="onHeader"
              numberOfLines={3}
              style={styles.fill}
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" variant="header" onPress={onClose} />
          </Gradient>
          {scrollable ? (
            <SheetScrollView contentContainerStyle={padded ? styles.paddedBody : styles.listBody}>
              {children}
            </SheetScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Entrance>
        {/* The browser's focus trap stops on any element that has a tabIndex, even a negative one. */}
        <Pressable aria-hidden tabIndex={null} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        <DoubleTapGuard isActiveOnMount />
      </KeyboardAvoidingView>
      {overlay}
    </SheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
  },
  paddedBody: { gap: SPACING.lg, padding: SPACING.xl },
  listBody: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
}));
