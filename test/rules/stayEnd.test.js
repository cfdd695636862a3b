import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatAccessEnd, startsAfterStay } from '@bunkside/rules/stays.js';

describe('formatAccessEnd', () => {
  test('names midnight by the preceding date', () => {
    assert.equal(formatAccessEnd('2027-01-11T00:00:00+09:00'), 'the end of Sun 10 Jan');
  });

  test('gives any other time exactly', () => {
    assert.equal(formatAccessEnd('2027-01-22T15:16:00+09:00'), 'Fri 22 Jan, 15:16');
  });
});

describe('startsAfterStay', () => {
  const datedStay = { departureDate: '2027-01-09', accessEndsAt: '2027-01-11T00:00:00-05:00' };
  const undatedStay = { departureDate: null, accessEndsAt: '2027-01-22T15:00:00-05:00' };
  const cases = [
    ['late on the departure date', datedStay, '2027-01-09T23:00:00-05:00', false],
    ['on the date after the departure', datedStay, '2027-01-10T09:00:00-05:00', true],
    ['before an undated stay ends', undatedStay, '2027-01-22T14:00:00-05:00', false],
    ['after an undated stay ends', undatedStay, '2027-01-22T16:00:00-05:00', true],
  ];
  for (const [description, stay, startAt, expected] of cases) {
    test(`is ${expected} ${description}`, () => assert.equal(startsAfterStay({ startAt }, stay), expected));
  }
});
