import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';

/** A horizontal, vertically centred layout. `gap` is a key of SPACING. */
export default function Row({ gap = 'sm', wrap = false, style, ...viewProps }) {
  return <View style={[styles.row, wrap && styles.wrap, { gap: SPACING[gap] }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
