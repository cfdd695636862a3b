import { MINUTE_MS } from '@bunkside/rules/time.js';
import { queryRow } from '../../server/database/queries.js';
import { expect, getButton, getField, test } from '../support/browserTest.js';
import { createGuest, createHostel, createStaff, GUEST_PASSWORD } from '../support/factories.js';
import { getJoinPath, joinWithPassword, submitGuestDetails } from '../support/joinSteps.js';

async function expectHome(page, hostel) {
  await expect(page.getByRole('tab', { name: 'Info', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: hostel.name, exact: true })).toBeVisible();
}

function getPasswordError(page) {
  return page.locator('#root').getByText('Incorrect hostel password');
}

test('check 1: a wrong password shows "Incorrect hostel password" and no Home', async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server);
  const page = await openApp(null);

  await joinWithPassword(page, { hostelName: hostel.name, password: 'river41' });

  await expect(getPasswordError(page)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('check 2: the correct password opens Home on Info, with the address and contacts', async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server);
  const page = await openApp(null);

  await joinWithPassword(page, { hostelName: hostel.name, password: 'river42', name: 'Ana' });

  await expectHome(page, hostel);
  for (const text of [hostel.address, ...hostel.phones, ...hostel.emails]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('five wrong passwords lock the form until its countdown ends', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const page = await openApp(null);
  await page.clock.install();
  await joinWithPassword(page, { hostelName: hostel.name, password: 'river41' });
  await expect(getPasswordError(page)).toBeVisible();
  for (const password of ['guess-2', 'guess-3', 'guess-4', 'guess-5']) {
    await getField(page, 'Hostel password').fill(password);
    await expect(getPasswordError(page)).toBeHidden();
    await getButton(page, 'Join').click();
    await expect(getPasswordError(page)).toBeVisible();
  }

  await expect(page.getByText(/^Try again in 9:\d\d$/)).toBeVisible();
  await expect(getButton(page, 'Join')).toBeDisabled();

  server.clock.advance(10 * MINUTE_MS);
  await page.clock.fastForward(10 * MINUTE_MS);
  await getField(page, 'Hostel password').fill(GUEST_PASSWORD);
  await getButton(page, 'Join').click();
  await expectHome(page, hostel);
});

test('a phone in Los Angeles that picks 12 July has access until 00:00 on the 14th, hostel time', async ({
  server,
  openApp,
}) => {
  server.clock.set('2027-07-08T12:00:00+01:00');
  const hostel = await createHostel(server);
  const page = await openApp(null, '', { timezoneId: 'America/Los_Angeles' });

  await joinWithPassword(page, { hostelName: hostel.name, departureDate: '2027-07-12' });

  await expectHome(page, hostel);
  await expect(page.getByText(/12 Jul/)).toBeVisible();
  const [{ departureDate, accessEndsAt }] = (await hostel.owner.get('/guests')).body;
  expect([departureDate, accessEndsAt]).toEqual(['2027-07-12', '2027-07-14T00:00:00+01:00']);
});

test('the owner’s QR link takes a name and one tap, and its key leaves the address bar', async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const ownerPage = await openApp(hostel.owner, 'guest-access', { permissions });
  await getButton(ownerPage, 'Copy link').click();
  await expect(ownerPage.getByText('Link copied')).toBeVisible();
  const joinUrl = await ownerPage.evaluate(() => navigator.clipboard.readText());

  const page = await openApp(null, joinUrl.replace(`${server.url}/app/`, ''));
  await submitGuestDetails(page);

  await expectHome(page, hostel);
  const historyUrls = await page.evaluate(() => window.navigation.entries().map(({ url }) => url));
  expect(historyUrls.join()).not.toContain(hostel.join_key);
});

test('with approval on, a newcomer waits and is let in live', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const ownerPage = await openApp(hostel.owner, 'guests');
  await getButton(ownerPage, 'Guest access').click();
  await ownerPage.getByRole('switch', { name: 'Reception approves new guests' }).click();
  await expect(ownerPage.getByRole('switch', { checked: true })).toBeVisible();
  await getButton(ownerPage, 'Back').click();
  const guestPage = await openApp(null, getJoinPath(hostel));
  await submitGuestDetails(guestPage, { name: 'Ben' });
  await expect(guestPage.getByText('Your request is at the desk')).toBeVisible();

  await getButton(ownerPage, 'Let in Ben').click();

  await expectHome(guestPage, hostel);
});

test('a removed guest stays out until staff undo the bar', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const guestPage = await openApp(null, getJoinPath(hostel));
  await submitGuestDetails(guestPage, { name: 'Ben' });
  const staffPage = await openApp(await createStaff(server, hostel), 'guests');

  await staffPage.getByRole('button', { name: /^Ben/ }).click();
  await getButton(staffPage, 'Remove').click();
  await getButton(staffPage, 'Remove guest').click();
  await expect(getButton(guestPage, 'Join again')).toBeVisible();
  await guestPage.goto(`${server.url}/app/${getJoinPath(hostel)}`);
  await submitGuestDetails(guestPage, { name: 'Ben' });
  await expect(guestPage.getByText('Please talk to reception')).toBeVisible();

  await getButton(staffPage, 'Barred 1').click();
  await getButton(staffPage, 'Undo the bar on Ben').click();
  await getButton(staffPage, 'Allow back').click();
  await expect(staffPage.getByText('Nobody is barred')).toBeVisible();
  await getButton(guestPage, 'Join').click();
  await expectHome(guestPage, hostel);
});

test.describe('scanning with a stored session', () => {
  test('a current guest goes straight to Home', async ({ server, openApp }) => {
    const hostel = await createHostel(server);

    const page = await openApp(await createGuest(server, hostel), getJoinPath(hostel));

    await expectHome(page, hostel);
    expect(page.url()).not.toContain(hostel.join_key);
  });

  test('a guest whose stay ended while the app was closed can join', async ({ server, openApp }) => {
    const hostel = await createHostel(server);
    const guest = await createGuest(server, hostel, { access_ends_at: server.clock.now() });
    const page = await openApp(guest, getJoinPath(hostel));

    await submitGuestDetails(page);

    await expectHome(page, hostel);
  });

  test('a guest of another hostel is warned, and joining ends that stay', async ({ server, openApp }) => {
    const [previousHostel, hostel] = [await createHostel(server), await createHostel(server)];
    const guest = await createGuest(server, previousHostel);
    const page = await openApp(guest, getJoinPath(hostel));
    await expect(page.getByText(`You’re still in ${previousHostel.name}`)).toBeVisible();

    await getField(page, 'Your name').fill('Ana');
    await getButton(page, 'Leave and join').click();

    await expectHome(page, hostel);
    await expect
      .poll(() => queryRow(server.pool, 'SELECT end_reason FROM memberships WHERE id = $1', [guest.id]))
      .toEqual({ end_reason: 'left' });
  });
});
