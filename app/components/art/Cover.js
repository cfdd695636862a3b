import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import Photo from '../Photo';
import { pickCoverDrawing } from './coverDrawings';

/** Shows the photo at `url`, or a drawing chosen from `title` when there is no photo or it fails to load. */
export default function Cover({ url, title = '', size, label, style }) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState(null);
  return (
    <View style={[styles.cover, style]}>
      {url && url !== failedUrl ? (
        <Photo
          url={url}
          size={size}
          label={label}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <Image source={pickCoverDrawing(title)} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { overflow: 'hidden', backgroundColor: colors.mutedTint },
}));
