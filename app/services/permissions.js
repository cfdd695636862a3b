import * as Linking from 'expo-linking';
import { confirmAction } from './confirm';

/** Explains that access to `subject` was denied, and offers to open the system settings. */
export async function offerSettings(subject) {
  const isConfirmed = await confirmAction({
    title: `Allow ${subject} access`,
    message: `Bunkside doesn’t have ${subject} access. You can turn it on in Settings.`,
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await Linking.openSettings();
}
