import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RECEPTIONIST, STAFF_PASSWORD } from '../../dev/seed/hostels.js';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { queryRow } from '../../server/database/queries.js';
import { createHttpClient } from '../support/httpClient.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
await seedDatabase(server.context);

function countRows() {
  const tables = ['hostels', 'users', 'memberships', 'activities', 'signups', 'places', 'messages', 'photos'];
  return queryRow(
    server.pool,
    `SELECT ${tables.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`)}`,
  );
}

test('the printed staff login opens a board with a week of activities', async () => {
  const { body } = await server.anonymous.post('/staff/signin', {
    email: RECEPTIONIST.email,
    password: STAFF_PASSWORD,
  });

  const board = await createHttpClient(server.url, body.token).get('/activities');

  assert.equal(board.body.length, 9);
});

test('seeding twice duplicates nothing', async () => {
  const expectedCounts = await countRows();

  await seedDatabase(server.context);

  assert.deepEqual(await countRows(), expectedCounts);
});
