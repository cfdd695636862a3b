import { Share } from 'react-native';
import { copyText } from './clipboard';

/** Opens the system share sheet with `message`, or copies it in browsers that have no share sheet. */
export async function shareText(message) {
  try {
    await Share.share({ message });
  } catch (error) {
    // Browsers reject with AbortError when the user dismisses the sheet. Phones resolve instead.
    if (error.name !== 'AbortError') await copyText(message, 'Copied, ready to paste');
  }
}
