import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { addActivity, createBoardFixture, signUpNewGuests } from '../support/activities.js';
import { getActivityCard } from '../support/activitySteps.js';
import { expect, getButton, getField, test } from '../support/browserTest.js';
import { captureScreen } from '../support/captureScreen.js';
import { postPhoto } from '../support/photos.js';

const LONG_TITLE = 'Sunrise hike to the old lighthouse, with a picnic breakfast and a swim after';

async function uploadCoverDrawing(staff, name) {
  const path = fileURLToPath(new URL(`../../app/assets/covers/${name}.svg`, import.meta.url));
  const response = await postPhoto(staff, await sharp(path).resize(1200).jpeg().toBuffer());
  return response.body.url;
}

async function createPopulatedBoard(server) {
  const { staff, guest } = await createBoardFixture(server);
  await signUpNewGuests(
    server,
    await addActivity(staff, { title: 'Old town walking tour', startAt: '2027-07-08T11:00' }),
    6,
  );
  const pubCrawl = await addActivity(staff, {
    title: 'Harbour pub crawl',
    description:
      'Four bars, a welcome drink in each, and club entry at the end.\nBring your ID and comfortable shoes.',
    photos: await Promise.all(['night', 'lounge', 'sunset'].map((name) => uploadCoverDrawing(staff, name))),
    startAt: '2027-07-08T22:00',
    endAt: '2027-07-09T02:00',
    price: '12',
    capacity: 8,
    repeat: { weekdays: [6], until: '2027-07-17' },
  });
  await guest.post(`/activities/${pubCrawl.id}/signup`);
  await signUpNewGuests(server, pubCrawl, 7);
  const hike = await addActivity(staff, {
    title: LONG_TITLE,
    startAt: '2027-07-09T05:30',
    endAt: '2027-07-10T11:00',
    meetingPoint: {
      label: 'Bus stop opposite the fish market, Harbour Street, Old Town',
      lat: 38.711,
      lng: -9.138,
    },
    price: '1250000',
    currency: 'IDR',
    capacity: 20,
  });
  return { staff, guest, pubCrawl, hike };
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('guest board and detail', async ({ server, openApp }) => {
  const { guest } = await createPopulatedBoard(server);
  const page = await openApp(guest, 'activities');
  await expect(getActivityCard(page, 'Old town walking tour')).toBeVisible();
  await captureScreen(page, 'activities-board');

  await getActivityCard(page, 'Harbour pub crawl').first().click();
  await expect(page.getByRole('heading', { name: 'Meeting point' })).toBeVisible();
  await captureScreen(page, 'activities-detail');

  await getButton(page, 'Open photo 2 of 3').click();
  await captureScreen(page, 'activities-viewer');
});

test('guest in another zone', async ({ server, openApp }) => {
  const { guest, hike } = await createPopulatedBoard(server);
  await guest.post(`/activities/${hike.id}/signup`);
  const page = await openApp(guest, 'activities', { timezoneId: 'Australia/Sydney' });
  await getButton(page, 'My activities').click();
  await expect(getActivityCard(page, LONG_TITLE)).toBeVisible();
  await getActivityCard(page, LONG_TITLE).click();
  await expect(page.getByRole('heading', { name: 'Meeting point' })).toBeVisible();
  await captureScreen(page, 'activities-detail-long');

  await getButton(page, 'Back').click();
  await expect(getActivityCard(page, LONG_TITLE)).toBeVisible();
  await captureScreen(page, 'activities-mine');
});

test('guest with no sign-ups', async ({ server, openApp }) => {
  const { guest } = await createBoardFixture(server);
  const page = await openApp(guest, 'activities');
  await getButton(page, 'My activities').click();
  await expect(page.getByText('No plans yet')).toBeVisible();
  await captureScreen(page, 'activities-mine-empty');
});

test('staff detail and its sheets', async ({ server, openApp }) => {
  const { staff, pubCrawl } = await createPopulatedBoard(server);
  const page = await openApp(staff, `activities/${pubCrawl.id}`);
  await scrollToTop(page.getByRole('heading', { name: 'Manage' }));
  await captureScreen(page, 'activities-detail-staff');

  await getButton(page, 'Cancel this date').click();
  await captureScreen(page, 'activities-cancel-sheet');
});

test('editor for an existing activity', async ({ server, openApp }) => {
  const { staff, pubCrawl } = await createPopulatedBoard(server);
  const page = await openApp(staff, `activity-editor?activityId=${pubCrawl.id}`);
  await scrollToTop(page.getByRole('heading', { name: 'Details' }));
  await captureScreen(page, 'activities-editor-details');
  await scrollToTop(page.getByRole('heading', { name: 'Price and seats' }));
  await captureScreen(page, 'activities-editor-price');

  await getField(page, 'Capacity').fill('6');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'activities-scope-sheet');
});

test('drafts and a new activity', async ({ server, openApp }) => {
  const { staff } = await createBoardFixture(server);
  for (const title of ['Family dinner', 'Surf lesson', LONG_TITLE]) {
    await addActivity(staff, { title, status: 'draft', price: '15', capacity: 10 });
  }
  const page = await openApp(staff, 'activities');
  await getButton(page, 'Drafts').click();
  await expect(getActivityCard(page, 'Surf lesson')).toBeVisible();
  await captureScreen(page, 'activities-drafts');

  await getButton(page, 'New activity').click();
  await expect(getField(page, 'Title')).toBeVisible();
  await captureScreen(page, 'activities-editor-new');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await getButton(page, 'Publish').click();
  await scrollToTop(page.getByText('Start time', { exact: true }));
  await captureScreen(page, 'activities-editor-repeat');
});

test('the photo source sheet of the editor', async ({ server, openApp }) => {
  const { staff } = await createBoardFixture(server);
  const page = await openApp(staff, 'activity-editor');
  await getButton(page, 'Add photo').click();
  await expect(getButton(page, 'Choose from library')).toBeVisible();
  await captureScreen(page, 'activities-photo-source-sheet');
});
