import { createBlockedWordFinder } from '@bunkside/rules/blockedWords.js';
import { isSameTag, removeDuplicateTags } from '@bunkside/rules/interests.js';
import { MAX_BLOCKED_WORDS } from '@bunkside/rules/safety.js';
import { queryRow, runTransaction } from '../database/queries.js';
import { createValidationError } from '../http/errors.js';

export async function listBlockedWords(database, hostelId) {
  const row = await queryRow(database, 'SELECT words FROM blocked_word_lists WHERE hostel_id = $1', [
    hostelId,
  ]);
  return row?.words ?? [];
}

function updateBlockedWords(pool, hostelId, getNextWords) {
  return runTransaction(pool, async (transaction) => {
    // The upsert locks the row, so concurrent edits apply one after the other.
    const list = await queryRow(
      transaction,
      `INSERT INTO blocked_word_lists (hostel_id, words) VALUES ($1, '{}')
       ON CONFLICT (hostel_id) DO UPDATE SET words = blocked_word_lists.words RETURNING words`,
      [hostelId],
    );
    const words = getNextWords(list.words);
    if (words.length > MAX_BLOCKED_WORDS) {
      throw createValidationError({ word: `The list can hold at most ${MAX_BLOCKED_WORDS} words` });
    }
    await transaction.query('UPDATE blocked_word_lists SET words = $2 WHERE hostel_id = $1', [
      hostelId,
      words,
    ]);
    return words;
  });
}

export function addBlockedWord(pool, hostelId, addedWord) {
  return updateBlockedWords(pool, hostelId, (words) => removeDuplicateTags([addedWord, ...words]));
}

export function removeBlockedWord(pool, hostelId, removedWord) {
  return updateBlockedWords(pool, hostelId, (words) => words.filter((word) => !isSameTag(word, removedWord)));
}

/** `fields` maps a field name to a text, a list of texts or undefined. Throws 400 on a field with a blocked word. */
export async function assertNoBlockedWords(database, hostelId, fields) {
  const findBlockedWord = createBlockedWordFinder(await listBlockedWords(database, hostelId));
  for (const [fieldName, value] of Object.entries(fields)) {
    const word = [value ?? []].flat().map(findBlockedWord).find(Boolean);
    if (word) throw createValidationError({ [fieldName]: `“${word}” isn’t allowed at this hostel` });
  }
}
