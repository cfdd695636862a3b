import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { createThemedStyles } from '../../hooks/useTheme';
import Photo from '../Photo';
import { pickCoverDrawing } from './coverDrawings';

/** Shows the photo at `url`, or a drawing chosen from `title` when there is no photo or it fails to load. */
export default function Cover({ url, title = '', size, style }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState({});
  // A change of connectivity requests a failed photo again.
  const hasFailed = failure.url === url && failure.isOffline === isOffline;
  return (
    <View style={[styles.cover, style]}>
      {url && !hasFailed ? (
        <Photo
          url={url}
          size={size}
          style={StyleSheet.absoluteFill}
          onError={() => setFailure({ url, isOffline })}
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
