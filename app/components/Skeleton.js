import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import Card from './Card';
import Row from './Row';

/** Loading placeholder: `count` cards with a disc and two lines, under a photo block when `withPhoto` is set. */
export default function Skeleton({ count = 4, withPhoto = false, style }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.list, style]}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          {withPhoto && <View style={[styles.block, styles.photo]} />}
          <Row gap="md">
            <View style={[styles.block, styles.disc]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.longLine]} />
              <View style={[styles.block, styles.shortLine]} />
            </View>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.lg },
  block: { borderRadius: RADIUS.sm, backgroundColor: colors.mutedTint },
  photo: { height: 140 },
  disc: { width: 40, height: 40, borderRadius: RADIUS.full },
  lines: { flex: 1, gap: SPACING.sm },
  longLine: { width: '75%', height: 14 },
  shortLine: { width: '45%', height: 12 },
}));
