// Logs hold route patterns and error codes only. URLs, bodies and error messages can contain
// tokens, email addresses and message text.
import { LogController } from 'fastify';

function serializeError(error) {
  const stackFrames = String(error.stack)
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    stack: stackFrames.join('\n'),
  };
}

/** `logOptions` are pino options that override the defaults, such as `level` and `stream`. */
export function createLoggingOptions(logOptions) {
  return {
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      serializers: { err: serializeError, req: (request) => ({ method: request.method }) },
      ...logOptions,
    },
  };
}

export function registerRequestLog(server) {
  server.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      hostelId: request.session?.hostelId,
    });
    done();
  });
}
