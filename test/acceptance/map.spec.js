import { TOWN_PLACES } from '../../dev/town/places.js';
import { createMapboxConfig } from '../../server/places/mapboxConfig.js';
import { expect, getButton, getField, openPopup, openTab, test } from '../support/browserTest.js';
import { createActivity, createGuest, createHostel } from '../support/factories.js';
import { pastePin, pickLocation } from '../support/locationSteps.js';
import { pressAndHold, waitForMap } from '../support/mapSteps.js';
import { createTestImage } from '../support/photos.js';
import { addPlaces, CITY_MUSEUM, generateCrowdedPlaces } from '../support/places.js';
import { startTestServer } from '../support/testServer.js';

/** Gives `page` the production map config, with every tile answered locally by `tileResponse`. */
async function routeMapboxTiles(page, server, tileResponse) {
  const configText = JSON.stringify(createMapboxConfig('pk.test')).replaceAll(
    'https://api.mapbox.com',
    server.url,
  );
  await page.route('**/map/config', async (route) =>
    route.fulfill({ response: await route.fetch(), body: configText }),
  );
  await page.route('**/styles/v1/**', (route) => route.fulfill(tileResponse));
}

test('check 8: guests see a museum that staff add by long-press, and the restaurant filter hides it', async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server);
  const guestPage = await openApp(await createGuest(server, hostel), 'map');
  const staffPage = await openApp(hostel.owner, 'map');
  await waitForMap(guestPage);
  await waitForMap(staffPage);

  await pressAndHold(staffPage, { x: 110, y: 330 }, getButton(staffPage, 'Add to map'));
  await getField(staffPage, 'Name').fill('City Museum');
  await getButton(staffPage, 'Museum').click();
  await getButton(staffPage, 'Add to map').click();

  const pin = getButton(guestPage, 'City Museum, Museum');
  await expect(pin).toBeVisible();
  const { x, y, width, height } = await pin.boundingBox();
  expect(Math.hypot(x + width / 2 - 110, y + height / 2 - 330)).toBeLessThan(2);
  await getButton(guestPage, 'Restaurants 0').click();
  await expect(pin).toBeHidden();
});

test('staff add a place by search, move its pin and delete it', async ({ server, openApp }) => {
  const { owner } = await createHostel(server);
  const page = await openApp(owner, 'map');
  const card = page.getByRole('region', { name: 'City Museum' });
  await getButton(page, 'Add a place').click();
  await pickLocation(page, 'Address', 'City Museum');
  await getButton(page, 'Add to map').click();
  await expect(card).toContainText('13 Grand Avenue');
  const [addedPlace] = (await owner.get('/places')).body;

  await getButton(card, 'Edit').click();
  await getButton(page, 'Move pin').click();
  const pickerMap = await waitForMap(page.getByRole('dialog'));
  await pickerMap.tap({ position: { x: 60, y: 200 } });
  await getButton(page, 'Use this pin').click();
  await getButton(page, 'Save').click();
  await expect.poll(async () => (await owner.get('/places')).body[0].lng).toBeLessThan(addedPlace.lng);

  await getButton(card, 'Edit').click();
  await getButton(page, 'Delete place').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Press and hold the map to add a place')).toBeVisible();
});

test('a guest finds a place among 449 and gets directions', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const places = await addPlaces(hostel, generateCrowdedPlaces(449));
  const page = await openApp(await createGuest(server, hostel), 'map');
  await getButton(page, 'Show list').click();
  await getField(page, 'Search places').fill('CAFE oko 448');
  await getButton(page, /^Café Ökö 448/).click();
  await getButton(page, 'Show on map').click();
  await expect(getButton(page, 'Café Ökö 448, Restaurant')).toBeInViewport();

  const popup = await openPopup(page, getButton(page, 'Directions'));
  expect(popup.url()).toContain(`destination=${places[448].lat}%2C${places[448].lng}`);
});

