import currencyCodes from 'currency-codes';
import { foldText } from './text.js';

// Irregular plurals and everyday names that the ISO 4217 name lacks, as foldText returns them.
const ALIASES_BY_CURRENCY = {
  BRL: ['reais'],
  CZK: ['korun', 'koruny', 'crown'],
  DKK: ['kroner'],
  GBP: ['quid'],
  ILS: ['shekel'],
  ISK: ['kronur'],
  NOK: ['kroner'],
  RON: ['lei'],
  SEK: ['kronor'],
};

/** Returns true when each word of `text` is part of a name of `currency`: "euros", "US dollars", "pound". */
export function isCurrencyName(text, currency) {
  const isoNameWords = foldText(currencyCodes.code(currency).currency).split(' ');
  const nameWords = [...isoNameWords, ...(ALIASES_BY_CURRENCY[currency] ?? [])];
  const acceptedWords = nameWords.flatMap((word) => [word, `${word}s`, `${word}es`]);
  return foldText(text)
    .split(' ')
    .every((word) => acceptedWords.includes(word));
}
