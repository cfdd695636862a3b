import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';

export default function UserPositionDot() {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="You are here" style={styles.marker}>
      <View style={styles.halo} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.full,
    backgroundColor: colors.info,
    opacity: 0.25,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.info,
  },
}));
