import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDateField } from '@bunkside/rules/fields.js';

const field = createDateField({ label: 'Date' });

test('a two-digit year from the date input gets a message about the year', () => {
  assert.throws(() => field.validateSync('0027-12-01'), /with a 4-digit year/);
});

test('another format from an API caller gets a message about the order', () => {
  assert.throws(() => field.validateSync('12/01/2027'), /written year-month-day/);
});
