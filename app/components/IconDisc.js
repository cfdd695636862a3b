import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { useTheme } from '../hooks/useTheme';
import Icon from './Icon';

export default function IconDisc({ icon, tone = 'primary', size = 40 }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
