import { MAX_JSON_BODY_BYTES } from '@bunkside/rules/limits.js';
import { isDatabaseUnavailable } from '../database/errors.js';
import { createNotFoundError, HttpError } from './errors.js';

/** Maps any thrown value to the HttpError that the client receives. */
export function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new HttpError(
      413,
      'too_large',
      `That is too much to send at once. The limit is ${MAX_JSON_BODY_BYTES / 1000} kB.`,
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(400, 'invalid', 'The request could not be read.');
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(
      503,
      'database_unavailable',
      'Bunkside is unavailable for a moment. Please try again.',
    );
  }
  return new HttpError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}

export function registerErrorHandler(server) {
  server.setErrorHandler((error, request, reply) => {
    const { status, code, message, details } = convertToHttpError(error);
    if (status >= 500 && !(error instanceof HttpError)) request.log.error({ err: error }, 'request failed');
    if (details.retryAfter) reply.header('Retry-After', details.retryAfter);
    reply.status(status).send({ code, message, ...details });
  });
  server.setNotFoundHandler(() => {
    throw createNotFoundError();
  });
}
