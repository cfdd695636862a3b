import { HttpError } from './http/errors.js';

/** Returns an HttpError whose message a form also shows beside `fieldName`. */
export function createFieldError(status, code, fieldName, message) {
  return new HttpError(status, code, message, { fields: { [fieldName]: message } });
}
