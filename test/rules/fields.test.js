import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEmailField, createNumberField, createTextField } from '@bunkside/rules/fields.js';
import { foldText, matchesSearch } from '@bunkside/rules/text.js';

const nameField = createTextField({ label: 'Name', max: 3 });

test('a text field counts code points', () => {
  assert.equal(nameField.validateSync('😀😀😀'), '😀😀😀');
  assert.throws(() => nameField.validateSync('😀😀😀😀'), /at most 3 characters/);
});

test('an optional text field casts invisible input to null', () => {
  assert.equal(nameField.validateSync(' \u200b '), null);
});

for (const [description, value] of [
  ['a NUL character', 'a\0'],
  ['an unpaired surrogate', 'a\ud800'],
]) {
  test(`a text field rejects ${description}`, () => {
    assert.throws(() => nameField.validateSync(value), /can’t be saved/);
  });
}

test('a text field rejects a number', () => {
  assert.throws(() => nameField.validateSync(12), /must be text/);
});

test('an email field trims and lowercases', () => {
  assert.equal(createEmailField().validateSync(' Ana@Example.COM '), 'ana@example.com');
});

test('an email field rejects a list of addresses', () => {
  assert.throws(() => createEmailField().validateSync('a@example.com,b@example.com'), /Enter an email/);
});

test('a number field reads a decimal comma', () => {
  assert.equal(createNumberField({ label: 'Latitude', min: -90, max: 90 }).validateSync(' 38,7 '), 38.7);
});

test('foldText ignores case, accents and whitespace', () => {
  assert.equal(foldText(' São  Paulo, Łódź '), 'sao paulo, lodz');
});

test('matchesSearch finds words in any order', () => {
  assert.equal(matchesSearch('lisbon cafe', ['Café Azul', null, 'Lisbon']), true);
});
