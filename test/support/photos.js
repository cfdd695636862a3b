import sharp from 'sharp';

/** Returns a sharp pipeline for an image whose left half is `color` and whose right half is white. */
export function createTestImage({ width = 800, height = 600, color = 'teal' } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="white"/><rect width="50%" height="100%" fill="${color}"/></svg>`;
  return sharp(Buffer.from(svg));
}

export function createPhotoForm(buffer) {
  const form = new FormData();
  form.append('photo', new Blob([buffer], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export function postPhoto(person, buffer) {
  return person.post('/photos', createPhotoForm(buffer));
}

/** Uploads a generated photo and returns its URL. */
export async function uploadTestPhoto(person, imageOptions) {
  const response = await postPhoto(person, await createTestImage(imageOptions).jpeg().toBuffer());
  return response.body.url;
}
