import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { createPhotonGeocoder } from '../../../server/geocoding/photonGeocoder.js';
import { createAccount, createGuest, createHostel } from '../../support/factories.js';
import { useTestServer } from '../../support/useTestServer.js';

const GEOMETRY = { type: 'Point', coordinates: [24.94, 60.17] };
const EMPTY_RESULT = {
  area: null,
  name: null,
  address: null,
  city: null,
  category: null,
  lat: 60.17,
  lng: 24.94,
};

const photon = { lastUrl: null, respond: null };
const photonServer = createServer((request, response) => {
  photon.lastUrl = request.url;
  photon.respond(response);
}).listen(0, '127.0.0.1');
await once(photonServer, 'listening');
after(() => photonServer.close().closeAllConnections());

const server = await useTestServer({
  geocoder: createPhotonGeocoder(`http://127.0.0.1:${photonServer.address().port}/photon/`),
  logOptions: { level: 'silent' },
});
const hostel = await createHostel(server);

function answerWithFeatures(features) {
  photon.respond = (response) => response.end(JSON.stringify({ type: 'FeatureCollection', features }));
}

async function searchWithProperties(...propertiesList) {
  answerWithFeatures(propertiesList.map((properties) => ({ geometry: GEOMETRY, properties })));
  return (await hostel.owner.get('/geocode?q=museum')).body;
}

test('a complete feature becomes a result', async () => {
  const results = await searchWithProperties({
    name: 'Ateneum',
    street: 'Kaivokatu',
    housenumber: '2',
    city: 'Helsinki',
    country: 'Finland',
    countrycode: 'FI',
    osm_value: 'museum',
  });
  assert.deepEqual(results, [
    {
      label: 'Ateneum, Kaivokatu 2',
      area: 'Helsinki, Finland',
      name: 'Ateneum',
      address: 'Kaivokatu 2',
      city: 'Helsinki',
      category: 'museum',
      lat: 60.17,
      lng: 24.94,
    },
  ]);
});

test('the house number comes first in countries that write it so', async () => {
  const [result] = await searchWithProperties({
    street: 'Baker Street',
    housenumber: '221',
    countrycode: 'GB',
  });
  assert.equal(result.label, '221 Baker Street');
});

test('missing properties become null', async () => {
  assert.deepEqual(await searchWithProperties({ name: 'Ateneum', housenumber: '2' }), [
    { ...EMPTY_RESULT, label: 'Ateneum', name: 'Ateneum' },
  ]);
});

test('a feature with no text is left out', async () => {
  assert.deepEqual(await searchWithProperties({}, undefined), []);
});

test('a feature with no coordinates is left out', async () => {
  answerWithFeatures([{ geometry: null, properties: { name: 'Nowhere' } }]);
  assert.deepEqual((await hostel.owner.get('/geocode?q=nowhere')).body, []);
});

test('segments of one street become one result', async () => {
  const street = { name: 'Kaivokatu', city: 'Helsinki' };
  assert.equal((await searchWithProperties(street, street)).length, 1);
});

test('no match gives an empty list', async () => {
  assert.deepEqual(await searchWithProperties(), []);
});

test('a search is biased to the hostel', async () => {
  await searchWithProperties();
  assert.equal(photon.lastUrl, '/photon/api?q=museum&limit=5&lat=38.71&lon=-9.14');
});

test('an account with no hostel searches without a bias', async () => {
  answerWithFeatures([]);
  await (await createAccount(server)).get(`/geocode?q=${encodeURIComponent('São & co')}`);
  assert.equal(photon.lastUrl, '/photon/api?q=S%C3%A3o+%26+co&limit=5');
});

test('a reverse lookup passes coordinates of 0', async () => {
  answerWithFeatures([]);
  await hostel.owner.get('/geocode/reverse?lat=0&lng=0');
  assert.equal(photon.lastUrl, '/photon/reverse?lat=0&lon=0');
});

for (const [description, respond] of Object.entries({
  'answers 400': (response) => response.writeHead(400).end('{"message":"unknown parameter"}'),
  'answers 500': (response) => response.writeHead(500).end(),
  'answers with HTML': (response) => response.end('<html></html>'),
  'answers with no features': (response) => response.end('{}'),
  'drops the connection': (response) => response.destroy(),
  hangs: () => {},
})) {
  test(`search answers 503 when Photon ${description}`, async () => {
    photon.respond = respond;
    const { status, body } = await hostel.owner.get('/geocode?q=museum');
    assert.deepEqual([status, body.code], [503, 'geocoder_unavailable']);
  });
}

for (const path of ['/geocode', '/geocode?q=+', '/geocode?q=ab&q=cd', '/geocode/reverse?lat=91&lng=0']) {
  test(`${path} answers 400`, async () => {
    assert.equal((await hostel.owner.get(path)).status, 400);
  });
}

test('a guest cannot search', async () => {
  const guest = await createGuest(server, hostel);
  assert.equal((await guest.get('/geocode?q=museum')).status, 403);
});

test('the 121st lookup in a minute answers 429', async () => {
  answerWithFeatures([]);
  const account = await createAccount(server);
  const responses = await Promise.all(Array.from({ length: 121 }, () => account.get('/geocode?q=museum')));
  assert.equal(responses.filter(({ status }) => status === 429).length, 1);
});
