import * as Clipboard from 'expo-clipboard';
import { showToast } from './toast';

export async function copyText(text, successMessage = 'Copied') {
  const isCopied = await Clipboard.setStringAsync(text);
  showToast(isCopied ? successMessage : 'That couldn’t be copied');
}
