import { useController } from 'react-hook-form';
import { uploadPhoto } from '../services/photos';
import { showToast } from '../services/toast';
import { useSession } from './useSession';

/**
 * Manages the form field `name`: a list of photos, or one photo or null when `isSingle`.
 * A photo is its URL, or `{ asset, progress, error?, canRetry? }` until its upload succeeds.
 */
export function usePhotoUploads({ form, name, isSingle }) {
  const { token } = useSession();
  const { field, fieldState } = useController({ control: form.control, name });
  const convertToList = (value) => [value ?? []].flat();

  // Reads the current value, because an upload outlives the render that started it.
  function updatePhotos(getNextPhotos) {
    const photos = getNextPhotos(convertToList(form.getValues(name)));
    field.onChange(isSingle ? (photos.at(-1) ?? null) : photos);
  }

  async function startUpload(asset) {
    const replaceUpload = (replacement) =>
      updatePhotos((photos) => photos.map((photo) => (photo.asset?.uri === asset.uri ? replacement : photo)));
    replaceUpload({ asset, progress: 0 });
    try {
      replaceUpload(
        await uploadPhoto(asset, { token, onProgress: (progress) => replaceUpload({ asset, progress }) }),
      );
    } catch (error) {
      replaceUpload({ asset, progress: 0, error: error.message, canRetry: error.code !== 'unusable_photo' });
      showToast(error.message);
    }
  }

  function addAssets(pickedAssets) {
    const assets = pickedAssets.map(({ uri, width, height }) => ({ uri, width, height }));
    updatePhotos((photos) => [...photos, ...assets.map((asset) => ({ asset, progress: 0 }))]);
    assets.forEach(startUpload);
  }

  function movePhotoEarlier(index) {
    updatePhotos((photos) => [
      ...photos.slice(0, index - 1),
      photos[index],
      photos[index - 1],
      ...photos.slice(index + 1),
    ]);
  }

  const photos = convertToList(field.value);
  const [validationError] = convertToList(fieldState.error).filter(Boolean);
  return {
    photos,
    errorMessage: photos.find((photo) => photo.error)?.error ?? validationError?.message,
    addAssets,
    movePhotoEarlier,
    retryUpload: (photo) => startUpload(photo.asset),
    removePhoto: (removedIndex) =>
      updatePhotos((current) => current.filter((photo, index) => index !== removedIndex)),
  };
}
