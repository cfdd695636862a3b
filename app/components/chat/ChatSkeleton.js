import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';

const BUBBLES = [
  { width: '55%', height: 44 },
  { width: '70%', height: 68 },
  { width: '50%', height: 44, isOwn: true },
  { width: '40%', height: 44 },
  { width: '65%', height: 68, isOwn: true },
  { width: '60%', height: 44 },
];

export default function ChatSkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {BUBBLES.map(({ isOwn, ...size }, index) => (
        <View key={index} style={[styles.row, isOwn && styles.ownRow]}>
          {!isOwn && <View style={[styles.block, styles.avatar]} />}
          <View style={[styles.block, size]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, justifyContent: 'flex-end', gap: SPACING.lg, padding: SPACING.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: SPACING.sm },
  ownRow: { justifyContent: 'flex-end' },
  block: { borderRadius: RADIUS.xl, backgroundColor: colors.mutedTint },
  avatar: { width: 40, height: 40 },
}));
