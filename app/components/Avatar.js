import { pickById } from '@bunkside/rules/pickById.js';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Gradient from './Gradient';
import Photo from './Photo';

/** The initial stays under the photo, so it shows while the photo loads and when offline. */
export default function Avatar({ id, name, photoUrl, size = 40 }) {
  const { colors } = useTheme();
  const [initial = ''] = name;
  return (
    <Gradient
      aria-hidden
      colors={pickById(id ?? name, colors.avatarGradients)}
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <AppText
        weight="bold"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {Boolean(photoUrl) && <Photo url={photoUrl} style={StyleSheet.absoluteFill} />}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
