import { generateRandomId } from './randomId';
import { secureStorage } from './secureStorage';

const DEVICE_ID_KEY = 'bunkside.deviceId';

/** Returns this device's random secret, and creates it on first use. It outlives sessions. */
export async function getDeviceId() {
  const storedId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (storedId) return storedId;
  const deviceId = generateRandomId();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
