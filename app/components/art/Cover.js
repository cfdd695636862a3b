import { StyleSheet } from 'react-native';
import Gradient from '../Gradient';
import Photo from '../Photo';

/** Shows the photo at `url` over a drawing chosen from `title`, which remains when there is no photo or network. */
export default function Cover({ url, size, label, style }) {
  return (
    <Gradient style={[styles.cover, style]}>
      {Boolean(url) && <Photo url={url} size={size} label={label} style={StyleSheet.absoluteFill} />}
    </Gradient>
  );
}

const styles = StyleSheet.create({ cover: { overflow: 'hidden' } });
