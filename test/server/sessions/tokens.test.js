import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@bunkside/rules/time.js';
import { createHostel, createStaff } from '../../support/factories.js';
import { createHttpClient } from '../../support/httpClient.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

test('a refreshed token carries the role that the database holds', async () => {
  const { owner } = await createHostel(server);
  await server.pool.query("UPDATE staff_members SET role = 'staff' WHERE user_id = $1", [owner.id]);

  const { body } = await owner.post('/session/refresh');

  assert.equal(server.context.tokens.verify(body.token).role, 'staff');
});

test('a staff token expires after 30 days', async () => {
  const { owner } = await createHostel(server);
  server.clock.advance(30 * DAY_MS);

  const response = await owner.post('/session/refresh');

  assert.equal(response.status, 401);
});

test('the token of a removed staff member is refused', async () => {
  const staff = await createStaff(server, await createHostel(server));
  await server.pool.query('DELETE FROM staff_members WHERE user_id = $1', [staff.id]);

  const response = await staff.post('/session/refresh');

  assert.equal(response.body.code, 'session_ended');
});

test('a token with another token’s signature is refused', async () => {
  const hostel = await createHostel(server);
  const staff = await createStaff(server, hostel);
  const forgedToken = hostel.owner.token.replace(/[^.]+$/, staff.token.split('.')[2]);

  const response = await createHttpClient(server.url, forgedToken).post('/session/refresh');

  assert.equal(response.status, 401);
});
