export async function createPhotoPart(uri) {
  const response = await fetch(uri);
  return new File([await response.blob()], 'photo.jpg', { type: 'image/jpeg' });
}
