import currencyCodes from 'currency-codes';

// ISO 4217 assigns metals, bond units and test codes to pseudo-countries whose names start with ZZ.
function isNationalCurrency({ countries }) {
  return !countries[0].toUpperCase().startsWith('ZZ');
}

export const CURRENCY_OPTIONS = currencyCodes.data
  .filter(isNationalCurrency)
  .map(({ code, currency, countries }) => ({
    value: code,
    label: `${code} · ${currency}`,
    keywords: countries.join(' '),
  }));
