import { addMilliseconds } from '@bunkside/rules/time.js';
import { useDeviceTime } from './useDeviceTime';
import { useHostel } from './useHostel';

/**
 * Returns the server's current time as a timestamp with the hostel's offset (UTC until the hostel loads).
 * The device clock only measures elapsed time. Call it once per screen and pass the value to rows.
 */
export function useHostelNow() {
  const { data: hostel, fulfilledTimeStamp } = useHostel();
  const deviceTimeMs = useDeviceTime();
  if (!hostel) return new Date(deviceTimeMs).toISOString();
  return addMilliseconds(hostel.now, Math.max(0, deviceTimeMs - (fulfilledTimeStamp ?? deviceTimeMs)));
}
