import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import Badge from '../Badge';

function DayPill({ label }) {
  return <Badge label={label} tone="muted" style={styles.pill} />;
}

export default memo(DayPill);

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', marginTop: SPACING.lg, marginBottom: SPACING.xs, paddingHorizontal: 14 },
});
