import { fileURLToPath } from 'node:url';
import { expect, getButton, getField, test } from '../support/browserTest.js';
import { captureScreen } from '../support/captureScreen.js';
import { createGuest, createHostel } from '../support/factories.js';
import { postJoin } from '../support/joinRequests.js';
import { getJoinPath, joinWithPassword } from '../support/joinSteps.js';

const LONG_HOSTEL_NAME = 'The Old Tram Depot Backpackers Hostel & Rooftop Garden';
const LONG_GUEST_NAME = 'Maximiliana Wolfeschlegelstein';
const DESK_GUESTS = [
  { display_name: 'Noor', status: 'waiting', departure_date: '2027-07-11', email: 'noor@example.com' },
  { display_name: 'Ana', departure_date: '2027-07-08', email: 'ana.ferreira@example.com' },
  { display_name: LONG_GUEST_NAME, departure_date: '2027-07-08' },
  { display_name: 'Kenji', departure_date: '2027-07-09' },
  { display_name: 'Chloé', departure_date: '2027-07-14' },
  { display_name: 'Tom' },
];

test.beforeEach(({ server }) => server.clock.set('2027-07-08T12:00:00+01:00'));

async function captureAfter(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `access-${name}`);
}

test('Welcome and Join', async ({ server, openApp }) => {
  await createHostel(server, { name: 'Casa Azul', city: 'São Paulo', address: 'Rua Harmonia 275' });
  await createHostel(server, { name: LONG_HOSTEL_NAME, city: 'Porto' });
  const page = await openApp(null);
  await captureAfter(page, 'Staff sign-in', 'welcome');
  await getButton(page, "I'm a guest").click();
  await captureAfter(page, 'community rules', 'join');
  await getButton(page, 'Hostel: Choose your hostel').click();
  await captureAfter(page, 'Casa Azul', 'hostel-sheet');
  await getField(page, 'Search by name or city').fill('Ulaanbaatar');
  await captureAfter(page, 'No hostel found', 'hostel-sheet-empty');
});

test('Join during a lockout', async ({ server, openApp }) => {
  const hostel = await createHostel(server, {
    name: 'Lighthouse Keepers Surf Lodge',
    city: 'Vila Nova de Milfontes',
  });
  const guess = { deviceUserId: 'locked-device', password: 'river41' };
  await Promise.all(Array.from({ length: 4 }, () => postJoin(server, hostel, guess)));
  const page = await openApp(null);
  await page.evaluate((deviceId) => localStorage.setItem('bunkside.deviceId', deviceId), guess.deviceUserId);
  await joinWithPassword(page, { hostelName: hostel.name, password: guess.password });
  await captureAfter(page, /^Try again in/, 'join-locked');
});

test('Join by QR code', async ({ server, openApp }) => {
  const hostel = await createHostel(server, { name: 'Harbour Lights' });
  const page = await openApp(null, getJoinPath(hostel));
  await captureAfter(page, 'Welcome to Harbour Lights', 'scan');
  const otherGuest = await createGuest(server, await createHostel(server));
  await captureAfter(await openApp(otherGuest, getJoinPath(hostel)), /still in River/, 'scan-other-stay');
});

test('a QR code scanned by staff', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  await captureAfter(await openApp(hostel.owner, getJoinPath(hostel)), 'This code works', 'scan-staff');
});

test('an unlisted hostel', async ({ server, openApp }) => {
  const hostel = await createHostel(server, { listed: false });
  await captureAfter(
    await openApp(null, getJoinPath(hostel)),
    'This hostel isn’t available',
    'scan-unlisted',
  );
  await captureAfter(
    await openApp(hostel.owner, 'guest-access'),
    'New guests can’t join',
    'settings-unlisted',
  );
});

test('Waiting and Stay ended', async ({ server, openApp }) => {
  const hostel = await createHostel(server, { name: LONG_HOSTEL_NAME, city: 'Braga' });
  const waitingGuest = await createGuest(server, hostel, {
    status: 'waiting',
    display_name: LONG_GUEST_NAME,
  });
  const waitingPage = await openApp(waitingGuest);
  await captureAfter(waitingPage, 'Your request is at the desk', 'waiting');
  await hostel.owner.post(`/guests/${waitingGuest.id}/checkout`);
  await captureAfter(waitingPage, 'Please ask at reception', 'declined');
  await captureAfter(
    await openApp(await createGuest(server, hostel, { status: 'ended' })),
    'Join again',
    'ended',
  );
});

test('Guests', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  for (const columns of DESK_GUESTS) await createGuest(server, hostel, columns);
  const page = await openApp(hostel.owner, 'guests');
  await captureAfter(page, 'In now 5', 'desk');
  await page.getByRole('button', { name: /^Ana/ }).click();
  await captureAfter(page, 'Save date', 'desk-guest');
  await getButton(page, 'Remove').click();
  await captureAfter(page, 'Remove Ana?', 'desk-remove');
  await getButton(page, 'Remove guest').click();
  await getButton(page, 'Barred 1').click();
  await captureScreen(page, 'access-desk-barred');
});

test('Guest access', async ({ server, openApp }) => {
  const hostel = await createHostel(server, { password_changed_at: '2027-05-20T12:00:00Z' });
  const page = await openApp(hostel.owner, 'guest-access');
  await captureAfter(page, 'Past guests still know', 'settings');
  await page.getByRole('button', { name: /^Change guest password/ }).click();
  await captureAfter(page, 'Sign all guests out', 'password-sheet');
});

for (const [variant, name] of Object.entries({ short: 'River House', long: LONG_HOSTEL_NAME })) {
  test(`the poster with a ${variant} name`, async ({ server, openApp }) => {
    const page = await openApp((await createHostel(server, { name, city: 'Évora' })).owner, 'guest-access');
    await page.addInitScript(() => {
      window.print = () => (window.top.printedTitle = document.title);
    });
    await getButton(page, 'Print poster').click();
    await expect.poll(() => page.evaluate(() => window.printedTitle)).toBe(`${name} poster`);
    const posterHtml = await page.getByTitle('Print preview').getAttribute('srcdoc');

    await page.goto(`${server.url}/rules`);
    await page.setContent(posterHtml);
    const path = fileURLToPath(new URL(`../../output/screens/access-poster-${variant}.pdf`, import.meta.url));
    const pdf = await page.pdf({ path, format: 'Letter' });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
