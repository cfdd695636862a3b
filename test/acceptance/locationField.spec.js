import { createMapboxConfig } from '../../server/places/mapboxConfig.js';
import { fillTitleAndTime } from '../support/activitySteps.js';
import { expect, getButton, getField, getToast, test } from '../support/browserTest.js';
import { createAccount, createHostel } from '../support/factories.js';
import { pastePin } from '../support/locationSteps.js';
import { addPlaces, CITY_MUSEUM } from '../support/places.js';
import { startTestServer } from '../support/testServer.js';

const MUSEUM_URL = 'https://www.google.com/maps/place/Museu+do+Fado/@38.7112,-9.1276,17z';
const MUSEUM_COORDINATES = { lat: 38.7112, lng: -9.1276 };

test('a pasted link sets the meeting point’s name and pin', async ({ server, openApp }) => {
  server.clock.set('2027-07-08T12:00:00Z');
  const { owner } = await createHostel(server);
  const page = await openApp(owner, 'activity-editor');
  await fillTitleAndTime(page, { title: 'Fado night', time: '21:00' });
  await getField(page, 'Meeting point').fill(MUSEUM_URL);
  await getButton(page, 'Publish').click();
  await expect(getToast(page)).toHaveText('Published');
  const [{ meetingPoint }] = (await owner.get('/activities')).body;
  expect(meetingPoint).toEqual({ label: 'Museu do Fado', ...MUSEUM_COORDINATES });
});

test('a typed meeting point warns above the input that the pin is at the hostel', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await createHostel(server)).owner, 'activity-editor');
  const input = getField(page, 'Meeting point');
  await input.fill('Surf hut');
  const warningBox = await page.getByText('The pin is still at the hostel').boundingBox();
  expect(warningBox.y).toBeLessThan((await input.boundingBox()).y);
});

test('a pasted link names a new place', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'place-editor');
  await getField(page, 'Address').fill(MUSEUM_URL);
  await expect(getField(page, 'Name')).toHaveValue('Museu do Fado');
});

test('a link without coordinates blocks saving even an optional address', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const [place] = await addPlaces(hostel, [CITY_MUSEUM]);
  const page = await openApp(hostel.owner, `place-editor?placeId=${place.id}`);
  await getField(page, 'Address').fill('https://maps.app.goo.gl/a1B2');
  await expect(page.getByText('That link has no coordinates')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getToast(page)).toHaveText('Check the highlighted fields');
  await expect(getField(page, 'Address')).toBeFocused();
});

test('an address saves once it replaces a refused link', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'hostel/details');
  await getField(page, 'Address').fill('https://maps.app.goo.gl/a1B2');
  await getButton(page, 'Save').click();
  await expect(getToast(page)).toHaveText('Check the highlighted fields');
  await getField(page, 'Address').fill('3 Hidden Lane');
  await getButton(page, 'Save').click();
  await expect(getToast(page)).toHaveText('Saved');
});

test('setting the pin removes a refused link and keeps the typed address', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'place-editor');
  await getField(page, 'Address').fill('3 Hidden Lane https://maps.app.goo.gl/a1B2');
  await pastePin(page, '38.7112, -9.1276');
  await expect(getField(page, 'Address')).toHaveValue('3 Hidden Lane');
});

test('typed coordinates are not applied before they are complete', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'place-editor');
  await getField(page, 'Address').pressSequentially('38.7112, -9.1276');
  await getButton(page, /^Put the pin here/).click();
  await expect(page.getByText('38.71120, -9.12760')).toBeVisible();
});

test('Enter moves from a place’s address to its name and note', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'place-editor');
  await getField(page, 'Address').focus();
  for (const label of ['Name', 'Note']) {
    await page.keyboard.press('Enter');
    await expect(getField(page, label)).toBeFocused();
  }
});

test.describe('a new owner on a server with no Mapbox token and no geocoder', () => {
  let server;
  let page;
  test.beforeAll(async () => {
    server = await startTestServer({ geocoder: null, mapConfig: createMapboxConfig() });
  });
  test.afterAll(() => server.stop());
  test.beforeEach(async ({ openApp }) => {
    page = await openApp(await createAccount(server), '', { origin: server.url });
  });

  test('is not offered a search', async () => {
    await expect(getField(page, 'Address')).toHaveAttribute('placeholder', 'Type or paste a link');
  });

  test('creates a hostel without a geocoder request', async () => {
    const requestUrls = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    await pastePin(page, '38.7112, -9.1276');
    await getField(page, 'Address').fill('3 Hidden Lane');
    await expect(page.getByText('Pin set')).toBeVisible();
    await getField(page, 'Hostel name').fill('Lantern House');
    await getField(page, 'City').fill('Lisbon');
    await getField(page, 'Guest password').fill('river42');
    await getField(page, 'Reservation link').fill('book.lantern.example');
    await getButton(page, 'Create hostel').click();
    await expect(page.getByRole('heading', { name: 'Lantern House' })).toBeVisible();
    expect(requestUrls.filter((url) => url.includes('/geocode'))).toEqual([]);
  });

  test('keeps the help and the focus after entering invalid coordinates', async () => {
    await getButton(page, 'Set pin').click();
    const input = getField(page, 'Coordinates or maps link');
    await input.fill('Hidden Lane');
    await input.press('Enter');
    await expect(page.getByText('Enter coordinates like')).toBeVisible();
    await expect(page.getByText('Where to find coordinates')).toBeVisible();
    await expect(input).toBeFocused();
  });
});
