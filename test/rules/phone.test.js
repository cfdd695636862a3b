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
  '01.23.45.67.89': 'tel:0123456789',
  '+33 1 23 45 67 24': 'tel:+33123456724',
  '8 (495) 123-45-67': 'tel:84951234567',
  '+36 (1-2) 345 678': 'tel:+3612345678',
  '2222-3333 / 8888-9999': 'tel:22223333',
  'Night porter: +351 910 000 000': 'tel:+351910000000',
  '０３－１２３４－５６７８': 'tel:0312345678',
};

for (const [phone, expectedUrl] of Object.entries(EXPECTED_URLS)) {
  test(`"${phone}" dials ${expectedUrl}`, () => assert.equal(buildPhoneUrl(phone), expectedUrl));
}

const OPENING_HOURS = [
  '(08:00-22:00)',
  '08:00 – 22:00',
  '8am-10pm',
  '8 a.m. to 10.30 p.m.',
  '8-10pm',
  '8 to 10pm',
  '8h30-22h',
  '9-17h',
  '(9-17)',
  '8.00-22.30',
  '9 to 17',
  '- 24 hours',
  '24/7',
  '7 days a week',
  '24 h',
];

for (const openingHours of OPENING_HOURS) {
  test(`the opening hours "${openingHours}" are not dialled`, () => {
    assert.equal(buildPhoneUrl(`+33 1 23 45 67 89 ${openingHours}`), 'tel:+33123456789');
  });
}

test('text without a number is refused', () => {
  assert.throws(() => createPhoneField().validateSync('ask at reception'), /Enter one phone number/);
});

for (const phone of ['210 000 000 / 210 000 001', '2222-3333/8888-9999']) {
  test(`the two numbers in "${phone}" are refused`, () => {
    assert.throws(() => createPhoneField().validateSync(phone), /Enter one phone number/);
  });
}

for (const phone of ['+351 911 111 111 8-22', '+49 30 1234567 8-20 Uhr']) {
  test(`"${phone}" is refused, because its last digits may be opening hours`, () => {
    assert.throws(() => createPhoneField().validateSync(phone), /Put opening hours in brackets/);
  });
}

for (const phone of ['+7 495 123 10-20', '+351 911 111 111, 9-17', '+351 911 111 111 (8-22)']) {
  test(`"${phone}" is accepted`, () => assert.equal(createPhoneField().validateSync(phone), phone));
}
