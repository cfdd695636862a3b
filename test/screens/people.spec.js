import { expect, getButton, getField, test } from '../support/browserTest.js';
import { captureScreen } from '../support/captureScreen.js';
import { createGuest, createHostel } from '../support/factories.js';
import { postMessage } from '../support/postMessage.js';

const LONG_NAME = 'Maximiliane von Hohenzollern-S';
const OTHER_GUESTS = [
  {
    display_name: 'Tomás',
    country: 'AR',
    interests: ['Hiking', 'Football', 'Cooking'],
    destinations: ['Seville'],
  },
  { display_name: 'Yuki', country: 'JP', interests: ['Museums', 'Art', 'Cycling'], destinations: ['Madrid'] },
  { display_name: 'ليلى', country: 'JO', interests: ['Coffee', 'History'] },
  { display_name: 'Noah' },
];

async function createScene(server) {
  server.clock.set('2027-07-08T18:30:00Z');
  const hostel = await createHostel(server);
  const ana = await createGuest(server, hostel, {
    country: 'BR',
    email: 'ana@guest.example',
    interests: ['Hiking', 'Coffee', 'Live music', 'Street art'],
    destinations: ['Porto', 'São Miguel'],
    departure_date: '2027-07-12',
    access_ends_at: '2027-07-13T23:00:00Z',
  });
  const max = await createGuest(server, hostel, {
    display_name: LONG_NAME,
    country: 'DE',
    interests: ['Hiking', 'Live music', 'Climbing', 'Photography', 'Languages', 'Natural wine'],
    destinations: ['Porto', 'Santiago de Compostela'],
  });
  const others = await Promise.all(OTHER_GUESTS.map((columns) => createGuest(server, hostel, columns)));
  return { hostel, ana, max, others };
}

async function createReports(server, { ana, max, others }) {
  const message = await postMessage(
    server,
    max,
    'Selling festival tickets, half price. Send me the money first and I’ll bring them tomorrow.',
  );
  await ana.post('/reports', {
    messageId: message.id,
    reason: 'spam',
    note: 'I paid yesterday and got nothing.',
  });
  await others[0].post('/reports', { guestId: others[3].id, reason: 'danger' });
}

async function captureWithText(page, text, name) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `people-${name}`);
}

test('the Profile tab of a guest', async ({ server, openApp }) => {
  const { ana } = await createScene(server);
  const page = await openApp(ana, 'profile');
  await captureWithText(page, 'Edit profile', 'profile-guest');
  await captureWithText(page, 'Bunkside 1.', 'profile-guest-end');
  await getButton(page, 'Delete my data').click();
  await captureWithText(page, 'Delete your data?', 'delete-data');
});

test('the Profile tab of the owner', async ({ server, openApp }) => {
  const scene = await createScene(server);
  await createReports(server, scene);
  await createGuest(server, scene.hostel, { status: 'waiting' });
  const page = await openApp(scene.hostel.owner, 'profile');
  await captureWithText(page, '2 reports to look at', 'profile-owner');
  await captureWithText(page, 'Sign out', 'profile-owner-end');
  await getButton(page, 'Edit profile').click();
  await captureWithText(page, 'with a Staff badge', 'editor-staff');
});

test('the profile editor of a guest', async ({ server, openApp }) => {
  const { ana } = await createScene(server);
  const page = await openApp(ana, 'edit-profile');
  await captureWithText(page, 'Home country', 'editor-guest');
  await getButton(page, 'Add photo').click();
  await captureWithText(page, 'Choose from library', 'photo-source-sheet');
});

test('the departure sheet', async ({ server, openApp }) => {
  const { ana } = await createScene(server);
  const page = await openApp(ana, 'profile');
  await getButton(page, /Your departure date/).click();
  await captureWithText(page, 'When do you leave?', 'departure-sheet');
});

test('Who’s here, the preview and the report sheet', async ({ server, openApp }) => {
  const { ana } = await createScene(server);
  const page = await openApp(ana, 'whos-here');
  await captureWithText(page, 'Shared interests', 'whos-here');
  await page.getByRole('button', { name: LONG_NAME }).click();
  await captureWithText(page, 'Next destinations', 'preview');
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await captureScreen(page, 'people-report-sheet');
  await getButton(page, 'Send report').click();
  await getButton(page, 'Say hi in the chat').click();
  await expect(getField(page, 'Message')).toHaveValue(`Hi ${LONG_NAME}! `);
});

test('Who’s here with an empty profile', async ({ server, openApp }) => {
  const { others } = await createScene(server);
  const page = await openApp(others.at(-1), 'whos-here');
  await expect(getButton(page, 'Add interests')).toBeVisible();
  await captureScreen(page, 'people-whos-here-empty-profile');
});

test('blocked guests', async ({ server, openApp }) => {
  const { ana, max, others } = await createScene(server);
  for (const { id } of [max, others[0]]) await ana.put(`/guests/${id}/block`);
  const page = await openApp(ana, 'blocked-guests');
  await captureWithText(page, 'Tomás', 'blocked-guests');
});

test('the report queue', async ({ server, openApp }) => {
  const scene = await createScene(server);
  const { hostel, max } = scene;
  await createReports(server, scene);
  const page = await openApp(hostel.owner, 'reports');
  await captureWithText(page, '2 to look at', 'reports');
  await hostel.owner.put(`/guests/${max.id}/mute`, { hours: 24 });
  await getButton(page, `View ${LONG_NAME}’s profile`).click();
  await captureWithText(page, 'Unmute', 'preview-staff');
});

test('blocked words', async ({ server, openApp }) => {
  const { owner } = await createHostel(server);
  for (const word of ['crypto', 'send me the money', 'idiot', 'pills', 'door code'])
    await owner.post('/blocked-words', { word });
  const page = await openApp(owner, 'blocked-words');
  await captureWithText(page, '5 blocked words', 'blocked-words');
});

test('the served pages', async ({ server, page }) => {
  for (const name of ['rules', 'privacy', 'delete-data']) {
    await page.goto(`${server.url}/${name}`);
    await captureScreen(page, `people-page-${name}`);
  }
});
