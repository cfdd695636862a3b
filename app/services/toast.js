import { Platform } from 'react-native';
import Toast from 'react-native-simple-toast';
import { announceText } from './screenReader';

export function showToast(message) {
  Toast.show(message, Toast.LONG);
  // TalkBack reads Android's system toast. On iOS the library draws a plain view, which VoiceOver ignores.
  if (Platform.OS === 'ios') announceText(message);
}
