import { useRef, useState } from 'react';
import { Modal, ScrollView, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import PhotoCounter from '../activities/PhotoCounter';
import PhotoPager from '../activities/PhotoPager';
import ZoomablePhoto from '../activities/ZoomablePhoto';
import IconButton from '../IconButton';
import Photo from '../Photo';
import Row from '../Row';
import Touchable from '../Touchable';

/** A full-screen gallery with thumbnails. It is open for as long as it is mounted. */
export default function PhotoViewer({ title, photos, initialIndex, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const pagerRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  function showPhoto(index) {
    setCurrentIndex(index);
    pagerRef.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={`Photos of ${title}`}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <Row style={[styles.topBar, { top: insets.top + SPACING.md }]}>
          <IconButton icon="close" label="Close" variant="photo" onPress={onClose} />
          <PhotoCounter index={currentIndex} count={photos.length} />
        </Row>
        <PhotoPager
          ref={pagerRef}
          photos={photos}
          width={width}
          height={height}
          currentIndex={currentIndex}
          tabIndex={0}
          renderPhoto={(url, index) => <ZoomablePhoto url={url} label={`${title}, photo ${index + 1}`} />}
          onIndexChange={setCurrentIndex}
          onContentSizeChange={() => showPhoto(currentIndex)}
        />
        {photos.length > 1 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={[styles.strip, { bottom: insets.bottom + SPACING.xl }]}
            contentContainerStyle={styles.stripContent}
          >
            {photos.map((url, index) => (
              <Touchable
                key={url}
                aria-label={`Show photo ${index + 1}`}
                style={[styles.thumbnail, index === currentIndex && styles.currentThumbnail]}
                onPress={() => showPhoto(index)}
              >
                <Photo url={url} style={styles.thumbnailPhoto} />
              </Touchable>
            ))}
          </ScrollView>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.black },
  topBar: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    zIndex: 1,
    justifyContent: 'space-between',
  },
  strip: { position: 'absolute', left: 0, right: 0 },
  stripContent: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  thumbnail: { padding: 2, borderRadius: RADIUS.md, borderWidth: 2, borderColor: colors.transparent },
  currentThumbnail: { borderColor: colors.onPhoto },
  thumbnailPhoto: { width: 56, height: 56, borderRadius: RADIUS.sm },
}));
