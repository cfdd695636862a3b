import { expect, getButton, getField, test } from '../support/browserTest.js';
import { createActivity, createGuest, createHostel } from '../support/factories.js';

async function openDepartureSheet(server, openApp) {
  server.clock.set('2027-11-25T12:00:00Z');
  const page = await openApp(await createGuest(server, await createHostel(server)), 'info', {
    locale: 'en-US',
  });
  await getButton(page, 'Add when you leave').click();
  return page;
}

test('a date with no year gets an error beside the field', async ({ server, openApp }) => {
  const page = await openDepartureSheet(server, openApp);
  await getField(page, 'Departure date').pressSequentially('1212');

  await getButton(page, 'Save').click();

  await expect(page.getByText('Fill in every part of the date')).toBeVisible();
  await expect(getField(page, 'Departure date')).toHaveCSS('opacity', '1');
});

test('a two-digit year gets an error about the year', async ({ server, openApp }) => {
  const page = await openDepartureSheet(server, openApp);
  await getField(page, 'Departure date').pressSequentially('121227');

  await getButton(page, 'Save').click();

  await expect(page.getByText('with a 4-digit year')).toBeVisible();
});

test('a date typed key by key is saved', async ({ server, openApp }) => {
  const page = await openDepartureSheet(server, openApp);
  await getField(page, 'Departure date').pressSequentially('12122027');

  await getButton(page, 'Save').click();

  await expect(page.getByText('Leaving Sun 12 Dec')).toBeVisible();
});

test('Clear empties a partly typed time', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'hostel/guide');
  const field = getField(page, 'Check-out time');
  await field.pressSequentially('11');

  await getButton(page, 'Clear the time').click();
  await field.focus();

  expect(await field.evaluate((input) => input.validity.badInput)).toBe(false);
});

for (const [label, mode] of [
  ['Date', 'date'],
  ['Start time', 'time'],
  ['End date', 'date'],
  ['End time', 'time'],
]) {
  test(`an activity’s partly erased ${label} gets an error beside the field`, async ({ server, openApp }) => {
    server.clock.set('2027-07-08T12:00:00Z');
    const hostel = await createHostel(server);
    const activity = await createActivity(server, hostel, { end_at: '2027-07-13T12:00:00Z' });
    const page = await openApp(hostel.owner, `activities/${activity.id}`);
    await getButton(page, 'Edit').click();
    await getField(page, label).press('Backspace');

    await getButton(page, /^Save/).click();

    await expect(page.getByText(`Fill in every part of the ${mode}`)).toBeVisible();
  });
}
