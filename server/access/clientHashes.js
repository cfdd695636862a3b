// Device ids and IP addresses are stored only as keyed hashes. `hostelId` is part of the input, so rows
// of different hostels cannot be linked to one client.
import { createHmac } from 'node:crypto';

function createKeyedHash(settings, parts) {
  return createHmac('sha256', settings.jwtSecret).update(parts.join(':')).digest('base64url');
}

export function hashDeviceId(settings, hostelId, deviceUserId) {
  return createKeyedHash(settings, ['device', hostelId, deviceUserId]);
}

export function hashIpAddress(settings, hostelId, ipAddress) {
  return createKeyedHash(settings, ['address', hostelId, ipAddress]);
}
