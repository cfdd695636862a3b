import { getButton, getField } from './browserTest.js';

export function getActivityCard(page, title) {
  return page.getByRole('button', { name: title });
}

export async function fillTitleAndTime(page, { title, date, time }) {
  await getField(page, 'Title').fill(title);
  if (date) await getField(page, 'Date').fill(date);
  await getField(page, 'Start time').fill(time);
}

/** Picks the JPEG `buffers` from the library in the activity editor. */
export async function addEditorPhotos(page, buffers) {
  await getButton(page, 'Add photo').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose from library').click(),
  ]);
  await fileChooser.setFiles(
    buffers.map((buffer, index) => ({ name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
