import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureDistance } from '@bunkside/rules/distance.js';
import { placeSchema } from '@bunkside/rules/places.js';
import { createTownGeocoder } from '../../dev/town/geocoder.js';
import { TOWN_CENTRE } from '../../dev/town/grid.js';
import { createTownMapConfig } from '../../dev/town/mapConfig.js';
import { TOWN_PLACES } from '../../dev/town/places.js';

test('every seeded place is a valid body for POST /places', () => {
  assert.deepEqual(
    TOWN_PLACES.filter((place) => !placeSchema.isValidSync(place)),
    [],
  );
});

test('every seeded place lies in the town', () => {
  assert.deepEqual(
    TOWN_PLACES.filter((place) => measureDistance(TOWN_CENTRE, place) > 1000),
    [],
  );
});

test('the geocoder puts 12 Harbour Street at the centre of the town', async () => {
  const [{ lat, lng }] = await createTownGeocoder().findByText('12 harbour street, Porto Sereno');
  assert.deepEqual({ lat, lng }, TOWN_CENTRE);
});

test('the town’s styles load nothing from the network', () => {
  assert.doesNotMatch(JSON.stringify(createTownMapConfig()), /:\/\//);
});
