import { createField } from './fields.js';

const PHOTO_URL_PATTERN = /^\/photos\/[\w-]{22}\.jpg$/;

export function isPhotoUrl(value) {
  return typeof value === 'string' && PHOTO_URL_PATTERN.test(value);
}

/** Accepts the `url` of POST /photos. In a form, an unfinished upload is an object and fails this check. */
export function createPhotoField({ required = false } = {}) {
  const message = 'A photo has not finished uploading. Wait, retry it or remove it.';
  return createField({ isValid: isPhotoUrl, invalidMessage: message, requiredMessage: required && message });
}
