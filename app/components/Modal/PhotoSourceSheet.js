import { formatCount } from '@bunkside/rules/text.js';
import { useAction } from '../../hooks/useAction';
import { choosePhotos, takePhoto } from '../../services/photos';
import { recordSheetDismissal, waitForSheetDismissal } from '../../services/sheetDismissal';
import { showToast } from '../../services/toast';
import ListRow from '../ListRow';
import Sheet from './Sheet';

/** Offers the camera and the library, and passes at most `limit` assets to `onPick`. `children` add rows. */
export default function PhotoSourceSheet({ visible, limit = 1, onPick, onClose, children }) {
  const [pickPhotos] = useAction(async (launchPicker) => {
    // On iOS the picker resolves while it is still being dismissed, when a sheet under it could not close.
    onClose();
    recordSheetDismissal();
    await waitForSheetDismissal();

    const assets = await launchPicker(limit);
    if (assets.length > limit) showToast(`There was room for only ${formatCount(limit, 'more photo')}`);
    if (assets.length > 0) onPick(assets.slice(0, limit));
  });
  return (
    <Sheet visible={visible} title="Add a photo" padded={false} onClose={onClose}>
      <ListRow icon="camera-outline" title="Take a photo" onPress={() => pickPhotos(takePhoto)} />
      <ListRow
        icon="image-multiple-outline"
        title="Choose from library"
        onPress={() => pickPhotos(choosePhotos)}
      />
      {children}
    </Sheet>
  );
}
