import { setDeviceMute } from '../access/deviceRestrictions.js';
import { findRestrictableDevice } from './restrictableDevice.js';

/** Mutes the guest's device, so that the mute also applies to a new stay. A null `mutedUntil` unmutes. */
export async function setMute(database, { hostelId, guestId, mutedUntil }) {
  const device = await findRestrictableDevice(database, { hostelId, guestId });
  await setDeviceMute(database, device, mutedUntil);
}
