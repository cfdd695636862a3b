import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createAccount, createHostel, createStaff, STAFF_PASSWORD } from '../../support/factories.js';
import { uploadTestPhoto } from '../../support/photos.js';
import { getSessionStatus, signInStaff, signUpStaff } from '../../support/staffRequests.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

test('sign-up gives a token with no hostel', async () => {
  const response = await signUpStaff(server);

  assert.equal(response.status, 201);
  assert.equal(server.context.tokens.verify(response.body.token).hostelId, null);
});

test('sign-up stores the password only as an Argon2 hash', async () => {
  await signUpStaff(server, { email: 'hashed@hostel.example' });

  const { rows } = await server.pool.query("SELECT * FROM users WHERE email = 'hashed@hostel.example'");

  assert.match(rows[0].password_hash, /^\$argon2id\$/);
  assert.ok(!JSON.stringify(rows).includes(STAFF_PASSWORD));
});

test('sign-up refuses an email that has an account, whatever its case', async () => {
  const { row } = await createAccount(server);

  const response = await signUpStaff(server, { email: row.email.toUpperCase() });

  assert.equal(response.status, 409);
  assert.deepEqual(Object.keys(response.body.fields), ['email']);
});

test('two concurrent sign-ups with one email create one account', async () => {
  const email = `${randomUUID()}@hostel.example`;

  const responses = await Promise.all([signUpStaff(server, { email }), signUpStaff(server, { email })]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
});

test('sign-up reports each invalid field', async () => {
  const response = await signUpStaff(server, {
    name: 'A\0B',
    email: ['a'],
    password: 12345678,
    inviteCode: {},
  });

  assert.equal(response.status, 400);
  assert.deepEqual(Object.keys(response.body.fields).sort(), ['email', 'inviteCode', 'name', 'password']);
});

test('sign-in gives a token with the role and the hostel', async () => {
  const hostel = await createHostel(server);

  const { body } = await signInStaff(server, hostel.owner.row.email);

  const { role, hostelId } = server.context.tokens.verify(body.token);
  assert.deepEqual({ role, hostelId }, { role: 'owner', hostelId: hostel.id });
});

test('sign-in ignores the case of the email and spaces around it', async () => {
  const { row } = await createAccount(server);

  const response = await signInStaff(server, ` ${row.email.toUpperCase()} `);

  assert.equal(response.status, 200);
});

test('sign-in answers a wrong password and an unknown email alike', async () => {
  const { row } = await createAccount(server);

  const wrongPassword = await signInStaff(server, row.email, 'wrong-password');
  const unknownEmail = await signInStaff(server, 'nobody@hostel.example');

  assert.deepEqual([wrongPassword.status, unknownEmail.status], [401, 401]);
  assert.deepEqual(unknownEmail.body, wrongPassword.body);
});

test('deleting an account ends its sessions', async () => {
  const staff = await createStaff(server, await createHostel(server));

  const response = await staff.delete('/me', { password: STAFF_PASSWORD });

  assert.equal(response.status, 204);
  assert.equal(await getSessionStatus(server, staff.token), 401);
});

test('deleting an account frees its email', async () => {
  const account = await createAccount(server);
  await account.delete('/me', { password: STAFF_PASSWORD });

  const response = await signUpStaff(server, { email: account.row.email });

  assert.equal(response.status, 201);
});

test('deleting an account erases its photo', async () => {
  const staff = await createStaff(server, await createHostel(server));
  const photoUrl = await uploadTestPhoto(staff);
  await staff.put('/me', { photoUrl });

  await staff.delete('/me', { password: STAFF_PASSWORD });

  assert.equal((await server.anonymous.get(photoUrl)).status, 404);
});

test('a wrong password does not delete the account', async () => {
  const account = await createAccount(server);

  const response = await account.delete('/me', { password: 'wrong-password' });

  assert.deepEqual(response.body.fields, { password: 'Incorrect password' });
  assert.equal(await getSessionStatus(server, account.token), 200);
});

test('an owner cannot delete their account', async () => {
  const { owner } = await createHostel(server);

  const response = await owner.delete('/me', { password: STAFF_PASSWORD });

  assert.deepEqual([response.status, response.body.code], [409, 'owner_has_hostel']);
});
