import { createHmac } from 'node:crypto';

export function createKeyedHash(settings, text) {
  return createHmac('sha256', settings.jwtSecret).update(text).digest('base64url');
}
