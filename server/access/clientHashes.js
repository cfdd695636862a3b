// Device ids and IP addresses are stored only as keyed hashes. `hostelId` is part of the input, so rows
// of different hostels cannot be linked to one client.
import { createKeyedHash } from '../sessions/keyedHash.js';
import { normalizeIpAddress } from './ipAddress.js';

export function hashDeviceId(settings, hostelId, deviceUserId) {
  return createKeyedHash(settings, `device:${hostelId}:${deviceUserId}`);
}

export function hashIpAddress(settings, hostelId, ipAddress) {
  return createKeyedHash(settings, `address:${hostelId}:${normalizeIpAddress(ipAddress)}`);
}
