import { StyleSheet, View } from 'react-native';
import { HEADER_OVERLAP, SPACING } from '../constants/layout';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import AppText from './AppText';
import Button from './Button';
import IconDisc from './IconDisc';

/** `action` holds the props of its one Button. */
export default function EmptyState({ icon, tone, title, message, action }) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, isShortWindow && styles.compactContainer]}>
      <IconDisc icon={icon} tone={tone} size={isShortWindow ? 56 : 96} />
      <AppText role="heading" aria-level={2} variant="title" centered style={!isShortWindow && styles.spaced}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="muted" centered>
          {message}
        </AppText>
      )}
      {action && <Button compact={isShortWindow} style={styles.spaced} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: 40,
  },
  // The top padding clears a tab's header, which its content overlaps.
  compactContainer: { paddingTop: HEADER_OVERLAP + SPACING.sm, paddingBottom: SPACING.md },
  spaced: { minWidth: 160, marginTop: SPACING.md },
});
