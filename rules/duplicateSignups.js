import { foldText } from './text.js';

function getComparisonKey(text) {
  return foldText(text ?? '').replaceAll(' ', '');
}

/** Ignores case, accents and whitespace. An empty or null text equals nothing. */
function isSameText(first, second) {
  const key = getComparisonKey(first);
  return key !== '' && key === getComparisonKey(second);
}

/** Returns the `records` that have `email` or `name`. Email matches come first, as the stronger evidence. */
export function findDuplicates(records, { name, email }) {
  const emailMatches = records.filter((record) => isSameText(email, record.email));
  const nameMatches = records.filter((record) => isSameText(name, record.name));
  return [...new Set([...emailMatches, ...nameMatches])];
}
