import { expect, getButton, getField, test } from '../support/browserTest.js';
import { createSignupFixture } from '../support/signups.js';

/** Taps where `locator` is, without Playwright's wait until nothing covers it. */
async function tapPosition(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await locator.page().touchscreen.tap(x + width / 2, y + height / 2);
}

/** Suspends the page's timers from the next one on that is as long as a double tap, so that load cannot end it. */
function suspendLongTimers(page) {
  return page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) => (delayMs >= 300 ? 0 : setTimeout(callback, delayMs));
  });
}

test('the second tap of a double tap does not answer the prompt that the first one opened', async ({
  server,
  openApp,
}) => {
  const { owner, activity, postEntry } = await createSignupFixture(server);
  await postEntry({ paid: true, amountPaid: '4' });
  const page = await openApp(owner, `activities/${activity.id}/signups`);
  await page.getByRole('switch').waitFor();
  await suspendLongTimers(page);

  await page.getByRole('switch').tap();
  await tapPosition(getButton(page, 'They paid the rest'));

  expect(await getButton(page, 'They paid the rest').isVisible()).toBe(true);
});

test('the second tap of a double tap does not reach the screen under a closed sheet', async ({
  server,
  openApp,
}) => {
  const { owner, activity } = await createSignupFixture(server);
  const page = await openApp(owner, `activities/${activity.id}/signups`);
  await getButton(page, 'Add entry').tap();
  await getField(page, 'Name').fill('Cleo');
  await getButton(page, 'Add').tap({ trial: true });
  await suspendLongTimers(page);

  await getButton(page, 'Add').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapPosition(getButton(page, 'Add entry'));

  await expect(page.getByRole('switch', { name: 'Paid: Cleo' })).toBeVisible();
  expect(await page.getByRole('dialog').count()).toBe(0);
});
