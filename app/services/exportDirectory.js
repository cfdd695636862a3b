import { Directory, Paths } from 'expo-file-system';

export function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}
