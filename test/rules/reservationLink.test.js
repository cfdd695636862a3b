import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { planExtension } from '@bunkside/rules/extension.js';
import { getDomain } from '@bunkside/rules/httpsUrl.js';
import {
  fillPlaceholders,
  hasPlaceholders,
  parseReservationUrl,
  replaceDatesWithPlaceholders,
} from '@bunkside/rules/reservationLink.js';

describe('parseReservationUrl normalizes', () => {
  const cases = [
    ['surrounding spaces', '  https://book.example/stay \n', 'https://book.example/stay'],
    ['spaces beside delimiters', 'https:// book.example/stay ?a=1 &b=2', 'https://book.example/stay?a=1&b=2'],
    ['a zero-width space', '\u200bhttps://book.example', 'https://book.example'],
    ['a capitalised scheme and host', 'HTTPS://Book.Example/Stay', 'https://book.example/Stay'],
    ['a missing scheme', 'book.example/stay', 'https://book.example/stay'],
    ['a missing scheme before a port', 'book.example:8443/stay', 'https://book.example:8443/stay'],
    [
      'non-ASCII path characters',
      'book.example/são bento?a=%2F',
      'https://book.example/s%C3%A3o%20bento?a=%2F',
    ],
    ['an international domain', 'münchen.example', 'https://xn--mnchen-3ya.example'],
    ['an encoded placeholder', 'book.example/%7Bcheckin%7D', 'https://book.example/{checkin}'],
    ['a capitalised placeholder', 'book.example?n={Nights}', 'https://book.example?n={nights}'],
  ];
  for (const [description, input, expectedUrl] of cases) {
    test(description, () => assert.deepEqual(parseReservationUrl(input), { url: expectedUrl }));
  }
});

describe('parseReservationUrl refuses', () => {
  const cases = [
    ['http by name', 'HTTP://book.example', /“http:” links/],
    ['javascript by name', 'javascript:alert(1)', /“javascript:” links/],
    ['javascript split by a tab', 'java\tscript:alert(1)', /“javascript:” links/],
    ['credentials by name', 'https://user:secret@book.example', /username or password/],
    ['credentials without a scheme', 'user:secret@book.example', /username or password/],
    ['a username that imitates a host', 'https://book.example\\@other.example', /username or password/],
    ['a placeholder in the host', 'https://{nights}.example', /Enter a link/],
    ['an unknown placeholder by name', 'book.example?mail={email}', /\{email\} can’t be filled in/],
    ['plain words', 'ask at reception', /Enter a link/],
    ['a port out of range', 'https://book.example:99999', /Enter a link/],
    ['a NUL character', 'https://book.example/\0', /Enter a link/],
    ['an unpaired surrogate', 'https://book.example/\ud800', /Enter a link/],
    ['more than 2000 characters', `book.example/${'a'.repeat(2000)}`, /at most 2000/],
  ];
  for (const [description, input, expectedMessage] of cases) {
    test(description, () => assert.match(parseReservationUrl(input).error, expectedMessage));
  }
});

test('an @ in the path is not a credential', () => {
  assert.equal(parseReservationUrl('https://book.example/@river').url, 'https://book.example/@river');
});

test('two nights from 31 December cross the year and keep the query and fragment', () => {
  const extension = planExtension({ departureDate: '2027-12-31', today: '2027-12-28', nightCount: 2 });
  assert.equal(
    fillPlaceholders(
      'https://book.example/?ref=a%20b&checkin={checkin}&checkout={checkout}#rooms',
      extension,
    ),
    'https://book.example/?ref=a%20b&checkin=2027-12-31&checkout=2028-01-02#rooms',
  );
});

test('a repeated placeholder is filled each time', () => {
  assert.equal(
    fillPlaceholders('https://book.example/{nights}#{nights}', { nights: 3 }),
    'https://book.example/3#3',
  );
});

test('a plain link has no placeholders', () => {
  assert.equal(hasPlaceholders('https://book.example/?checkin=today'), false);
});

test('the earlier date of a pasted link becomes {checkin}, wherever it stands', () => {
  assert.equal(
    replaceDatesWithPlaceholders('https://book.example/?to=2027-09-05#from=2027-09-01'),
    'https://book.example/?to={checkout}#from={checkin}',
  );
});

test('a link with one date gets no placeholders', () => {
  assert.equal(replaceDatesWithPlaceholders('https://book.example/?campaign=2027-09-01'), null);
});

test('getDomain drops www and everything after the host', () => {
  assert.equal(getDomain('https://www.book.example?next=https://other.example'), 'book.example');
});
