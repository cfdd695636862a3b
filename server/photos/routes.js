import { MAX_PHOTO_BYTES } from '@bunkside/rules/limits.js';
import { isPhotoUrl } from '@bunkside/rules/photos.js';
import multipart from '@fastify/multipart';
import { createValidationError, HttpError, requireRecord } from '../http/errors.js';
import { createRateLimit } from '../http/rateLimit.js';
import { allowAccess } from '../sessions/accessRules.js';
import { generateSecretKey } from '../sessions/secrets.js';
import { encodePhoto } from './encodePhoto.js';

/** Returns `{ buffer, isTruncated }`, or null when the body is malformed or has no file named "photo". */
async function readPhotoPart(request) {
  try {
    // toBuffer() does not always throw at the size limit, so the stream's flag is read instead.
    const part = await request.file({ throwFileSizeLimit: false });
    if (part?.fieldname !== 'photo') return null;
    const buffer = await part.toBuffer();
    return { buffer, isTruncated: part.file.truncated };
  } catch {
    return null;
  }
}

async function readUpload(request) {
  const part = await readPhotoPart(request);
  if (!part) throw createValidationError({ photo: 'Choose a photo to upload.' });
  if (part.isTruncated)
    throw new HttpError(413, 'too_large', `Photos can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`);
  return part.buffer;
}

export async function registerPhotoRoutes(server, context) {
  const { pool, clock, photoStore } = context;
  const limitOptions = {
    durationSeconds: 3600,
    message: 'That’s a lot of photos for one hour. Please try again later.',
  };
  const staffUploadLimit = createRateLimit(context, { ...limitOptions, name: 'staff_upload', points: 300 });
  const guestUploadLimit = createRateLimit(context, { ...limitOptions, name: 'guest_upload', points: 20 });
  await server.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1000 },
  });

  server.post('/photos', allowAccess('member'), async (request, reply) => {
    const { session } = request;
    await (session.kind === 'guest' ? guestUploadLimit : staffUploadLimit).consume(session.id);
    const buffersBySize = await encodePhoto(await readUpload(request));

    // The row comes first, so that the cleanup job finds the files of an interrupted upload.
    const url = `/photos/${generateSecretKey()}.jpg`;
    await pool.query('INSERT INTO photos (url, hostel_id, uploader_id, created_at) VALUES ($1, $2, $3, $4)', [
      url,
      session.hostelId,
      session.id,
      clock.now(),
    ]);
    try {
      await photoStore.save(url, buffersBySize);
    } catch (error) {
      request.log.error({ err: error }, 'cannot write to PHOTO_DIR');
      throw new HttpError(
        503,
        'photo_storage_unavailable',
        'Photos can’t be saved right now. Please try again later.',
      );
    }
    return reply.status(201).send({ url });
  });

  // Image components send no Authorization header. The 128-bit name is the access control.
  server.get('/photos/:name', allowAccess('public'), async (request, reply) => {
    const url = `/photos/${request.params.name}`;
    const size = request.query.size === 'list' ? 'list' : 'full';
    const jpeg = requireRecord(isPhotoUrl(url) && (await photoStore.read(url, size)));
    return reply
      .type('image/jpeg')
      .header('Cache-Control', 'private, max-age=31536000, immutable')
      .send(jpeg);
  });
}
