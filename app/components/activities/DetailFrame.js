import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import BackButton from '../BackButton';
import Entrance from '../Entrance';
import Gradient from '../Gradient';
import Row from '../Row';
import StickyBar from '../StickyBar';
import PhotoHeader from './PhotoHeader';

const PHOTO_HEIGHT_RATIO = 0.45;
const DRAWING_HEIGHT_RATIO = 0.33;
const SCRIM_END_POINT = { x: 0, y: 1 };

/** The detail's layout: photo header, overlapping body, sticky `footer`, and a title bar once the photo is gone. */
export default function DetailFrame({ activity, footer, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const { title, photos } = activity;
  const photoHeight = Math.round(
    windowHeight * (photos.length > 0 ? PHOTO_HEIGHT_RATIO : DRAWING_HEIGHT_RATIO),
  );
  const barHeight = insets.top + TOUCH_TARGET_SIZE + 2 * SPACING.md;

  // The status badge is at the top, and the Cancel row at the bottom.
  const scrollViewRef = useRef(null);
  useEffect(() => {
    if (activity.status === 'cancelled') scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [activity.status]);

  function handleScroll({ nativeEvent }) {
    setIsPhotoHidden(nativeEvent.contentOffset.y > photoHeight - RADIUS.panel - barHeight);
  }

  return (
    <View style={styles.fill}>
      <Row gap="md" style={[styles.bar, { height: barHeight, paddingTop: insets.top }]}>
        {isPhotoHidden ? (
          <Gradient style={StyleSheet.absoluteFill} />
        ) : (
          <Gradient
            colors={[colors.scrim, colors.transparent]}
            end={SCRIM_END_POINT}
            style={[styles.statusBarScrim, { height: insets.top * 1.5 }]}
          />
        )}
        <BackButton variant={isPhotoHidden ? 'header' : 'photo'} />
        {isPhotoHidden && (
          <AppText
            aria-hidden
            variant="title"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.fill}
          >
            {title}
          </AppText>
        )}
      </Row>
      <ScrollView ref={scrollViewRef} style={styles.fill} scrollEventThrottle={16} onScroll={handleScroll}>
        <PhotoHeader key={photos.join()} title={title} photos={photos} height={photoHeight} />
        <Entrance style={styles.body}>{children}</Entrance>
      </ScrollView>
      <StickyBar>{footer}</StickyBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, paddingHorizontal: SPACING.xl },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  body: {
    gap: SPACING.lg,
    marginTop: -RADIUS.panel,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.page,
  },
}));
