import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRegionDefaults } from '@bunkside/rules/regionDefaults.js';
import { listTimezoneOptions } from '@bunkside/rules/timezones.js';

test('a device that reports a legacy zone name gets the current name and its currency', () => {
  assert.deepEqual(getRegionDefaults('Asia/Calcutta'), { timezone: 'Asia/Kolkata', currency: 'INR' });
});

test('an unknown device zone preselects nothing', () => {
  assert.deepEqual(getRegionDefaults(undefined), { timezone: null, currency: null });
});

test('the picker includes a current zone that is only an alias', () => {
  const option = listTimezoneOptions('Atlantic/Madeira').find(({ value }) => value === 'Atlantic/Madeira');
  assert.equal(option.label, 'Madeira');
});
