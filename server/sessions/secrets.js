import { randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash, password) {
  return verify(passwordHash, password.normalize('NFKC'));
}

/** Returns 128 random bits as 22 URL-safe characters. */
export function generateSecretKey() {
  return randomBytes(16).toString('base64url');
}
