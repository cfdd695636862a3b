import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@bunkside/rules/time.js';
import { deleteOldPasswordFailures } from '../../../server/access/passwordCheck.js';
import { createHostel, GUEST_PASSWORD, insertRow } from '../../support/factories.js';
import { joinAsGuest, postJoin } from '../../support/joinRequests.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const DEVICE = { deviceUserId: 'device-secret-1' };
const WRONG_PASSWORD = { password: 'river41' };

async function searchNames(query) {
  const { body } = await server.anonymous.get(`/hostels?query=${encodeURIComponent(query)}`);
  return body.map(({ name }) => name);
}

/** Sends `count` joins at once and returns the number of responses per status. */
async function joinInParallel(hostel, count, fields) {
  const responses = await Promise.all(Array.from({ length: count }, () => postJoin(server, hostel, fields)));
  const countsByStatus = {};
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}

test('a search result holds only the id, name, city and address', async () => {
  const { id } = await createHostel(server, { name: 'Quayside Bunks' });

  const { body } = await server.anonymous.get('/hostels?query=quayside');

  assert.deepEqual(body, [{ id, name: 'Quayside Bunks', city: 'Lisbon', address: '12 Harbour Street' }]);
});

test('search matches words of the name and the city, ignoring case and accents', async () => {
  await createHostel(server, { name: 'Ô de Casa', city: 'São Paulo' });

  assert.deepEqual(await searchNames(' SAO  casa'), ['Ô de Casa']);
});

test('search lists names that start with the query first', async () => {
  await createHostel(server, { name: 'Alfama Nest' });
  await createHostel(server, { name: 'Nest Central' });

  assert.deepEqual(await searchNames('nest'), ['Nest Central', 'Alfama Nest']);
});

test('search finds a hostel despite extra words, punctuation or a typing error', async () => {
  await createHostel(server, { name: 'Lemon Garden', city: 'Porto Sereno' });

  for (const query of [
    'Lemon Garden Hostel',
    'the lemon garden',
    'lemon garden, porto',
    'lemongarden',
    'lemon gardn',
  ]) {
    assert.equal((await searchNames(query))[0], 'Lemon Garden', query);
  }
});

test('search finds nothing for an unrelated name', async () => {
  assert.deepEqual(await searchNames('Zanzibar Treehut'), []);
});

test('search omits unlisted hostels', async () => {
  await createHostel(server, { name: 'Fake Palace', listed: false });

  assert.deepEqual(await searchNames('fake'), []);
});

test('search treats LIKE wildcards as text', async () => {
  await createHostel(server, { name: '100% Surf' });

  assert.deepEqual(await searchNames('%'), ['100% Surf']);
});

test('the correct password gives a guest token scoped to the hostel', async () => {
  const hostel = await createHostel(server);

  const guest = await joinAsGuest(server, hostel);

  const { sub, role, hostelId } = server.context.tokens.verify(guest.token);
  assert.deepEqual({ sub, role, hostelId }, { sub: guest.id, role: 'guest', hostelId: hostel.id });
});

test('a wrong password answers 401 with the message for the field', async () => {
  const { status, body } = await postJoin(server, await createHostel(server), WRONG_PASSWORD);

  assert.equal(status, 401);
  assert.deepEqual(body.fields, { password: 'Incorrect hostel password' });
});

test('the password is trimmed and normalised', async () => {
  const response = await postJoin(server, await createHostel(server), { password: ' river４２ ' });

  assert.equal(response.status, 201);
});

test('the password is case-sensitive', async () => {
  const response = await postJoin(server, await createHostel(server), { password: 'River42' });

  assert.equal(response.status, 401);
});

test('a join with neither a password nor a key is invalid', async () => {
  const { body } = await postJoin(server, await createHostel(server), { password: null, joinKey: ' ' });

  assert.deepEqual(body.fields, { password: 'Password is required' });
});

test('a field of the wrong type answers 400', async () => {
  const hostel = await createHostel(server);
  for (const name of [
    'hostelId',
    'password',
    'joinKey',
    'displayName',
    'email',
    'departureDate',
    'deviceUserId',
  ]) {
    for (const value of [42, ['text'], { key: 'text' }]) {
      assert.equal((await postJoin(server, hostel, { [name]: value })).status, 400, name);
    }
  }
});

test('a name with a blocked word is refused', async () => {
  const hostel = await createHostel(server);
  await insertRow(server, 'blocked_word_lists', { hostel_id: hostel.id, words: ['idiot'] });

  const { body } = await postJoin(server, hostel, { displayName: 'Big Idiot' });

  assert.match(body.fields.displayName, /isn’t allowed/);
});

test('the device id is neither returned nor stored', async () => {
  const { body } = await postJoin(server, await createHostel(server), DEVICE);

  const { rows } = await server.pool.query('SELECT * FROM memberships');
  assert.ok(!JSON.stringify([body, rows]).includes(DEVICE.deviceUserId));
});

