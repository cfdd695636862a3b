/** Returns the FormData value for a local JPEG file. The native networking layer reads `uri`. */
export async function createPhotoPart(uri) {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}
