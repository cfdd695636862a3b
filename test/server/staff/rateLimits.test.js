import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { getStaffRateLimits } from '../../../server/staff/rateLimits.js';
import { createAccount, createHostel, STAFF_PASSWORD } from '../../support/factories.js';
import { signInStaff, signUpStaff } from '../../support/staffRequests.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

// Every request comes from 127.0.0.1, as from a hostel's shared IP address.
beforeEach(() => server.pool.query('TRUNCATE rate_limits'));

/** Sends `requestCount` concurrent requests, and returns the number of responses by status. */
async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

function requestReset(email) {
  return server.anonymous.post('/staff/forgot-password', { email });
}

test('of 30 concurrent wrong passwords for one account, 10 are checked', async () => {
  const { row } = await createAccount(server);

  const counts = await countStatuses(30, () => signInStaff(server, row.email, 'wrong-password'));

  assert.deepEqual(counts, { 401: 10, 429: 20 });
});

test('a locked sign-in refuses the correct password with a retry time', async () => {
  const { row } = await createAccount(server);
  await countStatuses(10, () => signInStaff(server, row.email, 'wrong-password'));

  const response = await signInStaff(server, row.email);

  assert.equal(response.status, 429);
  assert.ok(Number(response.headers.get('retry-after')) > 0);
});

test('attempts that the IP address limit refuses do not count against the account', async () => {
  const { row } = await createAccount(server);
  await getStaffRateLimits(server.context).signInByIp.consume('127.0.0.1', 100);
  assert.deepEqual(await countStatuses(10, () => signInStaff(server, row.email)), { 429: 10 });
  await server.pool.query("DELETE FROM rate_limits WHERE key LIKE 'signInByIp:%'");

  assert.equal((await signInStaff(server, row.email)).status, 200);
});

test('guessing one account does not lock another on the same IP address', async () => {
  const [target, colleague] = await Promise.all([createAccount(server), createAccount(server)]);
  await countStatuses(120, () => signInStaff(server, target.row.email, 'wrong-password'));

  const response = await signInStaff(server, colleague.row.email);

  assert.equal(response.status, 200);
});

test('correct sign-ins never count towards the limit', async () => {
  const { row } = await createAccount(server);
  await countStatuses(10, () => signInStaff(server, row.email));

  const response = await signInStaff(server, row.email);

  assert.equal(response.status, 200);
});

test('one IP address may fail 100 sign-ins across accounts', async () => {
  const counts = await countStatuses(102, (index) => signInStaff(server, `user${index}@hostel.example`));

  assert.deepEqual(counts, { 401: 100, 429: 2 });
});

test('one IP address may sign up 60 times an hour', async () => {
  assert.deepEqual(await countStatuses(62, () => signUpStaff(server)), { 201: 60, 429: 2 });
});

test('an email without an account has the same limit of 5 reset requests', async () => {
  const { row } = await createAccount(server);

  assert.deepEqual(await countStatuses(7, () => requestReset(row.email)), { 204: 5, 429: 2 });
  assert.deepEqual(await countStatuses(7, () => requestReset('nobody@hostel.example')), { 204: 5, 429: 2 });
});

test('one IP address may request 50 resets an hour', async () => {
  const counts = await countStatuses(52, (index) => requestReset(`user${index}@hostel.example`));

  assert.deepEqual(counts, { 204: 50, 429: 2 });
});

test('of 25 concurrent invite guesses, 20 are checked', async () => {
  const account = await createAccount(server);

  const counts = await countStatuses(25, () => account.post('/invites/redeem', { inviteCode: 'WRONG000' }));

  assert.deepEqual(counts, { 400: 20, 429: 5 });
});

test('sign-up shares the limit on invite guesses', async () => {
  const { owner } = await createHostel(server);
  const { body: invite } = await owner.post('/invites');
  const account = await createAccount(server);
  await countStatuses(20, () => account.post('/invites/redeem', { inviteCode: 'WRONG000' }));

  const response = await signUpStaff(server, { inviteCode: invite.code });

  assert.equal(response.status, 429);
});

test('a session may guess its account’s current password 10 times', async () => {
  const account = await createAccount(server);
  const body = { currentPassword: 'wrong-password', password: STAFF_PASSWORD };

  assert.deepEqual(await countStatuses(12, () => account.put('/me/password', body)), { 401: 10, 429: 2 });
});
