import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import Icon from '../Icon';
import Touchable from '../Touchable';

const SIZE = { width: 46, height: 58 };
const OUTLINE_PATH = 'M23 55.5C18 47 1.5 39 1.5 23a21.5 21.5 0 0 1 43 0C44.5 39 28 47 23 55.5z';

/** Returns a MapCanvas marker that stands on `point`, above all others. `props` are `icon`, `tone` and Touchable's. */
export function createPointerMarker(id, { lat, lng }, props) {
  return { id, lat, lng, anchor: 'bottom', isRaised: true, element: <PointerMarker {...props} /> };
}

function PointerMarker({ icon = 'record', tone = 'primary', ...containerProps }) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={styles.marker} {...containerProps}>
      <Svg {...SIZE}>
        <Ellipse cx={23} cy={55} rx={9} ry={3} fill={colors.black} opacity={0.2} />
        <Path
          d={OUTLINE_PATH}
          fill={colors[tone]}
          stroke={colors.card}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <Icon name={icon} size={24} color="card" style={styles.icon} />
    </Container>
  );
}

const styles = StyleSheet.create({
  marker: { ...SIZE, borderRadius: RADIUS.xl },
  icon: { position: 'absolute', top: 11, left: 11 },
});
