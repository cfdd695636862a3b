import { Suspense, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { createLazyComponent } from '../../services/lazyComponent';
import PhotoCounter from '../activities/PhotoCounter';
import PhotoPager from '../activities/PhotoPager';
import IconButton from '../IconButton';
import Photo from '../Photo';
import Row from '../Row';
import Touchable from '../Touchable';
import AppModal from './AppModal';

// Zooming needs Reanimated, a large download in browsers, so the plain pager shows until it arrives.
const ZoomablePager = createLazyComponent(() => import('../activities/ZoomablePager'));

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

  function renderPhoto(url, index) {
    const label = `${title}, photo ${index + 1}`;
    return <Photo url={url} size="full" label={label} contentFit="contain" style={styles.photo} />;
  }

  const pagerProps = {
    ref: pagerRef,
    photos,
    width,
    height,
    currentIndex,
    tabIndex: 0,
    renderPhoto,
    onIndexChange: setCurrentIndex,
    onContentSizeChange: () => showPhoto(currentIndex),
  };

  return (
    <AppModal label={`Photos of ${title}`} onClose={onClose}>
      <View style={styles.backdrop}>
        <Row style={[styles.topBar, { top: insets.top + SPACING.md }]}>
          <IconButton icon="close" label="Close" variant="photo" onPress={onClose} />
          <PhotoCounter index={currentIndex} count={photos.length} />
        </Row>
        <Suspense fallback={<PhotoPager {...pagerProps} />}>
          <ZoomablePager {...pagerProps} />
        </Suspense>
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
      </View>
    </AppModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.black },
  photo: { flex: 1 },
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
