import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeLists } from '@bunkside/rules/mergeLists.js';
import fc from 'fast-check';

const BREAKFAST = { title: 'Breakfast', body: 'From 8.' };
const LATE_BREAKFAST = { title: 'Breakfast', body: 'From 9.' };
const EARLY_BREAKFAST = { title: 'Breakfast', body: 'From 7.' };
const BRUNCH = { title: 'Brunch', body: 'From 8.' };
const LAUNDRY = { title: 'Laundry', body: 'Basement.' };
const ROOF_LAUNDRY = { title: 'Laundry', body: 'Roof.' };

for (const [description, base, local, remote, expectedItems] of [
  [
    'edits of different sections',
    [BREAKFAST, LAUNDRY],
    [BREAKFAST, ROOF_LAUNDRY],
    [LATE_BREAKFAST, LAUNDRY],
    [LATE_BREAKFAST, ROOF_LAUNDRY],
  ],
  [
    'a reorder and a rename',
    [BREAKFAST, LAUNDRY],
    [LAUNDRY, BREAKFAST],
    [BRUNCH, LAUNDRY],
    [LAUNDRY, BRUNCH],
  ],
  [
    'a removal and an edit of another section',
    [BREAKFAST, LAUNDRY],
    [LAUNDRY],
    [BREAKFAST, ROOF_LAUNDRY],
    [ROOF_LAUNDRY],
  ],
  ['two additions', ['111'], ['111', '333'], ['111', '222'], ['111', '222', '333']],
  ['corrections of different contacts', ['111', '222'], ['110', '222'], ['111', '220'], ['110', '220']],
  [
    'an insertion at the start and an addition',
    ['111'],
    ['333', '111'],
    ['111', '222'],
    ['333', '111', '222'],
  ],
]) {
  test(`mergeLists combines ${description}`, () => {
    assert.deepEqual(mergeLists({ base, local, remote }), {
      items: expectedItems,
      conflicts: [],
      hasOrderConflict: false,
    });
  });
}

for (const [description, base, local, remote] of [
  ['two edits of one section', [BREAKFAST], [EARLY_BREAKFAST], [LATE_BREAKFAST]],
  ['an edit of a removed section', [BREAKFAST], [EARLY_BREAKFAST], []],
  ['a removal of an edited section', [BREAKFAST], [], [LATE_BREAKFAST]],
  ['two additions with one title', [], [EARLY_BREAKFAST], [LATE_BREAKFAST]],
  ['two corrections of one contact', ['111'], ['112'], ['113']],
]) {
  test(`mergeLists reports a conflict for ${description}`, () => {
    assert.deepEqual(mergeLists({ base, local, remote }).conflicts, [
      { baseItem: base[0], remoteItem: remote[0] },
    ]);
  });
}

test('mergeLists reports two different reorders', () => {
  const lists = { base: ['1', '2', '3'], local: ['2', '1', '3'], remote: ['1', '3', '2'] };
  assert.equal(mergeLists(lists).hasOrderConflict, true);
});

test('preferredSide decides only the conflicting items', () => {
  const { items } = mergeLists({
    base: [BREAKFAST, LAUNDRY],
    local: [EARLY_BREAKFAST, ROOF_LAUNDRY],
    remote: [LATE_BREAKFAST, LAUNDRY],
    preferredSide: 'remote',
  });
  assert.deepEqual(items, [LATE_BREAKFAST, ROOF_LAUNDRY]);
});

const sectionLists = fc.array(fc.constantFrom(BREAKFAST, LATE_BREAKFAST, BRUNCH, LAUNDRY, ROOF_LAUNDRY));

for (const [description, buildLists] of [
  ['only locally', (base, edited) => ({ base, local: edited, remote: base })],
  ['only remotely', (base, edited) => ({ base, local: base, remote: edited })],
  ['on both sides', (base, edited) => ({ base, local: edited, remote: edited })],
]) {
  test(`any edit made ${description} is returned unchanged`, () => {
    fc.assert(
      fc.property(sectionLists, sectionLists, (base, edited) => {
        assert.deepEqual(mergeLists(buildLists(base, edited)), {
          items: edited,
          conflicts: [],
          hasOrderConflict: false,
        });
      }),
      { numRuns: 2000 },
    );
  });
}
