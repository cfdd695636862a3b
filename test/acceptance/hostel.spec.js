import { expect, getButton, getField, getToast, openPopup, test } from '../support/browserTest.js';
import { createAccount, createGuest, createHostel, createStaff } from '../support/factories.js';
import { createDepartingGuest, sumInsights } from '../support/hostelInfo.js';
import { pickLocation } from '../support/locationSteps.js';

const DATED_URL = 'https://book.example/stay?ref=app&checkin={checkin}&checkout={checkout}#rooms';

async function selectOption(page, { label, query, optionName }) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await getField(page, 'Search').fill(query);
  await page.getByRole('dialog').getByRole('button', { name: optionName }).click();
}

test('check 12: Extend your stay opens the reservation URL', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const page = await openApp(await createGuest(server, hostel));
  await expect(page.getByText('Opens book.riverhouse.example')).toBeVisible();
  await expect(getButton(page, 'More nights')).toBeHidden();

  const popup = await openPopup(page, getButton(page, 'Extend your stay'));

  expect(popup.url()).toBe(hostel.reservation_url);
});

test('a guest extends two nights from 31 December and keeps access', async ({ server, openApp }) => {
  server.clock.set('2027-12-30T12:00:00Z');
  const hostel = await createHostel(server, { reservation_url: DATED_URL });
  const guest = await createDepartingGuest(server, hostel, '2027-12-31');
  const page = await openApp(guest, 'info', { timezoneId: 'America/Los_Angeles' });
  await expect(page.getByText('Why not stay a little longer?')).toBeVisible();

  await getButton(page, 'More nights').click();
  const popup = await openPopup(page, getButton(page, 'Extend your stay'));
  expect(popup.url()).toBe('https://book.example/stay?ref=app&checkin=2027-12-31&checkout=2028-01-02#rooms');
  await popup.close();

  await getButton(page, 'Yes, I extended').click();
  await getButton(page, 'Confirm new date').click();
  await expect(page.getByText('3 nights left')).toBeVisible();
  await expect
    .poll(() => sumInsights(server, hostel))
    .toEqual({ reservationOpens: 1, extensions: 1, extensionNights: 2 });

  server.clock.set('2028-01-02T09:00:00Z');
  await page.reload();
  await expect(page.getByText('Last day here')).toBeVisible();
});

test('the extension question survives a double tap and a reload', async ({ server, openApp }) => {
  const page = await openApp(await createGuest(server, await createHostel(server)));
  await page.context().route(/^https:/, (route) => route.fulfill({ body: 'External page' }));
  await getButton(page, 'Extend your stay').dblclick();
  await expect(page.getByText('Did you extend your stay?')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('bunkside.cache.preferences') ?? ''))
    .toContain('proposedDate');

  await page.reload();
  await getButton(page, 'Not yet').click();

  await expect(getButton(page, 'Extend your stay')).toBeVisible();
});

test('offline, Extend your stay and Directions say so and open nothing', async ({ server, openApp }) => {
  const page = await openApp(await createGuest(server, await createHostel(server)));
  await expect(getButton(page, 'Extend your stay')).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await expect(page.getByText('Offline — last updated')).toBeVisible();

  for (const name of ['Extend your stay', 'Directions']) {
    await expect(getToast(page)).toBeHidden();
    await getButton(page, name).click();
    await expect(getToast(page)).toHaveText("You're offline");
  }
  expect(page.context().pages()).toHaveLength(1);
});