test('a cluster zooms in until only places at one spot remain, and then lists them', async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server);
  const nearbyBar = { ...CITY_MUSEUM, name: 'Corner Bar', category: 'bar', lng: CITY_MUSEUM.lng + 0.0003 };
  await addPlaces(hostel, [CITY_MUSEUM, { ...CITY_MUSEUM, name: 'Museum Café' }, nearbyBar]);
  const page = await openApp(await createGuest(server, hostel), 'map');
  await getButton(page, '3 places').tap();
  await expect(getButton(page, 'Corner Bar, Bar')).toBeInViewport();
  await getButton(page, '2 places').tap();
  await getButton(page, /^Museum Café/).tap();
  await expect(page.getByRole('region', { name: 'Museum Café' })).toBeVisible();
});

test('a meeting point leads to its activity', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  await createActivity(server, hostel);
  const page = await openApp(await createGuest(server, hostel), 'map');
  await getButton(page, 'Meeting points 1').click();
  await getButton(page, 'Pub crawl, Meeting point').click();
  await getButton(page, 'View activity').click();
  await expect(getButton(page, 'Sign up')).toBeVisible();
});

test('a position that is already permitted is shown and never sent', async ({ server, openApp }) => {
  const guest = await createGuest(server, await createHostel(server));
  const geolocation = { latitude: 38.71234, longitude: -9.13876 };
  const page = await openApp(guest, 'info', { geolocation, permissions: ['geolocation'] });
  const requestTexts = [];
  page.on('request', (request) => requestTexts.push(`${request.url()} ${request.postData()}`));
  await openTab(page, 'Map');
  await expect(page.getByRole('img', { name: 'You are here' })).toBeVisible();
  expect(requestTexts.join()).not.toContain('38.712');
});

test('the list takes over when every tile fails', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  await addPlaces(hostel, TOWN_PLACES);
  const page = await openApp(await createGuest(server, hostel), 'info');
  await routeMapboxTiles(page, server, { status: 401 });
  await openTab(page, 'Map');
  await expect(page.getByText('The map didn’t load')).toBeVisible();
  await expect(getButton(page, /^Tasca da Inês/)).toBeVisible();
});

test('a map whose worker and style sheets failed to download loads on Try again', async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server);
  await addPlaces(hostel, [CITY_MUSEUM]);
  const page = await openApp(await createGuest(server, hostel), 'info');
  await page.route('**/vendor/**', (route) => route.abort());
  await openTab(page, 'Map');
  await expect(page.getByText('The map didn’t load')).toBeVisible();

  await page.unroute('**/vendor/**');
  await getButton(page, 'Try again').click();

  await waitForMap(page);
});

test('Mapbox’s tiles show with its logo and attribution', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  await addPlaces(hostel, TOWN_PLACES);
  const page = await openApp(await createGuest(server, hostel), 'info');
  await routeMapboxTiles(page, server, { body: await createTestImage().png().toBuffer() });

  await openTab(page, 'Map');

  await expect(page.getByRole('link', { name: 'Mapbox logo' })).toHaveCSS('background-image', /svg/);
  await expect(page.getByRole('link', { name: '© OpenStreetMap' })).toBeVisible();
});

test.describe('on a server with no Mapbox token and no geocoder', () => {
  let server;
  test.beforeAll(async () => {
    server = await startTestServer({
      geocoder: null,
      mapConfig: createMapboxConfig(),
      logOptions: { level: 'silent' },
    });
  });
  test.afterAll(() => server.stop());

  test('a typed address and a pasted link still save', async ({ openApp }) => {
    const { owner } = await createHostel(server);
    const page = await openApp(owner, 'map', { origin: server.url });
    await getButton(page, 'Add the first place').click();
    await getField(page, 'Address').fill('3 Hidden Lane');
    await getField(page, 'Name').fill('Secret Bar');
    await getButton(page, 'Bar').click();
    await getButton(page, 'Add to map').click();
    await expect(page.getByText('Set a pin, so that guests can get directions')).toBeVisible();
    await expect(getField(page, 'Address')).toBeFocused();

    await pastePin(page, 'https://www.google.com/maps/@38.7125,-9.141,17z');
    await getButton(page, 'Add to map').click();
    await expect(page.getByText('290 m · 5 min walk from the hostel')).toBeVisible();
    expect((await owner.get('/places')).body).toMatchObject([
      { address: '3 Hidden Lane', lat: 38.7125, lng: -9.141 },
    ]);
  });
});
