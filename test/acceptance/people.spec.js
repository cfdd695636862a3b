import { expect, getButton, getField, getToast, openTab, test } from '../support/browserTest.js';
import { chooseMessageOption, getMessage } from '../support/chatSteps.js';
import { createGuest, createHostel } from '../support/factories.js';
import { createTestImage } from '../support/photos.js';
import { postMessage } from '../support/postMessage.js';

async function createPeople(server, { anaColumns, benColumns } = {}) {
  const hostel = await createHostel(server);
  const ana = await createGuest(server, hostel, anaColumns);
  const ben = await createGuest(server, hostel, { display_name: 'Ben', ...benColumns });
  const message = await postMessage(server, ben, 'Hello from room 4');
  return { hostel, ana, ben, message };
}

function pressSheetButton(page, sheetTitle, buttonName) {
  return getButton(page.getByRole('dialog', { name: sheetTitle }), buttonName).click();
}

/** Compares positions, because FlashList recycles rows and their DOM order is not their visual order. */
async function isAbove(firstLocator, secondLocator) {
  return (await firstLocator.boundingBox()).y < (await secondLocator.boundingBox()).y;
}

test('check 9: two guests who like hiking see the Shared interests badge', async ({ server, openApp }) => {
  const { ana } = await createPeople(server, { benColumns: { interests: ['hiking'] } });
  const page = await openApp(ana, 'profile');
  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Hiking').click();
  await getButton(page, 'Save').click();

  await openTab(page, 'Chat');
  await getButton(page, 'Ben’s profile').click();
  await expect(page.getByRole('dialog').getByText('Shared interests')).toBeVisible();
  await expect(page.getByText('You both like hiking.')).toBeVisible();
});

test('Who’s here ranks first a guest who types " sao paulo" for "São Paulo"', async ({ server, openApp }) => {
  const { hostel, ana, ben } = await createPeople(server, { benColumns: { destinations: ['São Paulo'] } });
  await createGuest(server, hostel, { display_name: 'Cleo' });
  const benPage = await openApp(ben, 'chat');
  await getButton(benPage, 'Who’s here').click();
  const anaCard = benPage.getByRole('button', { name: /^Ana/ });
  const cleoCard = benPage.getByRole('button', { name: /^Cleo/ });
  await expect.poll(() => isAbove(cleoCard, anaCard)).toBe(true);

  const anaPage = await openApp(ana, 'edit-profile');
  await getField(anaPage, 'Add a destination').fill(' sao paulo');
  await anaPage.keyboard.press('Enter');
  await getButton(anaPage, 'Save').click();
  await expect(anaCard).toContainText('both heading to sao paulo');
  await expect.poll(() => isAbove(anaCard, cleoCard)).toBe(true);
});

test('a guest saves a photo and a home country', async ({ server, openApp }) => {
  const { ana } = await createPeople(server);
  const page = await openApp(ana, 'profile');
  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Add photo').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose from library').click(),
  ]);
  await chooser.setFiles({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await createTestImage().jpeg().toBuffer(),
  });
  await expect(getButton(page, 'Change photo').locator('img')).toBeVisible();
  await page.getByRole('button', { name: 'Home country' }).click();
  await getField(page, 'Search').fill('brasil');
  await page.getByRole('button', { name: 'Brazil' }).click();
  await getButton(page, 'Save').click();

  await expect(getToast(page)).toHaveText('Profile saved');
  expect((await ana.get('/me')).body).toMatchObject({
    country: 'BR',
    photoUrl: expect.stringMatching(/^\/photos\//),
  });
});

test('a block hides both guests’ messages until it is undone from Profile', async ({ server, openApp }) => {
  const { ana, ben, message } = await createPeople(server);
  const reply = await postMessage(server, ana, 'Hi Ben');
  const [anaPage, benPage] = await Promise.all([openApp(ana, 'chat'), openApp(ben, 'chat')]);
  await expect(getMessage(benPage, reply.body)).toBeVisible();

  await getButton(anaPage, 'Ben’s profile').click();
  await pressSheetButton(anaPage, 'Guest profile', 'Block');
  await pressSheetButton(anaPage, 'Block Ben?', 'Block');
  await expect(getMessage(anaPage, message.body)).toBeHidden();
  await expect(getMessage(benPage, reply.body)).toBeHidden();

  await openTab(anaPage, 'Profile');
  await getButton(anaPage, 'Blocked guests').click();
  await getButton(anaPage, 'Unblock Ben').click();
  await expect(getMessage(benPage, reply.body)).toBeVisible();
});