test('joining again from the same device resumes the stay and keeps its email', async () => {
  const guest = await joinAsGuest(server, await createHostel(server), { email: 'ana@example.com' });

  const { membership } = (await guest.joinAgain()).body;

  assert.deepEqual([membership.id, membership.email], [guest.id, 'ana@example.com']);
});

test('joining after the stay expired starts a new one with none of its details', async () => {
  const guest = await joinAsGuest(server, await createHostel(server), { email: 'ana@example.com' });
  server.clock.advance(14 * DAY_MS);

  const { membership } = (await guest.joinAgain()).body;

  assert.notEqual(membership.id, guest.id);
  assert.equal(membership.email, null);
});

test('parallel joins from one device create one membership', async () => {
  const hostel = await createHostel(server);

  assert.deepEqual(await joinInParallel(hostel, 8, { ...DEVICE, joinKey: hostel.join_key }), { 201: 8 });

  assert.equal((await hostel.owner.get('/guests')).body.length, 1);
});

test('the QR key identifies its hostel', async () => {
  const hostel = await createHostel(server);

  const { body } = await server.anonymous.post('/guest/scan', { joinKey: hostel.join_key });

  assert.equal(body.id, hostel.id);
});

test('the QR key of one hostel does not open another', async () => {
  const [hostel, otherHostel] = [await createHostel(server), await createHostel(server)];

  const { body } = await postJoin(server, hostel, { password: undefined, joinKey: otherHostel.join_key });

  assert.equal(body.code, 'invalid_join_key');
});

test('of thirty wrong passwords sent at once from one device, five are checked', async () => {
  const hostel = await createHostel(server);

  assert.deepEqual(await joinInParallel(hostel, 30, { ...DEVICE, ...WRONG_PASSWORD }), { 401: 5, 429: 25 });
});

test('sixty guests on one IP address all join at once', async () => {
  assert.deepEqual(await joinInParallel(await createHostel(server), 60), { 201: 60 });
});

test('the fifth wrong password reports the lockout that it starts', async () => {
  const hostel = await createHostel(server);
  await joinInParallel(hostel, 4, { ...DEVICE, ...WRONG_PASSWORD });

  const { status, body } = await postJoin(server, hostel, { ...DEVICE, ...WRONG_PASSWORD });

  assert.deepEqual([status, body.retryAfter], [401, 600]);
});

test('a locked device is refused even with the correct password', async () => {
  const hostel = await createHostel(server);
  await joinInParallel(hostel, 5, { ...DEVICE, ...WRONG_PASSWORD });

  const { status, headers } = await postJoin(server, hostel, { ...DEVICE, password: GUEST_PASSWORD });

  assert.equal(status, 429);
  assert.ok(Number(headers.get('retry-after')) > 0);
});

test('a lockout ends after 10 minutes', async () => {
  const hostel = await createHostel(server);
  await joinInParallel(hostel, 5, { ...DEVICE, ...WRONG_PASSWORD });
  server.clock.advance(10 * MINUTE_MS);

  assert.equal((await postJoin(server, hostel, DEVICE)).status, 201);
});

test('five wrong passwords on one device do not stop another on the same IP address', async () => {
  const hostel = await createHostel(server);
  await joinInParallel(hostel, 5, { ...DEVICE, ...WRONG_PASSWORD });

  assert.equal((await postJoin(server, hostel)).status, 201);
});

test('a lockout at one hostel does not apply at another', async () => {
  await joinInParallel(await createHostel(server), 5, { ...DEVICE, ...WRONG_PASSWORD });

  assert.equal((await postJoin(server, await createHostel(server), DEVICE)).status, 201);
});

test('without a device id, the limit of five applies to the IP address', async () => {
  const fields = { deviceUserId: undefined, ...WRONG_PASSWORD };

  assert.deepEqual(await joinInParallel(await createHostel(server), 7, fields), { 401: 5, 429: 2 });
});

test('guesses with new device ids stop at fifty per IP address, while the QR key still works', async () => {
  const hostel = await createHostel(server);

  assert.deepEqual(await joinInParallel(hostel, 55, WRONG_PASSWORD), { 401: 50, 429: 5 });

  assert.equal(
    (await postJoin(server, hostel, { password: undefined, joinKey: hostel.join_key })).status,
    201,
  );
});

test('the clean-up job keeps the failures of a running lockout', async () => {
  const hostel = await createHostel(server);
  await joinInParallel(hostel, 4, { ...DEVICE, ...WRONG_PASSWORD });
  server.clock.advance(8 * MINUTE_MS);
  await postJoin(server, hostel, { ...DEVICE, ...WRONG_PASSWORD });
  server.clock.advance(8 * MINUTE_MS);

  await deleteOldPasswordFailures(server.context);

  assert.equal((await postJoin(server, hostel, DEVICE)).status, 429);
});

test('the clean-up job deletes failures that can no longer cause a lockout', async () => {
  await postJoin(server, await createHostel(server), WRONG_PASSWORD);
  server.clock.advance(DAY_MS);

  await deleteOldPasswordFailures(server.context);

  assert.equal((await server.pool.query('SELECT FROM password_failures')).rowCount, 0);
});
