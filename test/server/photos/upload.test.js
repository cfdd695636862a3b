import assert from 'node:assert/strict';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import { MAX_PHOTO_BYTES } from '@bunkside/rules/limits.js';
import { DAY_MS } from '@bunkside/rules/time.js';
import sharp from 'sharp';
import { runTransaction } from '../../../server/database/queries.js';
import { deleteAbandonedPhotos, deleteUnusedPhotos } from '../../../server/photos/cleanup.js';
import { assertPhotosUsable } from '../../../server/photos/ownership.js';
import { createActivity, createGuest, createHostel } from '../../support/factories.js';
import { createTestImage, postPhoto, uploadTestPhoto } from '../../support/photos.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const hostel = await createHostel(server);
const { owner } = hostel;

async function downloadPhoto(url) {
  const response = await fetch(server.url + url);
  return sharp(await response.arrayBuffer());
}

async function uploadAndDownload(image) {
  const { body } = await postPhoto(owner, await image.toBuffer());
  return downloadPhoto(body.url);
}

test('a photo is turned upright by its EXIF orientation', async () => {
  const photo = await uploadAndDownload(
    createTestImage({ color: 'black' }).withMetadata({ orientation: 6 }).jpeg(),
  );

  const [topRightRed] = await photo.extract({ left: 590, top: 10, width: 1, height: 1 }).raw().toBuffer();
  assert.equal((await photo.metadata()).width, 600);
  assert.ok(topRightRed < 10);
});

test('GPS tags are removed', async () => {
  const photo = await uploadAndDownload(
    createTestImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' } })
      .jpeg(),
  );

  assert.equal((await photo.metadata()).exif, undefined);
});

test('a photo is served in a full size and a list size', async () => {
  const url = await uploadTestPhoto(owner, { width: 2000, height: 1000 });

  assert.equal((await (await downloadPhoto(url)).metadata()).width, 1600);
  assert.equal((await (await downloadPhoto(`${url}?size=list`)).metadata()).width, 720);
});

const UNUSABLE_FILES = {
  text: Buffer.from('not a photo'),
  nothing: Buffer.alloc(0),
  SVG: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  HEIF: await createTestImage({ width: 32, height: 32 }).avif().toBuffer(),
  'half a JPEG': (await createTestImage().jpeg().toBuffer()).subarray(0, 1500),
};
for (const [description, content] of Object.entries(UNUSABLE_FILES)) {
  test(`a .jpg file that holds ${description} answers 415`, async () => {
    assert.equal((await postPhoto(owner, content)).status, 415);
  });
}

test('a file over 10 MB answers 413', async () => {
  const { status, body } = await postPhoto(owner, Buffer.alloc(MAX_PHOTO_BYTES + 1));

  assert.deepEqual([status, body.message], [413, 'Photos can be at most 10 MB.']);
});

test('a tiny file that declares huge dimensions answers 413', async () => {
  const png = await createTestImage({ width: 8, height: 8 }).png().toBuffer();
  // Offsets of the width, the height and the checksum of the IHDR chunk.
  png.writeUInt32BE(50_000, 16);
  png.writeUInt32BE(50_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

  const { status, body } = await postPhoto(owner, png);

  assert.deepEqual([status, body.message], [413, 'Photos can have at most 120 megapixels.']);
});

test('another hostel’s photo cannot be attached', async () => {
  const otherGuest = await createGuest(server, await createHostel(server));

  const response = await otherGuest.put('/me', { photoUrl: await uploadTestPhoto(owner) });

  assert.equal(response.status, 400);
});

test('the cleanup job deletes only unreferenced photos older than a day', async () => {
  const [usedUrl, abandonedUrl] = [await uploadTestPhoto(owner), await uploadTestPhoto(owner)];
  await createActivity(server, hostel, { photos: [usedUrl] });
  server.clock.advance(DAY_MS);
  const recentUrl = await uploadTestPhoto(owner);

  await deleteAbandonedPhotos(server.context);

  const responses = await Promise.all([usedUrl, abandonedUrl, recentUrl].map(server.anonymous.get));
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 404, 200],
  );
});

test('an unwritable photo directory answers 503', async (context) => {
  // Permissions do not bind root, so a file takes the directory's path instead.
  const { photoDirectory } = server.context.settings;
  await rm(photoDirectory, { recursive: true });
  await writeFile(photoDirectory, '');
  context.after(() => rm(photoDirectory).then(() => mkdir(photoDirectory)));

  const { status, body } = await postPhoto(owner, await createTestImage().jpeg().toBuffer());

  assert.deepEqual([status, body.code], [503, 'photo_storage_unavailable']);
});

test('the cleanup keeps a photo that a concurrent save has locked', async () => {
  const url = await uploadTestPhoto(owner);

  await runTransaction(server.pool, async (transaction) => {
    await assertPhotosUsable(transaction, { id: owner.id, hostelId: hostel.id }, 'photos', [url]);
    await deleteUnusedPhotos(server.context, { urls: [url] });
  });

  assert.equal((await server.anonymous.get(url)).status, 200);
});
