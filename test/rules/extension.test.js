import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { countAddedNights, getStayProgress, planExtension } from '@bunkside/rules/extension.js';

const today = '2027-07-10';

test('no extension is planned without a departure date', () => {
  assert.equal(planExtension({ departureDate: null, today, nightCount: 1 }), null);
});

test('an extension starts today after the departure date has passed', () => {
  assert.equal(planExtension({ departureDate: '2027-07-09', today, nightCount: 1 }).checkin, today);
});

test('nights before today are not counted as added', () => {
  assert.equal(countAddedNights({ previousDate: '2027-07-09', departureDate: '2027-07-12', today }), 2);
});

describe('getStayProgress', () => {
  const cases = [
    { lastDate: '2027-07-12', phase: 'staying', remainingNightCount: 2, isReviewDue: false },
    { lastDate: '2027-07-11', phase: 'lastNight', remainingNightCount: 1, isReviewDue: false },
    { lastDate: '2027-07-10', phase: 'lastDay', remainingNightCount: 0, isReviewDue: true },
    { lastDate: '2027-07-09', phase: 'departed', remainingNightCount: 0, isReviewDue: true },
  ];
  for (const expected of cases) {
    test(`gives the phase ${expected.phase} on ${today} for a departure on ${expected.lastDate}`, () => {
      assert.deepEqual(getStayProgress({ departureDate: expected.lastDate }, today), expected);
    });
  }

  test('follows the end of access when there is no departure date', () => {
    const stay = { departureDate: null, accessEndsAt: '2027-07-11T15:00:00+01:00' };
    assert.equal(getStayProgress(stay, today).phase, 'lastNight');
  });

  test('treats access that ends at midnight as ending on the previous date', () => {
    const stay = { departureDate: null, accessEndsAt: '2027-07-11T00:00:00+01:00' };
    assert.equal(getStayProgress(stay, today).lastDate, today);
  });
});
