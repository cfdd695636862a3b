import {
  addActivity,
  createBoardFixture,
  getBoard,
  getNotices,
  getStoredStartTimes,
  putActivity,
} from '../support/activities.js';
import { addEditorPhotos, fillTitleAndTime, getActivityCard } from '../support/activitySteps.js';
import { expect, getButton, getField, getToast, test } from '../support/browserTest.js';
import { createGuest } from '../support/factories.js';
import { createTestImage, uploadTestPhoto } from '../support/photos.js';

const PHOTO_COLORS = ['teal', 'orange', 'purple'];

test('check 3: a published activity appears live on the guest board with count 0/2', async ({
  server,
  openApp,
}) => {
  const { staff, guest } = await createBoardFixture(server);
  const guestPage = await openApp(guest, 'activities');
  await expect(guestPage.getByText('No activities yet')).toBeVisible();

  const staffPage = await openApp(staff, 'activities');
  await getButton(staffPage, 'Create').click();
  await fillTitleAndTime(staffPage, { title: 'Pub crawl', time: '22:00' });
  const photos = await Promise.all(PHOTO_COLORS.map((color) => createTestImage({ color }).jpeg().toBuffer()));
  await addEditorPhotos(staffPage, photos);
  await expect(staffPage.getByRole('img', { name: /^Photo \d$/ })).toHaveCount(3);
  await getField(staffPage, 'Capacity').fill('2');
  await getField(staffPage, 'Price').fill('10');
  await getButton(staffPage, 'Publish').click();

  const card = getActivityCard(guestPage, 'Pub crawl');
  await expect(card).toContainText('0/2');
  await expect(card).toContainText('€10.00');
  await card.click();
  await expect(getButton(guestPage, 'Open photo 1 of 3')).toBeVisible();
});

test('22:00 entered on a Sydney phone for a Lisbon hostel is 21:00 UTC and reads 22:00 everywhere', async ({
  server,
  openApp,
}) => {
  const { hostel, staff, guest } = await createBoardFixture(server);
  const sydneyPage = await openApp(staff, 'activity-editor', { timezoneId: 'Australia/Sydney' });
  await fillTitleAndTime(sydneyPage, { title: 'Pub crawl', date: '2027-07-10', time: '22:00' });
  await getButton(sydneyPage, 'Publish').click();

  await expect(sydneyPage.getByText('22:00 – 00:00 hostel time').filter({ visible: true })).toBeVisible();
  expect(await getStoredStartTimes(server, hostel)).toEqual(['2027-07-10T21:00:00.000Z']);
  const lisbonPage = await openApp(guest, 'activities');
  await expect(lisbonPage.getByText('22:00 – 00:00', { exact: true })).toBeVisible();
});

test('a guest opens the photo viewer at the photo they swiped to', async ({ server, openApp }) => {
  const { staff, guest } = await createBoardFixture(server);
  const photos = await Promise.all(PHOTO_COLORS.map((color) => uploadTestPhoto(staff, { color })));
  const activity = await addActivity(staff, { photos });
  const page = await openApp(guest, `activities/${activity.id}`);

  await getButton(page, 'Open photo 2 of 3').click();
  await expect(page.getByRole('img', { name: 'Pub crawl, photo 2' })).toBeInViewport({ ratio: 0.9 });
  await getButton(page, 'Show photo 3').click();
  await expect(page.getByRole('img', { name: 'Pub crawl, photo 3' })).toBeInViewport({ ratio: 0.9 });
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('staff repeat an activity daily, then cancel one date and all later ones', async ({
  server,
  openApp,
}) => {
  const { staff } = await createBoardFixture(server);
  const page = await openApp(staff, 'activities');
  await getButton(page, 'New activity').click();
  await fillTitleAndTime(page, { title: 'Pub crawl', date: '2027-07-10', time: '22:00' });
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await getButton(page, 'Every day').click();
  await getField(page, 'Until').fill('2027-07-12');
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Sign-ups')).toBeVisible();
  await getButton(page, 'Back').click();

  await getActivityCard(page, 'Pub crawl').nth(1).click();
  await getButton(page, 'Cancel this and later dates').click();
  await getButton(page, 'Cancel without email').click();
  await expect(getToast(page)).toHaveText('Activity cancelled');
  await getButton(page, 'Back').click();

  await expect(getActivityCard(page, 'Pub crawl')).toHaveCount(1);
  await getButton(page, 'Cancelled').click();
  await expect(getActivityCard(page, 'Pub crawl')).toHaveCount(2);
});

test('moving an activity tells its signers in the chat and by email', async ({ server, openApp }) => {
  const { hostel, staff } = await createBoardFixture(server);
  const activity = await addActivity(staff);
  const signer = await createGuest(server, hostel, { email: 'moved-signer@guest.example' });
  await signer.post(`/activities/${activity.id}/signup`);

  const page = await openApp(staff, `activities/${activity.id}`);
  await getButton(page, 'Edit').click();
  await getField(page, 'Start time').fill('20:30');
  await expect(page.getByText('Ends the same day')).toBeVisible();
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Save and email them').click();

  await expect(page.getByText('20:30 – 22:30').filter({ visible: true })).toBeVisible();
  expect((await getNotices(signer))[0].notice).toMatchObject({ kind: 'activity_moved', forYou: true });
  expect((await server.mailbox.waitForMessage(signer.row.email)).text).toContain('20:30');
});

test('an edit keeps what a colleague changed while the editor was open', async ({ server, openApp }) => {
  const { staff } = await createBoardFixture(server);
  const activity = await addActivity(staff, { price: '8,50', capacity: 5 });
  const page = await openApp(staff, `activity-editor?activityId=${activity.id}`);
  await getField(page, 'Capacity').fill('8');

  await putActivity(staff, activity, { title: 'Bar crawl' });
  await getButton(page, 'Save changes').click();

  await expect(getToast(page)).toHaveText('Changes saved');
  expect(await getBoard(staff)).toMatchObject([{ title: 'Bar crawl', capacity: 8, price: '8.50' }]);
});

test('staff duplicate a past activity as a draft and publish it', async ({ server, openApp }) => {
  const { staff, guest } = await createBoardFixture(server);
  await addActivity(staff, { price: '12' });
  server.clock.set('2027-07-12T12:00:00+01:00');
  const page = await openApp(staff, 'activities');

  await getButton(page, 'Past').click();
  await getActivityCard(page, 'Pub crawl').click();
  await getButton(page, 'Duplicate').click();
  await getButton(page, 'Draft').click();
  await getButton(page, 'Save draft').click();
  await expect(getToast(page)).toHaveText('Saved to Drafts');
  await getButton(page, 'Publish').click();

  await expect(getToast(page)).toHaveText('Published');
  expect(await getBoard(guest)).toMatchObject([{ startAt: '2027-07-12T22:00:00+01:00', price: '12.00' }]);
});
