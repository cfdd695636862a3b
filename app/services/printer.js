import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as Print from 'expo-print';

const MIME_TYPES = { ttf: 'font/ttf', svg: 'image/svg+xml' };

/** Returns a data URL for a bundled asset, because the web view that prints cannot read local files on iOS. */
export async function loadPrintableAsset(assetModule) {
  // In an Android release build, fromModule marks an image as downloaded although it has no file yet.
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return `data:${MIME_TYPES[type]};base64,${await new File(localUri).base64()}`;
}

export async function printHtml(html) {
  try {
    await Print.printAsync({ html });
  } catch (error) {
    // iOS rejects when the user closes the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
