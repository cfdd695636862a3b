import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

/** Deletes the exported files and downloaded photos that a session leaves on the device. */
export async function deleteSessionFiles() {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) exportDirectory.delete();
  await Image.clearDiskCache();
}
