import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBlockedWordFinder } from '@bunkside/rules/blockedWords.js';

for (const [description, word, text] of [
  ['a word next to punctuation', 'rat', 'You (rat)!'],
  ['a word in another case and with accents', 'idiota', 'IDIÓTA'],
  ['a phrase across a line break', 'free drugs', 'free\n drugs here'],
  ['a word split by a zero-width space', 'rat', 'r\u200bat'],
  ['a word with symbols', 'a$$', 'what an a$$'],
  ['a Chinese word inside a sentence', '笨蛋', '你是笨蛋吗'],
  ['an emoji', '🖕', 'hey🖕'],
]) {
  test(`it finds ${description}`, () => assert.equal(createBlockedWordFinder([word])(text), word));
}

for (const [description, word, text] of [
  ['part of a longer word', 'rat', 'pirate rations'],
  ['part of a longer Cyrillic word', 'кот', 'который'],
  ['a word as a regular expression', 'a.c', 'abc'],
]) {
  test(`it does not match ${description}`, () =>
    assert.equal(createBlockedWordFinder([word])(text), undefined));
}
