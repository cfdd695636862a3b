import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateRow } from '../../../server/database/rows.js';
import { createHostel } from '../../support/factories.js';
import { joinAsGuest, postJoin } from '../../support/joinRequests.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

test('an unlisted hostel refuses its correct password', async () => {
  const hostel = await createHostel(server, { listed: false });
  const { status, body } = await postJoin(server, hostel);
  assert.deepEqual([status, body.code], [403, 'hostel_unlisted']);
});

test('an unlisted hostel refuses a join with its QR key', async () => {
  const hostel = await createHostel(server, { listed: false });
  const { body } = await postJoin(server, hostel, { password: null, joinKey: hostel.join_key });
  assert.equal(body.code, 'hostel_unlisted');
});

test('an unlisted hostel refuses a scan of its QR code', async () => {
  const hostel = await createHostel(server, { listed: false });
  const { body } = await server.anonymous.post('/guest/scan', { joinKey: hostel.join_key });
  assert.equal(body.code, 'hostel_unlisted');
});

test('a current guest of an unlisted hostel can resume their stay', async () => {
  const hostel = await createHostel(server);
  const guest = await joinAsGuest(server, hostel);
  await updateRow(server.pool, 'hostels', hostel.id, { listed: false });
  assert.equal((await guest.joinAgain()).body.membership.id, guest.id);
});

test('the access settings tell the owner that the hostel is unlisted', async () => {
  const { id, owner } = await createHostel(server, { listed: false });
  assert.equal((await owner.get(`/hostels/${id}/access`)).body.listed, false);
});
