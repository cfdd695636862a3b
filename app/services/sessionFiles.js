import { Image } from 'expo-image';
import { getExportDirectory } from './exportDirectory';

/** Deletes the exported files and downloaded photos that a session leaves on the device. */
export async function deleteSessionFiles() {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) exportDirectory.delete();
  await Image.clearDiskCache();
}
