import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import Badge from '../Badge';
import IconButton from '../IconButton';
import Photo from '../Photo';

export const PHOTO_TILE_SIZE = 102;

/** One item of usePhotoUploads. `position` starts at 1. */
export default function PhotoTile({ photo, position, isCover, onRemove, onRetry, onMoveEarlier }) {
  const styles = useStyles();
  const isUploaded = typeof photo === 'string';
  const percent = Math.round(photo.progress * 100);
  return (
    <View style={styles.tile}>
      {isUploaded ? (
        <Photo url={photo} label={`Photo ${position}`} style={StyleSheet.absoluteFill} />
      ) : (
        <Image source={{ uri: photo.asset.uri }} accessibilityLabel="" style={styles.preview} />
      )}
      {!isUploaded && !photo.error && (
        <View
          accessible
          role="progressbar"
          aria-label={`Uploading photo ${position}`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      )}
      <IconButton
        icon="close"
        label={`Remove photo ${position}`}
        variant="photo"
        style={styles.topRight}
        onPress={onRemove}
      />
      {photo.canRetry && (
        <IconButton
          icon="refresh"
          label={`Retry photo ${position}`}
          variant="danger"
          style={styles.bottomLeft}
          onPress={onRetry}
        />
      )}
      {isUploaded && position > 1 && (
        <IconButton
          icon="arrow-left"
          label={`Move photo ${position} earlier`}
          variant="photo"
          style={styles.bottomLeft}
          onPress={onMoveEarlier}
        />
      )}
      {isUploaded && isCover && <Badge label="Cover" style={styles.bottomLeft} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.mutedTint,
  },
  preview: { flex: 1, opacity: 0.5 },
  track: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
  progress: { height: '100%', backgroundColor: colors.primary },
  topRight: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  bottomLeft: { position: 'absolute', bottom: SPACING.xs, left: SPACING.xs },
}));
