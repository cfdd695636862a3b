import { countries, getEmojiFlag } from 'countries-list';
import { createField } from './fields.js';
import { foldText } from './text.js';

const EXTRA_ALIASES = { GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'] };

/** `code` is ISO 3166-1 alpha-2. `otherNames` are the native name and common aliases, such as "USA". */
export const COUNTRIES = Object.entries(countries)
  .map(([code, { name, native, alias = [] }]) => ({
    code,
    name,
    otherNames: [native, ...alias, ...(EXTRA_ALIASES[code] ?? [])],
    nameKey: foldText(name),
  }))
  .sort((first, second) => (first.nameKey < second.nameKey ? -1 : 1));

/** Returns "🇧🇷 Brazil" for "BR". */
export function formatCountry(code) {
  return `${getEmojiFlag(code)} ${countries[code].name}`;
}

/** Casts a country's code or English name to its code. */
export function createCountryField() {
  return createField({
    isValid: (value) => COUNTRIES.some(({ code }) => code === value),
    invalidMessage: 'Choose a country from the list',
    parseText(text) {
      const key = foldText(text);
      return COUNTRIES.find(({ nameKey }) => nameKey === key)?.code ?? key.toUpperCase();
    },
  });
}
