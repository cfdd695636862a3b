import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeDistance, describeDistanceFromHostel, measureDistance } from '@bunkside/rules/distance.js';
import { createMeetingPins, createPlacePins, filterPins, searchPins } from '@bunkside/rules/pins.js';
import { pickPlaceChanges, placeSchema } from '@bunkside/rules/places.js';

const HOSTEL = { lat: 0, lng: 0 };
const CAFE = { name: 'Café São Bento', category: 'restaurant', lat: 0.02, lng: 0, address: null, note: '' };
const MUSEUM = {
  name: 'Tile Museum',
  category: 'museum',
  lat: 0.01,
  lng: 0,
  note: 'Free on Sundays',
  staffPick: true,
};
const listNames = (pins) => pins.map((pin) => pin.name);

function createActivity(title, day, seriesId = null) {
  const meetingPoint = { label: 'Reception', ...HOSTEL };
  return { id: title, title, seriesId, meetingPoint, endAt: `2027-07-${day}T23:00:00+01:00` };
}

test('one degree of latitude measures 111.2 km', () => {
  assert.equal(Math.round(measureDistance(HOSTEL, { lat: 1, lng: 0 })), 111_195);
});

test('distance takes the short way across the antimeridian', () => {
  assert.equal(Math.round(measureDistance({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })), 111_195);
});

for (const [metres, expectedText] of [
  [0, 'At the hostel'],
  [22, '20 m · 1 min walk'],
  [348, '350 m · 5 min walk'],
  [997, '1.0 km · 16 min walk'],
  [28_400, '28 km'],
]) {
  test(`${metres} metres reads "${expectedText}"`, () => {
    assert.equal(describeDistance(metres), expectedText);
  });
}

test('a distance from the hostel names its origin', () => {
  assert.equal(describeDistanceFromHostel(348), '350 m · 5 min walk from the hostel');
});

test('place pins are ordered nearest first', () => {
  assert.deepEqual(listNames(createPlacePins([CAFE, MUSEUM], HOSTEL)), [MUSEUM.name, CAFE.name]);
});

test('a category filter keeps only that category', () => {
  assert.deepEqual(filterPins([CAFE, MUSEUM], 'restaurant'), [CAFE]);
});

test('the staff picks filter keeps only staff picks', () => {
  assert.deepEqual(filterPins([CAFE, MUSEUM], 'staffPicks'), [MUSEUM]);
});

test('search ignores case and accents', () => {
  assert.deepEqual(searchPins([CAFE, MUSEUM], ' SAO cafe'), [CAFE]);
});

test('search matches a category in the plural, as its chip writes it', () => {
  assert.deepEqual(searchPins([CAFE, MUSEUM], 'museums'), [MUSEUM]);
});

test('search ignores apostrophes', () => {
  const bar = { ...CAFE, name: 'Crow’s Nest' };
  assert.deepEqual(searchPins([bar, MUSEUM], 'crows nest'), [bar]);
});

test('search covers the note', () => {
  assert.deepEqual(searchPins([CAFE, MUSEUM], 'free'), [MUSEUM]);
});

test('a repeating activity has one pin, for its next date that has not ended', () => {
  const activities = [
    createActivity('Ended', 10, 'series'),
    createActivity('Next', 11, 'series'),
    createActivity('Later', 12, 'series'),
    createActivity('One-off', 13),
  ];
  const pins = createMeetingPins(activities, HOSTEL, '2027-07-11T12:00:00+01:00');
  assert.deepEqual(listNames(pins), ['Next', 'One-off']);
});

test('an untouched place has no changes', () => {
  assert.deepEqual(pickPlaceChanges(CAFE, placeSchema.cast(CAFE)), {});
});

test('a pin moved along one axis changes both coordinates', () => {
  assert.deepEqual(pickPlaceChanges(CAFE, placeSchema.cast({ ...CAFE, lat: 1 })), { lat: 1, lng: 0 });
});
