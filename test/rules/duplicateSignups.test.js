import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDuplicates } from '@bunkside/rules/duplicateSignups.js';

const CHLOE = { name: 'Chloé Le Goff', email: null };
const BEN = { name: 'Ben', email: 'ben@mail.example' };
const RECORDS = [CHLOE, BEN, { name: null, email: null }];

test('a name matches regardless of case, accents and spaces', () => {
  assert.deepEqual(findDuplicates(RECORDS, { name: ' chloe  LEGOFF', email: '' }), [CHLOE]);
});

test('an email matches under another name', () => {
  assert.deepEqual(findDuplicates(RECORDS, { name: 'Benjamin', email: 'Ben@Mail.example ' }), [BEN]);
});

test('a part of a name does not match', () => {
  assert.deepEqual(findDuplicates(RECORDS, { name: 'Chloé', email: '' }), []);
});

test('empty values do not match null ones', () => {
  assert.deepEqual(findDuplicates(RECORDS, { name: '', email: '' }), []);
});

test('a record that matches by name and by email is returned once', () => {
  assert.deepEqual(findDuplicates(RECORDS, BEN), [BEN]);
});
