import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import Icon from '../Icon';
import Touchable from '../Touchable';

const HEAD_SIZE = 46;
const TIP_SIZE = 20;

/** Returns a MapCanvas marker that stands on `point`, above all others. `props` are `icon`, `tone` and Touchable's. */
export function createPointerMarker(id, { lat, lng }, props) {
  return { id, lat, lng, anchor: 'bottom', isRaised: true, element: <PointerMarker {...props} /> };
}

function PointerMarker({ icon = 'circle-medium', tone = 'primary', ...containerProps }) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const fill = { backgroundColor: colors[tone] };
  return (
    <Container style={styles.marker} {...containerProps}>
      <View style={[styles.outline, { backgroundColor: colors.card }]} />
      <View style={[styles.tip, fill, { borderColor: colors.card }]} />
      <View style={[styles.head, fill]}>
        <Icon name={icon} size={24} color="card" />
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  marker: { width: HEAD_SIZE, height: 56, borderRadius: RADIUS.xl },
  outline: {
    position: 'absolute',
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.card,
  },
  tip: {
    position: 'absolute',
    top: 32,
    left: (HEAD_SIZE - TIP_SIZE) / 2,
    width: TIP_SIZE,
    height: TIP_SIZE,
    borderWidth: 2,
    borderBottomRightRadius: 4,
    transform: [{ rotate: '45deg' }],
  },
  head: {
    height: HEAD_SIZE - 4,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