test('a reported message reaches staff, who mute its author', async ({ server, openApp }) => {
  const { hostel, ana, ben, message } = await createPeople(server);
  const [anaPage, ownerPage] = await Promise.all([openApp(ana, 'chat'), openApp(hostel.owner)]);
  await chooseMessageOption(anaPage, message.body, 'Report');
  await anaPage.getByRole('radio', { name: 'Harassment or bullying' }).click();
  await getButton(anaPage, 'Send report').click();

  await openTab(ownerPage, 'Profile, 1 new');
  await ownerPage.getByRole('button', { name: '1 report to look at' }).click();
  await getButton(ownerPage, 'Mute').click();
  await pressSheetButton(ownerPage, 'Mute Ben?', 'For 1 hour');

  await expect(ownerPage.getByText('All quiet')).toBeVisible();
  await expect(getMessage(anaPage, message.body)).toBeHidden();
  expect((await ben.get('/me')).body.mutedUntil).not.toBeNull();
});

test('staff remove a reported guest from the queue', async ({ server, openApp }) => {
  const { hostel, ana, ben } = await createPeople(server);
  await ana.post('/reports', { guestId: ben.id, reason: 'offensive' });
  const page = await openApp(hostel.owner, 'reports');
  await getButton(page, 'Remove guest').click();
  await pressSheetButton(page, 'Remove Ben?', 'Remove guest');

  await expect(page.getByText('All quiet')).toBeVisible();
  expect((await ben.get('/me')).body.code).toBe('stay_ended');
});

test('the sender of a blocked word is told which word it was', async ({ server, openApp }) => {
  const { hostel, ben } = await createPeople(server);
  const [ownerPage, benPage] = await Promise.all([
    openApp(hostel.owner, 'blocked-words'),
    openApp(ben, 'chat'),
  ]);
  await getField(ownerPage, 'Word or phrase').fill('rat');
  await getButton(ownerPage, 'Block this word').click();
  await expect(getButton(ownerPage, 'Remove rat')).toBeVisible();

  await getField(benPage, 'Message').fill('You RAT');
  await getButton(benPage, 'Send').click();
  await expect(getMessage(benPage, 'You RAT')).toContainText('“rat”');
});

test('after Delete my data, a chat that is already open reads "Former guest"', async ({
  server,
  openApp,
}) => {
  const { ana, ben, message } = await createPeople(server);
  await postMessage(server, ana, 'Hello back', { replyToId: message.id });
  const [anaPage, benPage] = await Promise.all([openApp(ana, 'chat'), openApp(ben, 'profile')]);
  await expect(anaPage.getByText('Ben', { exact: true })).toHaveCount(2);

  await getButton(benPage, 'Delete my data').click();
  await getButton(benPage, 'Delete for good').click();

  await expect(benPage).toHaveURL(/welcome/);
  await expect(anaPage.getByText('Former guest')).toHaveCount(2);
  await expect(anaPage.getByTestId('chat-list')).not.toContainText('Ben');
});

test('a country is found by its everyday name, and commas separate destinations', async ({
  server,
  openApp,
}) => {
  const guest = await createGuest(server, await createHostel(server));
  const page = await openApp(guest, 'edit-profile');

  await getButton(page, /^Home country/).click();
  await getField(page, 'Search').fill('holland');
  await getButton(page, /Netherlands/).click();
  await getField(page, 'Add a destination').fill('Porto, Madrid,');
  await getButton(page, 'Save').click();

  await expect(getToast(page)).toHaveText('Profile saved');
  expect((await guest.get('/me')).body).toMatchObject({ country: 'NL', destinations: ['Porto', 'Madrid'] });
});

test('reports about one guest share a card, and dismissing it names them all', async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server);
  const subject = await createGuest(server, hostel);
  for (const reason of ['spam', 'danger']) {
    await (await createGuest(server, hostel)).post('/reports', { guestId: subject.id, reason });
  }
  const page = await openApp(hostel.owner, 'reports');
  await expect(page.getByText(/^Reported by/)).toHaveCount(2);

  await getButton(page, 'Dismiss').click();

  await expect(page.getByText('Dismiss these 2 reports?')).toBeVisible();
});
