import { MAX_JSON_DEPTH } from '@bunkside/rules/limits.js';
import { ValidationError } from 'yup';
import { createValidationError, HttpError } from './errors.js';

/** Rejects input that would overflow yup's stack, or whose keys yup would look up on Object.prototype. */
function assertSafeStructure(value, depth) {
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_JSON_DEPTH) {
    throw new HttpError(400, 'invalid', `The request is nested more than ${MAX_JSON_DEPTH} levels deep.`);
  }
  for (const key of Object.keys(value)) {
    if (key in Object.prototype) throw new HttpError(400, 'invalid', `“${key}” is not a known field.`);
    assertSafeStructure(value[key], depth + 1);
  }
}

/** Returns `input` cast by `schema`, without unknown keys. Throws 400 with one message per invalid field. */
export function parseInput(schema, input, schemaContext) {
  assertSafeStructure(input, 1);
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
      context: schemaContext,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = {};
    for (const { path, message } of error.inner) fields[path || 'body'] ??= message;
    throw createValidationError(fields);
  }
}

/** parseInput for a PUT body: validates and returns only the fields that `input` contains. */
export function parseChanges(schema, input, schemaContext) {
  const changedNames = Object.keys(schema.fields).filter((name) => input?.[name] !== undefined);
  return parseInput(schema.pick(changedNames), input, schemaContext);
}

/** Some HTTP clients send a Content-Type with no body, which Fastify would reject. */
export function acceptEmptyBodies(server) {
  server.addHook('onRequest', ({ raw: { headers } }, reply, done) => {
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (!hasBody) delete headers['content-type'];
    done();
  });
}

/** Returns the request's URL with malformed percent-encoding escaped, so that it is routed like any other. */
export function escapeMalformedUrl({ url }) {
  const [path] = url.split('?', 1);
  try {
    decodeURIComponent(path);
    return url;
  } catch {
    return path.replaceAll('%', '%25') + url.slice(path.length);
  }
}
