import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildBoardItems } from '@bunkside/rules/activityBoard.js';
import {
  activityFormSchema,
  buildActivityChanges,
  getDuplicateFormValues,
  getEditFormValues,
  getShiftedEnd,
  joinSchedule,
} from '@bunkside/rules/activityForm.js';
import { findRepeatError, formatTimeRange } from '@bunkside/rules/activitySchedule.js';

const PUB_CRAWL = {
  id: 'pub-crawl',
  title: 'Pub crawl',
  description: '',
  photos: [],
  startAt: '2027-07-10T22:00:00+01:00',
  endAt: '2027-07-11T02:00:00+01:00',
  meetingPoint: { label: 'Reception', lat: 38.71, lng: -9.14 },
  price: '8.50',
  currency: 'EUR',
  capacity: 12,
  signupOpen: true,
  status: 'published',
};
const TWO_DAY_TRIP = {
  ...PUB_CRAWL,
  id: 'trip',
  startAt: '2027-07-11T09:00:00+01:00',
  endAt: '2027-07-12T18:00:00+01:00',
};

describe('board items', () => {
  const getItemIds = (now) => buildBoardItems([PUB_CRAWL, TWO_DAY_TRIP], now).map(({ id }) => id);

  test('each hostel day starts with a heading', () => {
    assert.deepEqual(getItemIds('2027-07-08T12:00:00+01:00'), [
      '2027-07-10',
      'pub-crawl',
      '2027-07-11',
      'trip',
    ]);
  });

  test('an activity that runs past midnight is listed under today', () => {
    assert.deepEqual(getItemIds('2027-07-11T01:00:00+01:00'), ['2027-07-11', 'pub-crawl', 'trip']);
  });

  test('a cached activity is omitted from its end', () => {
    assert.deepEqual(getItemIds(PUB_CRAWL.endAt), ['2027-07-11', 'trip']);
  });
});

describe('schedules', () => {
  test('an overnight range shows only its times', () => {
    assert.equal(formatTimeRange(PUB_CRAWL), '22:00 – 02:00');
  });

  test('a range of 24 hours or more shows its last day', () => {
    assert.equal(formatTimeRange(TWO_DAY_TRIP), '09:00 – Mon 12 Jul, 18:00');
  });

  test('an end time before the start time means the next day', () => {
    const { endAt } = joinSchedule({ startDate: '2027-12-31', startTime: '22:00', endTime: '02:00' });
    assert.equal(endAt, '2028-01-01T02:00');
  });

  test('the end follows a changed start', () => {
    const previousValues = getEditFormValues(TWO_DAY_TRIP);
    const values = { ...previousValues, startDate: '2027-07-18', startTime: '10:00' };
    assert.deepEqual(getShiftedEnd(previousValues, values), { endDate: '2027-07-19', endTime: '19:00' });
  });

  test('a repeat that adds no date is an error', () => {
    assert.match(findRepeatError('2027-07-10', { weekdays: [6], until: '2027-07-16' }), /at least once/);
  });
});

describe('editor changes', () => {
  function getChanges(editedValues) {
    const initialValues = getEditFormValues(PUB_CRAWL);
    return buildActivityChanges(
      initialValues,
      activityFormSchema.validateSync({ ...initialValues, ...editedValues }),
    );
  }

  test('an untouched form has no changes', () => {
    assert.deepEqual(getChanges({}), {});
  });

  test('the same price with a decimal comma is not a change', () => {
    assert.deepEqual(getChanges({ price: '8,50' }), {});
  });

  test('a cleared capacity is sent as null', () => {
    assert.deepEqual(getChanges({ capacity: '' }), { capacity: null });
  });

  test('a new start is sent together with the end', () => {
    assert.deepEqual(getChanges({ startTime: '21:00' }), {
      startAt: '2027-07-10T21:00',
      endAt: '2027-07-11T02:00',
    });
  });

  test('a repeat is not sent while its switch is off', () => {
    assert.deepEqual(getChanges({ repeat: { weekdays: [6], until: '2027-07-31' } }), {});
  });
});

describe('duplicates', () => {
  test('a copy of an upcoming activity starts a day after it', () => {
    assert.equal(getDuplicateFormValues(PUB_CRAWL, '2027-07-08').startDate, '2027-07-11');
  });

  test('a copy of a past activity starts today and keeps its duration', () => {
    const values = getDuplicateFormValues({ ...TWO_DAY_TRIP, status: 'past' }, '2027-08-01');
    assert.deepEqual(joinSchedule(values), { startAt: '2027-08-01T09:00', endAt: '2027-08-02T18:00' });
  });
});
