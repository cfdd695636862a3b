import { getButton, getField } from './browserTest.js';

/** Types `query` into the LocationField named `label`, and selects the dev geocoder's first suggestion. */
export async function pickLocation(page, label, query = '12 Harbour Street') {
  await getField(page, label).fill(query);
  await page.getByRole('group', { name: 'Suggestions' }).getByRole('button', { name: query }).first().click();
}

/** Sets the pin of the visible LocationField from `text`, which is coordinates or a maps link. */
export async function pastePin(page, text) {
  await getButton(page, /^(Set|Move) pin$/).click();
  await getField(page, 'Coordinates or maps link').fill(text);
  await getButton(page, 'Use this pin').click();
}
