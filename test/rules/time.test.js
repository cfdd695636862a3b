import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, addMilliseconds, formatDayAndTime, HOUR_MS, isCalendarDate } from '@bunkside/rules/time.js';
import { formatTimestamp, parseTimestamp } from '@bunkside/rules/zonedTime.js';

test('a wall time without an offset is read in the hostel’s zone', () => {
  assert.equal(parseTimestamp('2027-07-10T22:00', 'Europe/Lisbon').toISOString(), '2027-07-10T21:00:00.000Z');
});

test('an explicit offset overrides the hostel’s zone', () => {
  assert.equal(
    parseTimestamp('2027-07-10T22:00+10:00', 'Europe/Lisbon').toISOString(),
    '2027-07-10T12:00:00.000Z',
  );
});

test('a wall time that a clock change skips parses to null', () => {
  assert.equal(parseTimestamp('2027-03-28T01:30', 'Europe/Lisbon'), null);
});

test('a wall time that occurs twice means the first', () => {
  assert.equal(parseTimestamp('2027-10-31T01:30', 'Europe/Lisbon').toISOString(), '2027-10-31T00:30:00.000Z');
});

test('formatTimestamp writes the hostel’s offset', () => {
  assert.equal(
    formatTimestamp(new Date('2027-07-10T21:00:00.400Z'), 'Europe/Lisbon'),
    '2027-07-10T22:00:00+01:00',
  );
});

test('addDays crosses a year boundary', () => {
  assert.equal(addDays('2027-12-31', 2), '2028-01-02');
});

test('addMilliseconds keeps the offset', () => {
  assert.equal(addMilliseconds('2027-07-10T23:30:00+05:45', HOUR_MS), '2027-07-11T00:30:00+05:45');
});

test('isCalendarDate rejects a day that the month lacks', () => {
  assert.equal(isCalendarDate('2027-02-29'), false);
});

test('formatDayAndTime compares days in hostel time', () => {
  assert.equal(formatDayAndTime('2027-07-11T00:30:00+01:00', '2027-07-10T23:00:00+01:00'), 'Tomorrow, 00:30');
});
