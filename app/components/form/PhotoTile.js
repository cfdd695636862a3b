import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import Badge from '../Badge';
import Icon from '../Icon';
import Photo from '../Photo';
import Touchable from '../Touchable';

/** Three tiles fit a row at every width. */
export const PHOTO_TILE_SHAPE = { width: '31%', aspectRatio: 1 };

/** A full-size touch target whose disc is small enough to leave the photo visible. */
function TileButton({ icon, label, style, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} onPress={onPress}>
      <View style={styles.disc}>
        <Icon name={icon} size={18} color="onPhoto" />
      </View>
    </Touchable>
  );
}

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
      <TileButton
        icon="close"
        label={`Remove photo ${position}`}
        style={styles.topRight}
        onPress={onRemove}
      />
      {photo.canRetry && (
        <TileButton
          icon="refresh"
          label={`Retry photo ${position}`}
          style={styles.bottomLeft}
          onPress={onRetry}
        />
      )}
      {isUploaded && position > 1 && (
        <TileButton
          icon="arrow-left"
          label={`Move photo ${position} earlier`}
          style={styles.bottomLeft}
          onPress={onMoveEarlier}
        />
      )}
      {isUploaded && isCover && <Badge label="Cover" style={[styles.bottomLeft, styles.coverBadge]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    ...PHOTO_TILE_SHAPE,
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
  topRight: { position: 'absolute', top: 0, right: 0 },
  bottomLeft: { position: 'absolute', bottom: 0, left: 0 },
  coverBadge: { margin: SPACING.xs },
  button: { padding: SPACING.sm, borderRadius: RADIUS.full },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.photoOverlay,
  },
}));
