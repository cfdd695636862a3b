import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Writes the text `content` to the cache directory and opens the system share sheet for it. */
export async function saveFile({ filename, mimeType, content }) {
  const file = new File(Paths.cache, filename);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
