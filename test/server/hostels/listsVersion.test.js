import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHostel } from '../../support/factories.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

async function createFixture() {
  const { id, owner } = await createHostel(server);
  const path = `/hostels/${id}`;
  return { owner, path, listsVersion: (await owner.get(path)).body.listsVersion };
}

test('an outdated listsVersion is refused with the stored lists', async () => {
  const { owner, path, listsVersion } = await createFixture();
  const { body: storedHostel } = await owner.put(path, { phones: ['111'] });
  const { status, body } = await owner.put(path, { phones: ['222'], listsVersion });
  assert.deepEqual([status, body.code], [409, 'lists_changed']);
  assert.deepEqual(body.current, {
    phones: ['111'],
    emails: storedHostel.emails,
    guideSections: [],
    listsVersion: storedHostel.listsVersion,
  });
});

test('a change of another field keeps listsVersion valid', async () => {
  const { owner, path, listsVersion } = await createFixture();
  await owner.put(path, { wifiName: 'River' });
  assert.equal((await owner.put(path, { phones: ['222'], listsVersion })).status, 200);
});

test('only one of two parallel updates with the same listsVersion succeeds', async () => {
  const { owner, path, listsVersion } = await createFixture();
  const responses = await Promise.all(
    ['111', '222'].map((phone) => owner.put(path, { phones: [phone], listsVersion })),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});
