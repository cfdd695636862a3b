import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getExportDirectory } from './exportDirectory';

/**
 * Writes the text `content` to a file and opens the system share sheet for it. The file stays until the
 * session ends, because on Android the receiving app can read it after shareAsync resolves.
 */
export async function saveFile({ filename, mimeType, content }) {
  const file = new File(getExportDirectory(), filename);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
