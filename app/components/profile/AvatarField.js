import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, SHADOWS } from '../../constants/layout';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import Avatar from '../Avatar';
import Button from '../Button';
import FieldFrame from '../form/FieldFrame';
import Icon from '../Icon';
import ListRow from '../ListRow';
import PhotoSourceSheet from '../Modal/PhotoSourceSheet';
import Touchable from '../Touchable';

/** The profile photo, bound to `photoUrl` in `form`. `personId` and `personName` draw the fallback initial. */
export default function AvatarField({ form, personId, personName, hint }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const uploads = usePhotoUploads({ form, name: 'photoUrl', isSingle: true });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [photo] = uploads.photos;
  const isUploading = Boolean(photo?.asset) && !photo.error;

  function removePhoto() {
    uploads.removePhoto(0);
    setIsSheetOpen(false);
  }

  return (
    <FieldFrame
      hint={isUploading ? 'Uploading your photo…' : hint}
      error={uploads.errorMessage}
      style={styles.field}
    >
      <Touchable
        aria-label={photo ? 'Change photo' : 'Add photo'}
        aria-busy={isUploading}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        <Avatar
          id={personId}
          name={personName}
          photoUrl={typeof photo === 'string' ? photo : null}
          size={100}
        />
        <View aria-hidden style={styles.cameraDisc}>
          {isUploading ? <ActivityIndicator color={colors.primary} /> : <Icon name="camera-outline" />}
        </View>
      </Touchable>
      {Boolean(photo?.canRetry) && (
        <Button
          label="Retry photo"
          icon="refresh"
          variant="text"
          compact
          onPress={() => uploads.retryUpload(photo)}
        />
      )}
      <PhotoSourceSheet
        visible={isSheetOpen}
        onPick={uploads.addAssets}
        onClose={() => setIsSheetOpen(false)}
      >
        {Boolean(photo) && (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title="Remove photo"
            actionIcon={null}
            onPress={removePhoto}
          />
        )}
      </PhotoSourceSheet>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { alignItems: 'center' },
  button: { borderRadius: RADIUS.lg },
  cameraDisc: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryTint,
    boxShadow: SHADOWS.card,
  },
}));
