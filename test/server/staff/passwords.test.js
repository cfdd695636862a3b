import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@bunkside/rules/time.js';
import { queryRow } from '../../../server/database/queries.js';
import { createAccount, STAFF_PASSWORD } from '../../support/factories.js';
import { waitForEmptyQueue, waitForFailedJob } from '../../support/jobs.js';
import {
  extractResetLink,
  getSessionStatus,
  requestResetLink,
  signInStaff,
} from '../../support/staffRequests.js';
import { useTestServer } from '../../support/useTestServer.js';

const NEW_PASSWORD = 'a new password';
const server = await useTestServer();

function changePassword(account, currentPassword = STAFF_PASSWORD) {
  return account.put('/me/password', { currentPassword, password: NEW_PASSWORD });
}

function resetPassword(token, password = NEW_PASSWORD) {
  return server.anonymous.post('/staff/reset-password', { token, password });
}

function checkResetLink(token) {
  return server.anonymous.post('/staff/check-reset-link', { token });
}

async function createAccountWithResetLink() {
  const account = await createAccount(server);
  return { account, ...(await requestResetLink(server, account.row.email)) };
}

test('after a password change only the new password signs in', async () => {
  const account = await createAccount(server);

  await changePassword(account);

  assert.equal((await signInStaff(server, account.row.email, STAFF_PASSWORD)).status, 401);
  assert.equal((await signInStaff(server, account.row.email, NEW_PASSWORD)).status, 200);
});

test('after a password change only the returned token is valid', async () => {
  const account = await createAccount(server);

  const { body } = await changePassword(account);

  assert.equal(await getSessionStatus(server, account.token), 401);
  assert.equal(await getSessionStatus(server, body.token), 200);
});

test('a password change needs the current password', async () => {
  const response = await changePassword(await createAccount(server), 'wrong-password');

  assert.equal(response.status, 401);
  assert.deepEqual(response.body.fields, { currentPassword: 'Incorrect password' });
});

test('a password change invalidates reset links', async () => {
  const { account, token } = await createAccountWithResetLink();

  await changePassword(account);

  assert.equal((await resetPassword(token)).body.code, 'invalid_reset_link');
});

test('a reset request answers a known and an unknown email alike', async () => {
  const { row } = await createAccount(server);

  const known = await server.anonymous.post('/staff/forgot-password', { email: row.email });
  const unknown = await server.anonymous.post('/staff/forgot-password', { email: 'nobody@hostel.example' });

  assert.deepEqual([known.status, unknown.status], [204, 204]);
});

test('a reset request for an unknown email sends no mail', async () => {
  await server.anonymous.post('/staff/forgot-password', { email: 'stranger@hostel.example' });

  await waitForEmptyQueue(server);

  assert.deepEqual(server.mailbox.findMessages('stranger@hostel.example'), []);
});

test('the reset link carries its token in the fragment', async () => {
  const { url, token } = await createAccountWithResetLink();

  assert.equal(url, `${server.url}/app/reset-password#token=${token}`);
});

test('checking a reset link returns the email of its account', async () => {
  const { account, token } = await createAccountWithResetLink();

  assert.deepEqual((await checkResetLink(token)).body, { email: account.row.email });
});

test('checking a reset link does not consume it', async () => {
  const { token } = await createAccountWithResetLink();

  await checkResetLink(token);

  assert.equal((await resetPassword(token)).status, 200);
});

test('an expired reset link fails its check', async () => {
  const { token } = await createAccountWithResetLink();

  server.clock.advance(HOUR_MS);

  assert.equal((await checkResetLink(token)).body.code, 'invalid_reset_link');
});

test('the reset token is stored only as a hash', async () => {
  const { account, token } = await createAccountWithResetLink();

  const row = await queryRow(server.pool, 'SELECT * FROM password_resets WHERE user_id = $1', [account.id]);

  assert.ok(!JSON.stringify(row).includes(token));
});

test('a reset sets the new password', async () => {
  const { account, token } = await createAccountWithResetLink();

  await resetPassword(token);

  assert.equal((await signInStaff(server, account.row.email, NEW_PASSWORD)).status, 200);
});

test('after a reset only the returned token is valid', async () => {
  const { account, token } = await createAccountWithResetLink();

  const { body } = await resetPassword(token);

  assert.equal(await getSessionStatus(server, account.token), 401);
  assert.equal(await getSessionStatus(server, body.token), 200);
});

test('a reset link used twice concurrently works once', async () => {
  const { token } = await createAccountWithResetLink();

  const responses = await Promise.all([resetPassword(token), resetPassword(token)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test('a reset link expires after one hour', async () => {
  const { token } = await createAccountWithResetLink();

  server.clock.advance(HOUR_MS);

  assert.equal((await resetPassword(token)).body.code, 'invalid_reset_link');
});

test('a refused new password does not consume the reset link', async () => {
  const { token } = await createAccountWithResetLink();

  await resetPassword(token, 'short');

  assert.equal((await resetPassword(token)).status, 200);
});

test('a reset mail that fails while the SMTP server is down is retried', async () => {
  const { row } = await createAccount(server);
  server.mailbox.isAvailable = false;
  await server.anonymous.post('/staff/forgot-password', { email: row.email });
  const failedJob = await waitForFailedJob(server);

  server.mailbox.isAvailable = true;
  await server.pool.query('SELECT graphile_worker.reschedule_jobs($1, run_at => now())', [[failedJob.id]]);

  const { token } = extractResetLink(await server.mailbox.waitForMessage(row.email));
  assert.equal((await resetPassword(token)).status, 200);
});
