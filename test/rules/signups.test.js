import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { applySignupChanges } from '@bunkside/rules/signups.js';
import { getSignupState } from '@bunkside/rules/signupState.js';

describe('applySignupChanges', () => {
  const UNPAID = { paid: false, amountPaid: '0.00' };
  const getAmount = (signup, changes) => applySignupChanges(signup, changes, '10.00').amountPaid;

  test('fills in the price when paid is turned on with no amount', () => {
    assert.equal(getAmount(UNPAID, { paid: true }), '10.00');
  });

  test('fills in the price for a blank amount', () => {
    assert.equal(getAmount(UNPAID, { paid: true, amountPaid: null }), '10.00');
  });

  test('keeps an amount that was set before paid is turned on', () => {
    assert.equal(getAmount({ paid: false, amountPaid: '5.00' }, { paid: true }), '5.00');
  });

  test('keeps an explicit 0 for a complimentary seat', () => {
    assert.equal(getAmount(UNPAID, { paid: true, amountPaid: '0.00' }), '0.00');
  });

  test('leaves a complimentary seat at 0 when another field changes', () => {
    assert.equal(getAmount({ paid: true, amountPaid: '0.00' }, { arrived: true }), '0.00');
  });
});

describe('getSignupState', () => {
  const ACTIVITY = {
    status: 'published',
    startAt: '2027-07-10T20:00:00+01:00',
    endAt: '2027-07-10T22:00:00+01:00',
    signupOpen: true,
    capacity: 2,
    signupCount: 1,
    signedUp: false,
    waitlistPosition: null,
  };

  for (const [expectedState, time, overrides] of [
    ['open', '19:59', {}],
    ['open', '21:00', { capacity: null, signupCount: 50 }],
    ['full', '19:59', { signupCount: 3 }],
    ['fullStarted', '20:00', { signupCount: 2, waitlistPosition: 1 }],
    ['waiting', '19:59', { signupCount: 2, waitlistPosition: 1 }],
    ['going', '19:59', { signedUp: true, signupOpen: false }],
    ['goingStarted', '20:00', { signedUp: true }],
    ['closed', '19:59', { signupOpen: false }],
    ['cancelled', '19:59', { status: 'cancelled', signedUp: true }],
    ['ended', '22:00', { signedUp: true }],
  ]) {
    test(`is ${expectedState} at ${time} with ${JSON.stringify(overrides)}`, () => {
      assert.equal(
        getSignupState({ ...ACTIVITY, ...overrides }, `2027-07-10T${time}:00+01:00`),
        expectedState,
      );
    });
  }
});
