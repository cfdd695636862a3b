import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { sendRequest } from './httpClient';
import { offerSettings } from './permissions';
import { createPhotoPart } from './photoPart';

const UPLOAD_EDGE_PIXELS = 2000;
const UPLOAD_TIMEOUT_MS = 90_000;
const UNUSABLE_PHOTO_ERROR = {
  code: 'unusable_photo',
  message: 'That file can’t be opened as a photo here. Choose a JPEG, PNG or WebP.',
};

async function launchPicker(launch, options, subject) {
  try {
    const { assets } = await launch({ mediaTypes: ['images'], ...options });
    return assets ?? [];
  } catch (error) {
    if (!/PERMISSION/.test(error.code)) {
      throw subject === 'camera' ? { message: 'The camera isn’t available.' } : UNUSABLE_PHOTO_ERROR;
    }
    await offerSettings(subject);
    return [];
  }
}

/** Returns a list with the new photo's asset, or an empty list when cancelled or denied. */
export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (granted) return launchPicker(ImagePicker.launchCameraAsync, {}, 'camera');
  await offerSettings('camera');
  return [];
}

/** The system picker needs no permission. Browsers ignore `selectionLimit`, so the result can be longer. */
export function choosePhotos(selectionLimit) {
  const options = { allowsMultipleSelection: selectionLimit > 1, selectionLimit, orderedSelection: true };
  return launchPicker(ImagePicker.launchImageLibraryAsync, options, 'photo');
}

/** Re-encodes on the device, since the server cannot decode the HEIC that iOS returns. */
async function convertToJpeg({ uri, width, height }) {
  const manipulation = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > UPLOAD_EDGE_PIXELS) {
    manipulation.resize(width > height ? { width: UPLOAD_EDGE_PIXELS } : { height: UPLOAD_EDGE_PIXELS });
  }
  const image = await manipulation.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
}

/** Uploads a picked asset and returns its URL. `onProgress` receives a fraction from 0 to 1. */
export async function uploadPhoto(asset, { token, onProgress }) {
  const jpeg = await convertToJpeg(asset).catch(() => {
    throw UNUSABLE_PHOTO_ERROR;
  });
  const form = new FormData();
  form.append('photo', await createPhotoPart(jpeg.uri));
  const { url } = await sendRequest({
    url: '/photos',
    method: 'POST',
    data: form,
    token,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return url;
}
