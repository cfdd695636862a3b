import assert from 'node:assert/strict';
import { test } from 'node:test';
import { containsLink, parseLocationText } from '@bunkside/rules/locationText.js';

const MUSEUM_URL = 'https://www.google.com/maps/place/Museu+do+Fado/@38.7112,-9.1276,17z';

for (const [text, expectedName] of [
  [MUSEUM_URL, 'Museu do Fado'],
  ['google.com/maps/place/Caf%C3%A9+A%2BB/@38.7112,-9.1276,17z', 'Café A+B'],
  ['https://maps.apple.com/place?coordinate=38.7112,-9.1276&name=Surf%20hut', 'Surf hut'],
  ['geo:0,0?q=38.7112,-9.1276(Surf+hut)', 'Surf hut'],
  [`https://www.google.com/maps/place/38%C2%B042'40.3%22N+9%C2%B007'39.4%22W/@38.7112,-9.1276,17z`, null],
  ['https://www.google.com/maps/place/100%/@38.7112,-9.1276,17z', null],
  ['https://maps.google.com/?q=38.7112, -9.1276', null],
  ['38.7112, -9.1276', null],
]) {
  test(`parseLocationText finds the name ${expectedName} in ${text}`, () => {
    assert.deepEqual(parseLocationText(text), {
      lat: 38.7112,
      lng: -9.1276,
      name: expectedName,
      remainingText: '',
    });
  });
}

test('parseLocationText separates a link from the text before it', () => {
  assert.equal(parseLocationText(`Reception${MUSEUM_URL}`).remainingText, 'Reception');
});

test('parseLocationText returns null for a short link', () => {
  assert.equal(parseLocationText('https://maps.app.goo.gl/a1B2'), null);
});

for (const [text, expected] of [
  ['maps.app.goo.gl/a1B2', true],
  ['Museu do Fado https://maps.app.goo.gl/a1B2', true],
  ['Jl.Raya/Gg.Melati No.12/3', false],
  ['Geo: the rock shop', false],
]) {
  test(`containsLink returns ${expected} for ${text}`, () => {
    assert.equal(containsLink(text), expected);
  });
}
