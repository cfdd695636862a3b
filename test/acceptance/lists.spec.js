import { expect, getButton, test } from '../support/browserTest.js';
import { createGuest, createHostel } from '../support/factories.js';

test('a row that is measured while its list shrinks throws no error', async ({
  server,
  openApp,
  problems,
}) => {
  const hostel = await createHostel(server);
  const firstGuest = await createGuest(server, hostel, { display_name: 'Ana', departure_date: '2099-01-01' });
  await createGuest(server, hostel, { display_name: 'Ben' });
  const page = await openApp(hostel.owner, 'guests');
  await expect(getButton(page, /^Ben/)).toBeVisible();
  // react-native-web measures a resized view in a timer with no delay.
  const heldCallbacks = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    const callbacks = [];
    window.setTimeout = (callback, delayMs) =>
      delayMs === 0 ? void callbacks.push(callback) : setTimeout(callback, delayMs);
    return callbacks;
  });
  await getButton(page, /^Ben/).evaluate(async (row) => {
    row.style.paddingBottom = '40px';
    await new Promise((resolve) => new ResizeObserver(resolve).observe(row));
  });

  await hostel.owner.post(`/guests/${firstGuest.id}/checkout`);
  await expect(getButton(page, /^Ana/)).toBeHidden();
  await heldCallbacks.evaluate((callbacks) => callbacks.forEach((callback) => callback()));

  expect(problems).toEqual([]);
});

test('closing a sheet does not scroll the row that opened it', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'staff', {
    viewport: { width: 390, height: 640 },
  });
  const row = getButton(page, /^Transfer ownership/);
  const initialBox = await row.boundingBox();

  await page.touchscreen.tap(initialBox.x + 100, initialBox.y + 10);
  await getButton(page, 'Close').tap();

  await expect(row).toBeFocused();
  expect(await row.boundingBox()).toEqual(initialBox);
});

test('Tab scrolls each row clear of the tab bar', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'profile');
  await getButton(page, /^Guests/).focus();
  const tabBox = await page.getByRole('tab', { name: 'Info' }).boundingBox();

  for (let rowIndex = 0; rowIndex < 8; rowIndex += 1) {
    await page.keyboard.press('Tab');
    const { y, height } = await page.locator(':focus').boundingBox();
    expect(y + height).toBeLessThanOrEqual(tabBox.y);
  }
});
