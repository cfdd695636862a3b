import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createCountryField } from '@bunkside/rules/countries.js';
import { createDisplayNameField } from '@bunkside/rules/displayName.js';
import {
  describeSharedTags,
  findSharedTags,
  INTERESTS,
  listInterestsByFrequency,
  rankBySharedTags,
} from '@bunkside/rules/interests.js';

function createProfile(fields) {
  return { interests: [], destinations: [], ...fields };
}

describe('display names', () => {
  const field = createDisplayNameField();

  for (const name of [
    'Ana',
    'Staffan',
    'Jo Stafford',
    'Gustaf F',
    'Tom Downer',
    '李明',
    'Стас',
    'محمد',
    '🌊🌊',
  ]) {
    test(`"${name}" is accepted`, () => assert.ok(field.isValidSync(name)));
  }

  for (const name of [
    'Staff',
    'Ana (STAFF)',
    'S t a f f',
    '5taff',
    'Ѕtаff',
    'Ｓｔａｆｆ',
    'Sta\u200bff',
    'Staff1',
    'The front desk',
    'Réception',
    'former  guest',
    'Ana ✓',
  ]) {
    test(`${JSON.stringify(name)} is refused as an imitation`, () => {
      assert.throws(() => field.validateSync(name), /mistaken for staff/);
    });
  }

  test('a name of blank filler characters is refused', () => {
    assert.throws(() => field.validateSync('\u3164\u3164'), /Name is required/);
  });

  test('the length counts code points', () => {
    assert.ok(field.isValidSync('🌊'.repeat(30)));
    assert.ok(!field.isValidSync('🌊'.repeat(31)));
  });
});

describe('shared tags', () => {
  test('there are 20 fixed interests', () => assert.equal(new Set(INTERESTS).size, 20));

  test('"São Paulo" matches " sao paulo"', () => {
    const shared = findSharedTags(
      createProfile({ destinations: [' sao paulo'] }),
      createProfile({ destinations: ['São Paulo'] }),
    );
    assert.deepEqual(shared, { interests: [], destinations: ['São Paulo'], count: 1 });
  });

  test('an interest does not match a destination', () => {
    const shared = findSharedTags(
      createProfile({ interests: ['Turkey'] }),
      createProfile({ destinations: ['Turkey'] }),
    );
    assert.equal(shared.count, 0);
  });

  test('guests with most in common come first', () => {
    const viewer = createProfile({ interests: ['Hiking'], destinations: ['Porto'] });
    const guests = [
      createProfile({ id: 'none' }),
      createProfile({ id: 'one', interests: ['hiking'] }),
      { ...viewer, id: 'two' },
    ];
    assert.deepEqual(
      rankBySharedTags(viewer, guests).map(({ id }) => id),
      ['two', 'one', 'none'],
    );
  });

  test('the description names each shared tag', () => {
    assert.equal(
      describeSharedTags({ interests: ['Art', 'Food', 'Yoga'], destinations: ['Porto'] }),
      'You both like art, food and yoga. You’re both heading to Porto.',
    );
  });

  test('interest frequency ignores case', () => {
    const guests = [
      createProfile({ interests: ['Art', 'Hiking'] }),
      createProfile({ interests: ['hiking'] }),
    ];
    assert.deepEqual(listInterestsByFrequency(guests), ['Hiking', 'Art']);
  });
});

describe('countries', () => {
  for (const input of ['BR', 'br', ' brazil ']) {
    test(`"${input}" is cast to BR`, () => assert.equal(createCountryField().validateSync(input), 'BR'));
  }
});
