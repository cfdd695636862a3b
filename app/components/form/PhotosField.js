import { useState } from 'react';
import { RADIUS, SPACING } from '../../constants/layout';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import PhotoSourceSheet from '../Modal/PhotoSourceSheet';
import Row from '../Row';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';
import PhotoTile, { PHOTO_TILE_SHAPE } from './PhotoTile';

/** Photos with upload progress, retry and reordering. The value is a list of URLs, or one URL when `max` is 1. */
export default function PhotosField({ form, name, label, hint, max }) {
  const styles = useStyles();
  const uploads = usePhotoUploads({ form, name, isSingle: max === 1 });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingCount = max - uploads.photos.length;

  return (
    <FieldFrame label={label} hint={hint} error={uploads.errorMessage}>
      <Row wrap>
        {uploads.photos.map((photo, index) => (
          <PhotoTile
            key={photo.asset?.uri ?? photo}
            photo={photo}
            position={index + 1}
            isCover={index === 0 && max > 1}
            onRemove={() => uploads.removePhoto(index)}
            onRetry={() => uploads.retryUpload(photo)}
            onMoveEarlier={() => uploads.movePhotoEarlier(index)}
          />
        ))}
        {remainingCount > 0 && (
          <Touchable onPress={() => setIsSheetOpen(true)} style={styles.addTile}>
            <Icon name="camera-plus-outline" size={28} />
            <AppText variant="small" weight="semibold" color="primary" centered>
              Add photo
            </AppText>
          </Touchable>
        )}
      </Row>
      <PhotoSourceSheet
        visible={isSheetOpen}
        limit={remainingCount}
        onPick={uploads.addAssets}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  addTile: {
    ...PHOTO_TILE_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
