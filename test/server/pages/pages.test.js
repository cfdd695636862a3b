import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

for (const [path, title] of [
  ['/rules', 'Community rules'],
  ['/privacy', 'Privacy'],
  ['/delete-data', 'Delete your data'],
]) {
  test(`${path} is served without a session`, async () => {
    const { headers, body } = await server.anonymous.get(path);
    assert.equal(headers.get('content-type'), 'text/html; charset=utf-8');
    assert.ok(body.includes(`<h1>${title}</h1>`));
  });
}

test('the privacy page states the retention period', async () => {
  assert.match((await server.anonymous.get('/privacy')).body, /90 days later we erase your email/);
});

test('the privacy page says that the device hash outlives Delete my data', async () => {
  assert.match(
    (await server.anonymous.get('/privacy')).body,
    /keyed hash[^<]+remains after\s+you delete your data/,
  );
});
