import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { confirmAction } from './confirm';
import { sendRequest } from './httpClient';
import { createPhotoPart } from './photoPart';

const UPLOAD_EDGE_PIXELS = 2000;
const UPLOAD_TIMEOUT_MS = 90_000;
const UNUSABLE_PHOTO_ERROR = {
  code: 'unusable_photo',
  message: 'That file can’t be opened as a photo here. Choose a JPEG, PNG or WebP.',
};

async function offerSettings(subject) {
  const isConfirmed = await confirmAction({
    title: `Allow ${subject} access`,
    message: `Bunkside doesn’t have ${subject} access. You can turn it on in Settings.`,
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await Linking.openSettings();
  return [];
}

async function launchPicker(launch, options, subject) {
  try {
    const { assets } = await launch({ mediaTypes: ['images'], ...options });
    return assets ?? [];
  } catch (error) {
    if (/PERMISSION/.test(error.code)) return offerSettings(subject);
    throw subject === 'camera' ? { message: 'The camera isn’t available.' } : UNUSABLE_PHOTO_ERROR;
  }
}

/** Returns a list with the new photo's asset, or an empty list when cancelled or denied. */
export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? launchPicker(ImagePicker.launchCameraAsync, {}, 'camera') : offerSettings('camera');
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
