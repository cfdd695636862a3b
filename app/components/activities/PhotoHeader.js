import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import Cover from '../art/Cover';
import PhotoViewer from '../Modal/PhotoViewer';
import Row from '../Row';
import Touchable from '../Touchable';
import PhotoCounter from './PhotoCounter';
import PhotoPager from './PhotoPager';

/** The gallery at the top of the detail. A photo opens the full-screen viewer. */
export default function PhotoHeader({ title, photos, height }) {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);
  if (photos.length === 0) return <Cover title={title} style={{ height }} />;

  function renderPhoto(url, index) {
    return (
      <Touchable
        aria-label={`Open photo ${index + 1} of ${photos.length}`}
        style={styles.fill}
        onPress={() => setViewerIndex(index)}
      >
        <Cover url={url} title={title} size="full" style={styles.fill} />
      </Touchable>
    );
  }

  return (
    <View style={{ height }}>
      <PhotoPager
        photos={photos}
        width={width}
        height={height}
        currentIndex={currentIndex}
        renderPhoto={renderPhoto}
        onIndexChange={setCurrentIndex}
      />
      {photos.length > 1 && (
        <Row aria-hidden style={styles.indicators}>
          <Row gap="xs" style={styles.dots}>
            {photos.map((url, index) => (
              <View key={url} style={[styles.dot, index === currentIndex && styles.currentDot]} />
            ))}
          </Row>
          <PhotoCounter index={currentIndex} count={photos.length} />
        </Row>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          title={title}
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  indicators: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: RADIUS.panel + SPACING.md,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  dots: { padding: SPACING.sm, borderRadius: RADIUS.full, backgroundColor: colors.photoOverlay },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full, opacity: 0.5, backgroundColor: colors.onPhoto },
  currentDot: { width: 16, opacity: 1 },
}));
