/** An expected failure. `message` is shown to the user; `details` are merged into the response body. */
export class HttpError extends Error {
  constructor(status, code, message, details = {}) {
    // Capturing a stack is a large part of the cost of a refusal, and nothing reads it.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super(message);
    Error.stackTraceLimit = stackTraceLimit;
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function createNotFoundError() {
  return new HttpError(404, 'not_found', 'We couldn’t find that. It may have been removed.');
}

/** `fields` maps a field path to its message. The first message is also the error's message. */
export function createValidationError(fields) {
  return new HttpError(400, 'invalid', Object.values(fields)[0], { fields });
}

export function createRateLimitError(message, retryAfterMs, code = 'rate_limited') {
  return new HttpError(429, code, message, { retryAfter: Math.max(1, Math.ceil(retryAfterMs / 1000)) });
}

/** Returns `record`, or throws 404 when it is undefined. */
export function requireRecord(record) {
  if (!record) throw createNotFoundError();
  return record;
}

/** Returns an HttpError whose message a form also shows beside `fieldName`. */
export function createFieldError(status, code, fieldName, message) {
  return new HttpError(status, code, message, { fields: { [fieldName]: message } });
}
