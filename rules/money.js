// Amounts are decimal strings with the currency's ISO 4217 number of decimals.
import currencyCodes from 'currency-codes';
import Decimal from 'decimal.js';
import { isCurrencyName } from './currencyNames.js';
import { createEnumField, createField } from './fields.js';

const MAX_INTEGER_DIGITS = 10;
const CURRENCY_SYMBOLS = { EUR: '€', GBP: '£', USD: '$', JPY: '¥' };

export const CURRENCY_CODES = currencyCodes.codes();
const DECIMAL_COUNTS = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

/** Returns `amount` with exactly the decimals of `currency`: "8.5" in EUR gives "8.50". */
export function normalizeAmount(amount, currency) {
  return new Decimal(amount).toFixed(DECIMAL_COUNTS.get(currency));
}

export function sumAmounts(amounts, currency) {
  return normalizeAmount(Decimal.sum(0, ...amounts), currency);
}

/** Returns `total` minus `amount`, or zero when `amount` is larger. */
export function getRemainingAmount(total, amount, currency) {
  return normalizeAmount(Decimal.max(0, Decimal.sub(total, amount)), currency);
}

export function isZeroAmount(amount) {
  return new Decimal(amount).isZero();
}

export function isSameAmount(first, second) {
  return new Decimal(first).equals(second);
}

function addGrouping(amount) {
  return amount.replace(/\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Returns display text, such as "€8.50" or "IDR 1,250,000.00". Forms and files use normalizeAmount. */
export function formatMoney(amount, currency) {
  return `${CURRENCY_SYMBOLS[currency] ?? `${currency} `}${addGrouping(normalizeAmount(amount, currency))}`;
}

export function formatPrice(amount, currency) {
  return isZeroAmount(amount) ? 'Free' : formatMoney(amount, currency);
}

/** Removes thousands separators where they cannot be read as a decimal separator. */
function removeGrouping(text, decimalCount) {
  const match = /^([1-9]\d{0,2}(?:([.,\s'’])\d{3})(?:\2\d{3})*)((?!\2)[.,]\d+)?$/.exec(text);
  if (!match) return text;
  const [, integerPart, separator, fractionPart = ''] = match;
  const groups = integerPart.split(separator);
  const isAmbiguous = decimalCount > 0 && '.,'.includes(separator) && groups.length === 2 && !fractionPart;
  return isAmbiguous ? text : groups.join('') + fractionPart;
}

/** Removes the code or symbol of `currency` at either end only, because "8€50" must not become 850. */
function removeCurrencyLabel(text, currency) {
  for (const label of [currency, CURRENCY_SYMBOLS[currency]].filter(Boolean)) {
    if (text.startsWith(label)) return text.slice(label.length).trim();
    if (text.endsWith(label)) return text.slice(0, -label.length).trim();
  }
  return text;
}

/** Removes a name of `currency` that follows the last digit, as in "10 euros". */
function removeCurrencyName(text, currency) {
  const match = /^(.*\d)(\D+)$/.exec(text);
  if (!match) return text;
  const [, numberText, suffix] = match;
  return isCurrencyName(suffix, currency) ? numberText : text;
}

/** Parses a typed amount. Returns `{ amount }`, or `{ error }` with a message for the user. */
export function parseAmount(input, currency) {
  const decimalCount = DECIMAL_COUNTS.get(currency);
  const normalizedInput = String(input).normalize('NFKC').toUpperCase().trim();
  if (normalizedInput === 'FREE') return { amount: normalizeAmount(0, currency) };

  const typedText = removeCurrencyLabel(removeCurrencyName(normalizedInput, currency), currency);
  if (typedText.startsWith('-')) return { error: 'The amount can’t be negative' };

  const match = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/.exec(removeGrouping(typedText, decimalCount));
  if (!match) return { error: `Enter an amount like ${normalizeAmount(12, currency)}` };

  const [, integerDigits, fractionDigits = ''] = match;
  if (fractionDigits.length === 3 && decimalCount !== 3 && /^[1-9]\d{0,2}$/.test(integerDigits)) {
    const smallAmount = `${integerDigits}.${fractionDigits.padEnd(decimalCount, '0').slice(0, decimalCount)}`;
    return {
      error: `“${typedText}” can be read two ways. Write ${integerDigits}${fractionDigits} or ${smallAmount}`,
    };
  }
  if (integerDigits.length > MAX_INTEGER_DIGITS) return { error: 'The amount is too large' };

  const amount = new Decimal(`${integerDigits || 0}.${fractionDigits || 0}`);
  if (amount.decimalPlaces() > decimalCount) {
    return { error: `${currency} amounts have ${decimalCount ? `at most ${decimalCount}` : 'no'} decimals` };
  }
  return { amount: normalizeAmount(amount, currency) };
}

export function createCurrencyField({ required = false } = {}) {
  return createEnumField({ label: 'Currency', values: CURRENCY_CODES, required });
}

/**
 * Casts a typed amount to its normalized string. The currency is the sibling field `currency`,
 * or else `currency` in the yup context.
 */
export function createAmountField({ label }) {
  return createField({
    isValid: (value) => typeof value === 'string' || Number.isFinite(value),
    invalidMessage: `${label} must be an amount`,
  }).when(['currency', '$currency'], ([siblingCurrency, contextCurrency], field) => {
    const currency = siblingCurrency ?? contextCurrency;
    if (!DECIMAL_COUNTS.has(currency)) return field;
    return field
      .transform((value) =>
        value !== null && field.isType(value) ? (parseAmount(value, currency).amount ?? value) : value,
      )
      .test({
        name: 'amount',
        skipAbsent: true,
        test(value, { createError }) {
          const { error } = parseAmount(value, currency);
          return error ? createError({ message: error }) : true;
        },
      });
  });
}
