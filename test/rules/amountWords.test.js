import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseAmount } from '@bunkside/rules/money.js';

for (const [input, currency, expectedAmount] of [
  ['free', 'EUR', '0.00'],
  [' Free ', 'JPY', '0'],
  ['10 euros', 'EUR', '10.00'],
  ['8,50 Euro', 'EUR', '8.50'],
  ['10euros', 'EUR', '10.00'],
  ['5 pounds', 'GBP', '5.00'],
  ['12 US dollars', 'USD', '12.00'],
  ['1,500 yen', 'JPY', '1500'],
  ['20 złoty', 'PLN', '20.00'],
  ['30 reais', 'BRL', '30.00'],
  ['15 soles', 'PEN', '15.00'],
]) {
  test(`parseAmount reads "${input}" in ${currency} as ${expectedAmount}`, () => {
    assert.deepEqual(parseAmount(input, currency), { amount: expectedAmount });
  });
}

for (const input of ['5 pounds', '8 euros 50', 'euros', '10 free', '-5 euros', '1,500 euros', '50 cents']) {
  test(`parseAmount rejects "${input}" in EUR`, () => {
    assert.ok(parseAmount(input, 'EUR').error);
  });
}
