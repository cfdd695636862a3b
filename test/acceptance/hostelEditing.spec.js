import { expect, getButton, getField, getToast, test } from '../support/browserTest.js';
import { createActivity, createHostel, createStaff } from '../support/factories.js';

const BREAKFAST = { title: 'Breakfast', body: 'From 8.' };
const LATE_BREAKFAST = { title: 'Breakfast', body: 'From 9.' };
const LAUNDRY = { title: 'Laundry', body: 'In the basement.' };

async function getStoredHostel(hostel) {
  return (await hostel.owner.get(`/hostels/${hostel.id}`)).body;
}

test.describe('after a colleague changes Breakfast', () => {
  let hostel;
  let page;
  test.beforeEach(async ({ server, openApp }) => {
    hostel = await createHostel(server, { guide_sections: JSON.stringify([BREAKFAST, LAUNDRY]) });
    page = await openApp(await createStaff(server, hostel), 'hostel/guide');
    await expect(getField(page, 'Text of section 1')).toHaveValue(BREAKFAST.body);
    await hostel.owner.put(`/hostels/${hostel.id}`, { guideSections: [LATE_BREAKFAST, LAUNDRY] });
  });

  test('saving Laundry keeps both edits', async () => {
    await getField(page, 'Text of section 2').fill('On the roof.');
    await getButton(page, 'Save').click();
    await expect(getToast(page)).toHaveText('Saved');
    expect((await getStoredHostel(hostel)).guideSections).toEqual([
      LATE_BREAKFAST,
      { ...LAUNDRY, body: 'On the roof.' },
    ]);
  });

  test('saving Breakfast shows their text and keeps the form', async () => {
    await getField(page, 'Text of section 1').fill('From 7.');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('dialog')).toContainText('Under “Breakfast” they wrote: “From 9.”');
    await getButton(page, 'Keep editing').click();
    await expect(getField(page, 'Text of section 1')).toHaveValue('From 7.');
    expect((await getStoredHostel(hostel)).guideSections).toEqual([LATE_BREAKFAST, LAUNDRY]);
  });

  test('Save my version replaces their text', async () => {
    await getField(page, 'Text of section 1').fill('From 7.');
    await getButton(page, 'Save').click();
    await getButton(page, 'Save my version').click();
    await expect(getToast(page)).toHaveText('Saved');
    expect((await getStoredHostel(hostel)).guideSections[0].body).toBe('From 7.');
  });
});

test('phones that two staff add are both kept', async ({ server, openApp }) => {
  const hostel = await createHostel(server, { phones: ['111'] });
  const page = await openApp(await createStaff(server, hostel), 'hostel/contacts');
  await getButton(page, 'Add another phone').click();
  await getField(page, 'Phone 2').fill('333');
  await hostel.owner.put(`/hostels/${hostel.id}`, { phones: ['111', '222'] });
  await getButton(page, 'Save').click();
  await expect(getToast(page)).toHaveText('Saved');
  expect((await getStoredHostel(hostel)).phones).toEqual(['111', '222', '333']);
});

test('merged phones over the limit say how many to remove', async ({ server, openApp }) => {
  const phones = ['111', '222', '333', '444'];
  const hostel = await createHostel(server, { phones });
  const page = await openApp(await createStaff(server, hostel), 'hostel/contacts');
  await getButton(page, 'Add another phone').click();
  await getField(page, 'Phone 5').fill('666');
  await hostel.owner.put(`/hostels/${hostel.id}`, { phones: [...phones, '555'] });
  await getButton(page, 'Save').click();
  await expect(getToast(page)).toContainText('5 is the limit. Remove 1 and save again.');
});

test('Enter moves through the contact rows', async ({ server, openApp }) => {
  const { owner } = await createHostel(server, { phones: ['111', '222'] });
  const page = await openApp(owner, 'hostel/contacts');
  await getField(page, 'Phone 1').focus();
  for (const label of ['Phone 2', 'Email 1', 'Website']) {
    await page.keyboard.press('Enter');
    await expect(getField(page, label)).toBeFocused();
  }
});

test('Enter moves from the hostel’s name to its city and then saves', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'hostel/details');
  await getField(page, 'Hostel name').fill('Keyboard House');
  for (const label of ['Address', 'City']) {
    await page.keyboard.press('Enter');
    await expect(getField(page, label)).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await expect(getToast(page)).toHaveText('Saved');
});

async function saveMadridTimezone(page) {
  await getButton(page, /^Time zone:/).click();
  await getField(page, 'Search').fill('Madrid');
  await getButton(page, /^Madrid, Spain/).click();
  await getButton(page, 'Save').click();
}

test('a new time zone waits for confirmation when activities are upcoming', async ({ server, openApp }) => {
  server.clock.set('2027-07-08T12:00:00Z');
  const hostel = await createHostel(server);
  await createActivity(server, hostel, { start_at: '2027-07-10T21:00:00+01:00' });
  const page = await openApp(hostel.owner, 'hostel/details');
  await saveMadridTimezone(page);
  await expect(page.getByText('“Pub crawl” would no longer read 21:00')).toBeVisible();
  expect((await getStoredHostel(hostel)).timezone).toBe('Europe/Lisbon');

  await getButton(page, 'Change time zone').click();
  await expect(getToast(page)).toHaveText('Saved');
  expect((await getStoredHostel(hostel)).timezone).toBe('Europe/Madrid');
});

test('a new time zone saves at once when no activity is upcoming', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'hostel/details');
  await saveMadridTimezone(page);
  await expect(getToast(page)).toHaveText('Saved');
});
