import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPhoneUrl, createPhoneField } from '@bunkside/rules/phone.js';

const EXPECTED_URLS = {
  '+351 210 000 000': 'tel:+351210000000',
  '(+351) 21-000.00.00': 'tel:+351210000000',
  '+44 (0)20 7946 0000': 'tel:+442079460000',
  '(0)20 7946 0000': 'tel:02079460000',
  '030/1234567': 'tel:0301234567',
  '(415) 555-0100 ext. 12': 'tel:4155550100,12',
  '+351 210 000 000 (8 to 22)': 'tel:+351210000000',
  '+351 210 000 000 24h': 'tel:+351210000000',
  'Night porter: +351 910 000 000': 'tel:+351910000000',
  '０３－１２３４－５６７８': 'tel:0312345678',
};

for (const [phone, expectedUrl] of Object.entries(EXPECTED_URLS)) {
  test(`"${phone}" dials ${expectedUrl}`, () => assert.equal(buildPhoneUrl(phone), expectedUrl));
}

test('text without a number is refused', () => {
  assert.throws(() => createPhoneField().validateSync('ask at reception'), /Enter one phone number/);
});

test('two numbers in one field are refused', () => {
  assert.throws(() => createPhoneField().validateSync('210 000 000 / 210 000 001'), /Enter one phone number/);
});
