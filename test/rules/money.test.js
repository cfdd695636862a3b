import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSchema } from '@bunkside/rules/fields.js';
import {
  createAmountField,
  createCurrencyField,
  formatMoney,
  formatPrice,
  parseAmount,
  sumAmounts,
} from '@bunkside/rules/money.js';

const ACCEPTED_AMOUNTS = [
  ['8,50', 'EUR', '8.50'],
  ['8.50', 'EUR', '8.50'],
  [' 8.5 ', 'EUR', '8.50'],
  ['€8', 'EUR', '8.00'],
  ['8,5 eur', 'EUR', '8.50'],
  [',5', 'EUR', '0.50'],
  ['1.500,25', 'EUR', '1500.25'],
  ['1,500.25', 'EUR', '1500.25'],
  ['1 500', 'EUR', '1500.00'],
  ['1.500.000', 'IDR', '1500000.00'],
  ['1,500', 'JPY', '1500'],
  ['１５００', 'JPY', '1500'],
  ['1.250', 'KWD', '1.250'],
  [10, 'EUR', '10.00'],
];
for (const [input, currency, expected] of ACCEPTED_AMOUNTS) {
  test(`parseAmount reads "${input}" in ${currency} as ${expected}`, () => {
    assert.deepEqual(parseAmount(input, currency), { amount: expected });
  });
}

const REJECTED_AMOUNTS = [
  ['1,500', 'EUR', /Write 1500 or 1\.50/],
  ['0.125', 'EUR', /at most 2 decimals/],
  ['10.5', 'JPY', /no decimals/],
  ['-1', 'EUR', /negative/],
  ['ten', 'EUR', /like 12\.00/],
  ['1e3', 'EUR', /like 12\.00/],
  ['$5', 'EUR', /like 12\.00/],
  ['99999999999', 'EUR', /too large/],
];
for (const [input, currency, expected] of REJECTED_AMOUNTS) {
  test(`parseAmount rejects "${input}" in ${currency}`, () => {
    assert.match(parseAmount(input, currency).error, expected);
  });
}

test('sumAmounts has no binary rounding error', () => {
  assert.equal(sumAmounts(['0.10', '0.20'], 'EUR'), '0.30');
});

test('formatPrice shows zero as Free', () => {
  assert.equal(formatPrice('0.00', 'EUR'), 'Free');
});

test('an amount field uses the decimals of its sibling currency', () => {
  const schema = createSchema({
    price: createAmountField({ label: 'Price' }),
    currency: createCurrencyField(),
  });

  assert.equal(schema.validateSync({ price: '1,500', currency: 'jpy' }).price, '1500');
});

test('an amount field without a sibling uses the currency of the context', () => {
  const schema = createSchema({ price: createAmountField({ label: 'Price' }) });

  assert.equal(schema.validateSync({ price: '8,5' }, { context: { currency: 'EUR' } }).price, '8.50');
});

const FORMATTED_AMOUNTS = [
  ['20', 'EUR', '€20.00'],
  ['999.5', 'EUR', '€999.50'],
  ['1250000', 'IDR', 'IDR 1,250,000.00'],
  ['150000', 'JPY', '¥150,000'],
  ['1250.125', 'KWD', 'KWD 1,250.125'],
];

for (const [amount, currency, expected] of FORMATTED_AMOUNTS) {
  test(`formatMoney shows ${amount} ${currency} as ${expected}`, () => {
    assert.equal(formatMoney(amount, currency), expected);
  });

  test(`parseAmount accepts the displayed text ${expected}`, () => {
    assert.equal(Number(parseAmount(expected, currency).amount), Number(amount));
  });
}

test('parseAmount refuses a currency symbol between digits', () => {
  assert.deepEqual(parseAmount('8€50', 'EUR'), { error: 'Enter an amount like 12.00' });
});
