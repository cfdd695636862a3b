import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createMapboxConfig } from '../../../server/places/mapboxConfig.js';
import { createAccount, createGuest, createHostel, createStaff } from '../../support/factories.js';
import { addPlaces, CITY_MUSEUM } from '../../support/places.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer({
  geocoder: null,
  mapConfig: createMapboxConfig('pk.test'),
  logOptions: { level: 'silent' },
});

async function createHostelWithPlace(body = CITY_MUSEUM) {
  const hostel = await createHostel(server);
  const [place] = await addPlaces(hostel, [body]);
  return { hostel, owner: hostel.owner, place, path: `/places/${place.id}` };
}

function insertPlaces(hostel, placeCount) {
  return server.pool.query(
    `INSERT INTO places (hostel_id, name, category, lat, lng) SELECT $1, 'Bar', 'bar', 0, 0 FROM generate_series(1, $2)`,
    [hostel.id, placeCount],
  );
}

test('a guest reads the place that staff added', async () => {
  const hostel = await createHostel(server);
  const staff = await createStaff(server, hostel);
  const guest = await createGuest(server, hostel);
  const { status, body } = await staff.post('/places', CITY_MUSEUM);
  assert.equal(status, 201);
  assert.deepEqual((await guest.get('/places')).body, [
    {
      ...CITY_MUSEUM,
      id: body.id,
      hostelId: hostel.id,
      address: null,
      note: '',
      staffPick: false,
      createdBy: staff.id,
    },
  ]);
});

test('latitude and longitude 0 are valid', async () => {
  const { place } = await createHostelWithPlace({ ...CITY_MUSEUM, lat: 0, lng: 0 });
  assert.deepEqual([place.lat, place.lng], [0, 0]);
});

for (const [description, changes] of Object.entries({
  'latitude 91': { lat: 91 },
  'longitude -181': { lng: -181 },
  'a null latitude': { lat: null },
  'a blank longitude': { lng: '' },
  'a blank name': { name: ' ' },
  'a NUL character': { address: 'a\0b' },
  'an unknown category': { category: 'casino' },
  'a note of 301 characters': { note: 'a'.repeat(301) },
  'a staffPick that is text': { staffPick: 'yes' },
})) {
  test(`${description} is refused beside its field`, async () => {
    const { owner, path } = await createHostelWithPlace();
    const responses = [
      await owner.post('/places', { ...CITY_MUSEUM, ...changes }),
      await owner.put(path, changes),
    ];
    for (const { status, body } of responses) {
      assert.equal(status, 400);
      assert.deepEqual(Object.keys(body.fields), Object.keys(changes));
    }
  });
}

test('a repeated clientId makes no second place and keeps the later values', async () => {
  const body = { ...CITY_MUSEUM, clientId: randomUUID() };
  const { owner, place } = await createHostelWithPlace(body);
  await owner.post('/places', { ...body, note: 'Free on Sundays' });
  assert.deepEqual((await owner.get('/places')).body, [{ ...place, note: 'Free on Sundays' }]);
});

test('concurrent edits of different fields are both kept', async () => {
  const { owner, place, path } = await createHostelWithPlace();
  await Promise.all([owner.put(path, { lat: 1, lng: 2 }), owner.put(path, { staffPick: true })]);
  assert.deepEqual((await owner.get('/places')).body, [{ ...place, lat: 1, lng: 2, staffPick: true }]);
});

test('blank text clears the note and the address', async () => {
  const { owner, path } = await createHostelWithPlace({ ...CITY_MUSEUM, note: 'Free', address: '1 Quay' });
  const { body } = await owner.put(path, { note: '', address: '' });
  assert.deepEqual([body.note, body.address], ['', null]);
});

test('a deleted place leaves the list', async () => {
  const { owner, path } = await createHostelWithPlace();
  assert.equal((await owner.delete(path)).status, 204);
  assert.deepEqual((await owner.get('/places')).body, []);
});

test('a guest cannot change places', async () => {
  const { hostel, path } = await createHostelWithPlace();
  const guest = await createGuest(server, hostel);
  assert.equal((await guest.post('/places', CITY_MUSEUM)).status, 403);
  assert.equal((await guest.put(path, { name: 'Mine' })).status, 403);
  assert.equal((await guest.delete(path)).status, 403);
});

test('a place does not exist for another hostel', async () => {
  const { path } = await createHostelWithPlace();
  const { owner: otherOwner } = await createHostel(server);
  assert.deepEqual((await otherOwner.get('/places')).body, []);
  assert.equal((await otherOwner.put(path, { name: 'Mine' })).status, 404);
  assert.equal((await otherOwner.delete(path)).status, 404);
});

test('concurrent requests cannot exceed 1,000 places', async () => {
  const hostel = await createHostel(server);
  await insertPlaces(hostel, 999);
  const responses = await Promise.all([1, 2, 3, 4].map(() => hostel.owner.post('/places', CITY_MUSEUM)));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409, 409]);
});

test('retrying the 1,000th place succeeds', async () => {
  const body = { ...CITY_MUSEUM, clientId: randomUUID() };
  const { hostel, owner } = await createHostelWithPlace(body);
  await insertPlaces(hostel, 999);
  assert.equal((await owner.post('/places', body)).status, 201);
});

test('an account with no hostel gets the Mapbox token and styles', async () => {
  const { body } = await (await createAccount(server)).get('/map/config');
  assert.equal(body.accessToken, 'pk.test');
  assert.equal(body.dark.mapboxStyleUrl, 'mapbox://styles/mapbox/dark-v11');
  assert.deepEqual(body.light.style.sources.mapbox.tiles, [
    'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/512/{z}/{x}/{y}@2x?access_token=pk.test',
  ]);
});

test('the map is disabled without a Mapbox token', () => {
  assert.deepEqual(createMapboxConfig(undefined), { enabled: false });
});

test('search answers 503 without a geocoder', async () => {
  const { status, body } = await (await createAccount(server)).get('/geocode?q=museum');
  assert.deepEqual([status, body.code], [503, 'geocoder_unavailable']);
});
