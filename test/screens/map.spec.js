import { TOWN_PLACES } from '../../dev/town/places.js';
import { expect, getButton, getField, test } from '../support/browserTest.js';
import { captureScreen } from '../support/captureScreen.js';
import { createActivity, createGuest, createHostel } from '../support/factories.js';
import { waitForMap } from '../support/mapSteps.js';
import { addPlaces, CITY_MUSEUM, generateCrowdedPlaces } from '../support/places.js';

const LONG_PLACE = {
  ...CITY_MUSEUM,
  name: 'The National Museum of Shipbuilding, Navigation and Coastal Life',
  address: '148 Avenue of the Fishermen’s Brotherhood, second floor',
  note: 'Allow a whole afternoon, and start on the top floor. '.repeat(5),
  staffPick: true,
};

async function createTown(server, bodies = TOWN_PLACES) {
  const hostel = await createHostel(server);
  return { hostel, places: await addPlaces(hostel, bodies), guest: await createGuest(server, hostel) };
}

test('the map and a pin’s card', async ({ server, openApp }) => {
  const { hostel, guest } = await createTown(server);
  await createActivity(server, hostel, { meeting_lat: 38.7128, meeting_lng: -9.1372 });
  const page = await openApp(guest, 'map');
  await waitForMap(page);
  await getButton(page, 'Meeting points 1').click();
  await captureScreen(page, 'map-guest');
  await getButton(page, 'Maritime Museum, Museum').click();
  await captureScreen(page, 'map-card');
});

test('the list and its sheet', async ({ server, openApp }) => {
  const page = await openApp((await createTown(server)).guest, 'map');
  await waitForMap(page);
  await getButton(page, 'Show list').click();
  await captureScreen(page, 'map-list');
  await getButton(page, /^Tasca da Inês/).click();
  await captureScreen(page, 'map-list-sheet');
});

test('a crowded map', async ({ server, openApp }) => {
  const page = await openApp((await createTown(server, generateCrowdedPlaces(449))).guest, 'map');
  await waitForMap(page);
  await captureScreen(page, 'map-crowded');
});

test('places at one spot, and a long card as staff', async ({ server, openApp }) => {
  const { hostel } = await createTown(server, [
    LONG_PLACE,
    { ...CITY_MUSEUM, name: 'Museum Café', category: 'restaurant' },
  ]);
  const page = await openApp(hostel.owner, 'map');
  await waitForMap(page);
  await getButton(page, '2 places').click();
  await captureScreen(page, 'map-cluster-sheet');
  await getButton(page, /^The National Museum/).click();
  await captureScreen(page, 'map-card-staff');
});

test('the place editor and the pin picker', async ({ server, openApp }) => {
  const { hostel, places } = await createTown(server, TOWN_PLACES.slice(0, 1));
  const page = await openApp(hostel.owner, `place-editor?placeId=${places[0].id}`);
  await waitForMap(page);
  await captureScreen(page, 'map-editor');
  await getButton(page, 'Move pin').click();
  await waitForMap(page.getByRole('dialog'));
  await captureScreen(page, 'map-pin-picker');
});

test('the address search', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'place-editor');
  await getField(page, 'Address').fill('museum');
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  await captureScreen(page, 'map-editor-search');
});

test('the list without places', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'map');
  await getButton(page, 'Show list').click();
  await expect(page.getByText('No places yet')).toBeVisible();
  await captureScreen(page, 'map-list-empty');
});

test('the pin picker without a map', async ({ server, openApp }) => {
  const { hostel, places } = await createTown(server, [CITY_MUSEUM]);
  const page = await openApp(hostel.owner, `place-editor?placeId=${places[0].id}`);
  await waitForMap(page);
  await page.context().setOffline(true);
  await getButton(page, 'Move pin').click();
  await expect(page.getByText('Where to find coordinates')).toBeVisible();
  await captureScreen(page, 'map-pin-picker-offline');
});

test('the list in place of a failed map', async ({ server, openApp }) => {
  const page = await openApp((await createTown(server)).guest, 'info');
  await page.route('**/map/config', (route) =>
    route.fulfill({ status: 503, headers: { 'x-bunkside': '1' }, json: {} }),
  );
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('The map didn’t load')).toBeVisible();
  await captureScreen(page, 'map-failed');
});
