import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import skylineSource from '../../assets/skyline.svg';
import { HEADER_OVERLAP, SPACING } from '../../constants/layout';
import { useSafeHeight } from '../../hooks/useSafeHeight';
import { useTheme } from '../../hooks/useTheme';
import Gradient from '../Gradient';
import Photo from '../Photo';

const SKYLINE_ASPECT_RATIO = 1120 / 128;
const BOTTOM_POINT = { x: 0, y: 1 };

/** Returns less height on shorter screens, which keeps the stay card and the contacts in the first view. */
export function useBackdropHeight() {
  const safeHeight = useSafeHeight();
  if (safeHeight >= 820) return 96;
  return safeHeight >= 640 ? 40 : 0;
}

/** Fills the header with the cover photo, or else a drawn street. `height` is the header's `extraHeight`. */
export default function InfoBackdrop({ photoUrl, height }) {
  const { colors } = useTheme();
  const pictureHeight = height + HEADER_OVERLAP + SPACING.md;

  if (photoUrl) {
    // The scrim is solid behind the titles, which keeps their contrast on any photo, and fades out below them.
    return (
      <>
        <Photo url={photoUrl} size="full" style={StyleSheet.absoluteFill} />
        <Gradient colors={[colors.photoOverlay, colors.scrim]} end={BOTTOM_POINT} style={styles.titleScrim} />
        <Gradient
          colors={[colors.scrim, colors.transparent]}
          end={BOTTOM_POINT}
          style={{ height: pictureHeight }}
        />
      </>
    );
  }
  if (height === 0) return null;
  return (
    <Image
      source={skylineSource}
      accessibilityLabel=""
      style={[styles.skyline, { height: pictureHeight, width: pictureHeight * SKYLINE_ASPECT_RATIO }]}
    />
  );
}

const styles = StyleSheet.create({
  titleScrim: { flex: 1 },
  skyline: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
