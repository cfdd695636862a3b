import { getRandomValues } from 'expo-crypto';
import { v4 as formatRandomUuid } from 'uuid';

/** expo-crypto's own randomUUID is missing in browsers on plain http, such as a development server on a LAN. */
export function generateRandomId() {
  return formatRandomUuid({ random: getRandomValues(new Uint8Array(16)) });
}
