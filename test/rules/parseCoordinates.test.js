import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDirectionsUrl } from '@bunkside/rules/directions.js';
import { parseCoordinates } from '@bunkside/rules/parseCoordinates.js';

const POINT = { lat: 38.75, lng: -9.125 };
const TEXTS_WITH_POINT = {
  'a comma-separated pair': ' 38.75, -9.125 ',
  'a space-separated pair': '38.75 -9.125',
  'a pair in parentheses': '(38.75,-9.125)',
  'decimal commas': '38,75, -9,125',
  'a Unicode minus sign': '38.75, −9.125',
  'hemisphere letters': '38.75° N, 9.125° W',
  'degrees, minutes and seconds': `38°45'00.0"N 9°07'30.0"W`,
  'the centre of a Google link': 'https://www.google.com/maps/@38.75,-9.125,15z',
  'the marker of a Google link':
    'https://www.google.com/maps/place/Bar/@38.7,-9.1,17z/data=!8m2!3d38.75!4d-9.125',
  'a Google search link': 'https://www.google.com/maps/search/38.75,+-9.125?entry=tts',
  'our own directions link': buildDirectionsUrl(POINT),
  'an Apple link': 'https://maps.apple.com/?q=Bar&ll=38.75,-9.125',
  'an Apple place link': 'https://maps.apple.com/place?coordinate=38.75%2C-9.125&name=Bar',
  'the marker of an OpenStreetMap link': 'https://www.openstreetmap.org/?mlat=38.75&mlon=-9.125#map=9/1/2',
  'the centre of an OpenStreetMap link': 'https://www.openstreetmap.org/#map=17/38.75/-9.125',
  'a geo URL': 'geo:38.75,-9.125?z=17',
  'a labelled geo URL': 'geo:0,0?q=38.75,-9.125(Bar)',
};
const TEXTS_WITHOUT_POINT = {
  'an address': '12 Harbour Street',
  'a postcode with a space': '11 22',
  'latitude 91': '91, 0',
  'longitude 181': '0, 181',
  'a short link': 'https://maps.app.goo.gl/AbC123',
  'a link that searches for an address': 'https://maps.google.com/?q=12,+5th+Avenue',
  'a geo URL that searches for an address': 'geo:0,0?q=Harbour+Street',
};

for (const [description, text] of Object.entries(TEXTS_WITH_POINT)) {
  test(`parseCoordinates reads ${description}`, () => {
    assert.deepEqual(parseCoordinates(text), POINT);
  });
}

for (const [description, text] of Object.entries(TEXTS_WITHOUT_POINT)) {
  test(`parseCoordinates returns null for ${description}`, () => {
    assert.equal(parseCoordinates(text), null);
  });
}

test('parseCoordinates accepts latitude and longitude 0', () => {
  assert.deepEqual(parseCoordinates('0, 0'), { lat: 0, lng: 0 });
});