test('an owner creates a hostel and is led to the next steps', async ({ server, openApp }) => {
  const page = await openApp(await createAccount(server));
  await getField(page, 'Hostel name').fill('Lantern House');
  await pickLocation(page, 'Address');
  await expect(getField(page, 'City')).not.toHaveValue('');
  await expect(getButton(page, 'Time zone: Lisbon, Portugal')).toBeVisible();
  await selectOption(page, { label: 'Time zone', query: 'thailand', optionName: 'Bangkok' });
  await selectOption(page, { label: 'Currency', query: 'thailand', optionName: 'THB' });
  await getField(page, 'Guest password').fill('river42');
  await getField(page, 'Reservation link').fill('http://book.lantern.example');
  await getField(page, 'Phone 1').fill('+66 (0)2 000 0000');
  await getButton(page, 'Create hostel').click();
  await expect(page.getByText('“http:” links aren’t allowed')).toBeVisible();

  await getField(page, 'Reservation link').fill(' book.lantern.example ');
  await getButton(page, 'Create hostel').click();

  await expect(page.getByRole('heading', { name: 'Lantern House' })).toBeVisible();
  await expect(page.getByText('+66 (0)2 000 0000')).toBeVisible();
  await getButton(page, /Put up the reception poster/).click();
  await expect(page.getByRole('heading', { name: 'Guest access' })).toBeVisible();
});

test('a house guide that staff write reaches a guest live', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const guestPage = await openApp(await createGuest(server, hostel), 'info', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const staffPage = await openApp(await createStaff(server, hostel));
  await getButton(staffPage, 'Edit hostel').click();
  await getButton(staffPage, /^House guide/).click();
  await getField(staffPage, 'Wi-Fi password').fill('sardines2027');
  await getButton(staffPage, 'Add Laundry').click();
  await getField(staffPage, 'Text of section 1').fill('In the basement.');
  await getButton(staffPage, 'Add Breakfast').click();
  await getField(staffPage, 'Text of section 2').fill('From 8 on the roof.');
  await getButton(staffPage, 'Move section 2 up').click();
  await getButton(staffPage, 'Save').click();

  await expect(getButton(guestPage, /^(Breakfast|Laundry)$/)).toHaveText([/Breakfast/, /Laundry/]);
  await expect(guestPage.getByText('From 8 on the roof.')).toBeVisible();
  await getButton(guestPage, /^Copy Wi-Fi password/).click();
  await expect(getToast(guestPage)).toHaveText('Wi-Fi password copied');
  expect(await guestPage.evaluate(() => navigator.clipboard.readText())).toBe('sardines2027');
});

async function returnToInfo(page) {
  await expect(page).toHaveURL(/hostel$/);
  await getButton(page, 'Back').click();
}

test('reordering contacts keeps a colleague’s edit from the same moment', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const page = await openApp(await createStaff(server, hostel), 'hostel/contacts');
  await getButton(page, 'Add another phone').click();
  await getField(page, 'Phone 2').fill('910 000 000 (nights)');
  await getButton(page, 'Move phone 2 up').click();
  await hostel.owner.put(`/hostels/${hostel.id}`, { website: 'river.example' });

  await getButton(page, 'Save').click();
  await returnToInfo(page);

  await expect(getButton(page, /^Phone/)).toHaveText([/910 000 000 \(nights\)/, /\+351 210 000 000/]);
  await expect(getButton(page, /^Website/)).toContainText('river.example');
});

test('staff turn a pasted search link into a dated link and test it', async ({ server, openApp }) => {
  server.clock.set('2027-07-08T12:00:00Z');
  const hostel = await createHostel(server);
  const page = await openApp(await createStaff(server, hostel), 'hostel/links');
  const expectedUrl = 'https://new.example/?from=2027-07-08&to=2027-07-10';

  await getField(page, 'Reservation link').fill('HTTPS://new.example/?from=2027-09-01&to=2027-09-05 ');
  await getButton(page, 'Use each guest’s dates').click();
  await expect(page.getByText(expectedUrl)).toBeVisible();
  const popup = await openPopup(page, getButton(page, 'Test link'));
  expect(popup.url()).toBe(expectedUrl);

  await getButton(page, 'Save').click();
  await returnToInfo(page);
  await expect(page.getByText('Takes guests to new.example, with their dates filled in')).toBeVisible();
});
