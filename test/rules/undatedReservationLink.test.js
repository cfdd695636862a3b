import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { removePlaceholders } from '@bunkside/rules/reservationLink.js';

const ORIGIN = 'https://book.example';

describe('removePlaceholders', () => {
  const cases = [
    [
      'keeps other parameters and the fragment',
      '/?ref=a%20b&in={checkin}&out={checkout}#rooms',
      '/?ref=a%20b#rooms',
    ],
    ['keeps a parameter after the removed ones', '/?in={checkin}&n={nights}&id=7', '/?id=7'],
    ['removes an emptied query', '/stay?in={checkin}&out={checkout}', '/stay'],
    ['removes a parameter with two placeholders', '/?id=7&dates={checkin}/{checkout}', '/?id=7'],
    ['removes parameters of the fragment', '/river#in={checkin}&out={checkout}', '/river'],
    ['keeps a route in the fragment', '/#/river/rooms?in={checkin}', '/#/river/rooms'],
    ['removes path segments', '/river/{checkin}/{checkout}?id=7', '/river?id=7'],
    ['leaves a plain link unchanged', '/stay?checkin=today#', '/stay?checkin=today#'],
  ];
  for (const [description, path, expectedPath] of cases) {
    test(description, () => assert.equal(removePlaceholders(ORIGIN + path), ORIGIN + expectedPath));
  }
});
