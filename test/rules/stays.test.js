import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGuestPasswordField } from '@bunkside/rules/guestPassword.js';
import { formatCountdown, getLockoutRemainingMs } from '@bunkside/rules/lockout.js';
import {
  findDepartureError,
  getAccessEndDate,
  hasAccessEnded,
  isPasswordRequired,
} from '@bunkside/rules/stays.js';
import { MINUTE_MS } from '@bunkside/rules/time.js';

const createTime = (minutes) => new Date(minutes * MINUTE_MS);

test('access ends on the second day after departure, across a year boundary', () => {
  assert.equal(getAccessEndDate('2027-12-31'), '2028-01-02');
});

test('access lasts through the day after departure', () => {
  assert.equal(hasAccessEnded('2027-07-10', '2027-07-11'), false);
  assert.equal(hasAccessEnded('2027-07-10', '2027-07-12'), true);
});

test('the password is required only after the maximum date', () => {
  const maxDate = '2027-08-06';
  assert.equal(isPasswordRequired({ departureDate: '2027-08-06', maxDate }), false);
  assert.equal(isPasswordRequired({ departureDate: '2027-08-07', maxDate }), true);
});

test('an unchanged departure date is accepted after it has passed', () => {
  const dates = { departureDate: '2027-07-10', currentDate: '2027-07-10', today: '2027-07-11' };
  assert.equal(findDepartureError(dates), null);
});

test('a lockout lasts 10 minutes from the last failure', () => {
  const failureTimes = [0, 1, 2, 3, 9].map(createTime);
  assert.equal(getLockoutRemainingMs(failureTimes, 5, createTime(15)), 4 * MINUTE_MS);
});

test('failures spread over 10 minutes or more cause no lockout', () => {
  const failureTimes = [0, 1, 2, 3, 10].map(createTime);
  assert.equal(getLockoutRemainingMs(failureTimes, 5, createTime(10)), 0);
});

test('a countdown pads its seconds', () => {
  assert.equal(formatCountdown(545), '9:05');
});

test('a guest password has 6 to 32 code points', () => {
  const isValid = (password) => createGuestPasswordField().isValidSync(password);
  const passwords = [5, 6, 32, 33].map((length) => '🌊'.repeat(length));
  assert.deepEqual(passwords.map(isValid), [false, true, true, false]);
});

test('smart punctuation in a guest password becomes the characters that were typed', () => {
  assert.equal(createGuestPasswordField().cast('“Joe’s”—inn'), `"Joe's"--inn`);
});
