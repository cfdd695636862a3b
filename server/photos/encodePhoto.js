import { MAX_PHOTO_PIXELS } from '@bunkside/rules/limits.js';
import sharp from 'sharp';
import { HttpError } from '../http/errors.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const FULL_EDGE_PIXELS = 1600;
const LIST_EDGE_PIXELS = 720;

// Each upload is decoded once, so the operation cache would only retain memory.
sharp.cache(false);

function createUnusablePhotoError(
  message = 'That file isn’t a photo we can use. Choose a JPEG, PNG or WebP.',
) {
  return new HttpError(415, 'unusable_photo', message);
}

async function assertUsablePhoto(upload) {
  const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
  if (format === 'heif')
    throw createUnusablePhotoError('HEIC and AVIF photos can’t be used. Choose a JPEG, PNG or WebP.');
  if (!ACCEPTED_FORMATS.includes(format)) throw createUnusablePhotoError();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new HttpError(413, 'too_large', `Photos can have at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`);
  }
}

function resizeToJpeg(input, edgePixels) {
  return sharp(input, { autoOrient: true, failOn: 'truncated' })
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, progressive: true })
    .toBuffer();
}

/** Returns upright JPEG buffers without metadata, as `{ full, list }`. The format is read from the content. */
export async function encodePhoto(upload) {
  try {
    await assertUsablePhoto(upload);
    const full = await resizeToJpeg(upload, FULL_EDGE_PIXELS);
    return { full, list: await resizeToJpeg(full, LIST_EDGE_PIXELS) };
  } catch (error) {
    throw error instanceof HttpError ? error : createUnusablePhotoError();
  }
}
