import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectChat } from '../../support/chatClient.js';
import {
  createAccount,
  createActivity,
  createGuest,
  createHostel,
  createStaff,
} from '../../support/factories.js';
import { createHttpClient } from '../../support/httpClient.js';
import { uploadTestPhoto } from '../../support/photos.js';
import { findTablesContaining } from '../../support/searchDatabase.js';
import { getSessionStatus, signInStaff } from '../../support/staffRequests.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

async function createStaffedHostel() {
  const hostel = await createHostel(server);
  return { hostel, owner: hostel.owner, staff: await createStaff(server, hostel) };
}

async function addToStaff(owner, account) {
  const { body: invite } = await owner.post('/invites');
  await account.post('/invites/redeem', { inviteCode: invite.code });
}

function closeHostel(hostel, confirmation = hostel.name) {
  return hostel.owner.delete(`/hostels/${hostel.id}`, { confirmation });
}

test('the staff list holds the hostel’s own staff, owner first', async () => {
  const { owner, staff } = await createStaffedHostel();
  await createStaffedHostel();

  const { body } = await owner.get('/staff');

  assert.deepEqual(
    body.map(({ userId, role, email }) => ({ userId, role, email })),
    [
      { userId: owner.id, role: 'owner', email: owner.row.email },
      { userId: staff.id, role: 'staff', email: staff.row.email },
    ],
  );
});

test('removing a staff member ends their session', async () => {
  const { owner, staff } = await createStaffedHostel();

  await owner.delete(`/staff/${staff.id}`);

  assert.equal(await getSessionStatus(server, staff.token), 401);
});

test('removal also ends a token issued before the account joined the hostel', async () => {
  const { owner } = await createHostel(server);
  const account = await createAccount(server);
  await addToStaff(owner, account);

  await owner.delete(`/staff/${account.id}`);

  assert.equal(await getSessionStatus(server, account.token), 401);
});

test('a removed staff member’s old token stays invalid after a second invite', async () => {
  const { owner, staff } = await createStaffedHostel();
  await owner.delete(`/staff/${staff.id}`);
  const { body } = await signInStaff(server, staff.row.email);

  await addToStaff(owner, createHttpClient(server.url, body.token));

  assert.equal((await owner.get('/staff')).body.length, 2);
  assert.equal(await getSessionStatus(server, staff.token), 401);
});

test('the owner cannot remove themselves', async () => {
  const { owner } = await createHostel(server);

  assert.equal((await owner.delete(`/staff/${owner.id}`)).status, 409);
});

test('removing another hostel’s staff member answers 404 and changes nothing', async () => {
  const { staff } = await createStaffedHostel();
  const otherHostel = await createHostel(server);

  const response = await otherHostel.owner.delete(`/staff/${staff.id}`);

  assert.equal(response.status, 404);
  assert.equal(await getSessionStatus(server, staff.token), 200);
});

test('a transfer swaps the owner’s rights without new tokens', async () => {
  const { owner, staff } = await createStaffedHostel();

  await owner.post(`/staff/${staff.id}/ownership`);

  assert.equal((await owner.get('/staff')).status, 403);
  assert.equal((await staff.get('/staff')).status, 200);
});

test('a transfer emails the new owner', async () => {
  const { hostel, owner, staff } = await createStaffedHostel();

  await owner.post(`/staff/${staff.id}/ownership`);

  const message = await server.mailbox.waitForMessage(staff.row.email);
  assert.equal(message.subject, `You now own ${hostel.name} on Bunkside`);
});

test('of two concurrent transfers, one succeeds', async () => {
  const { hostel, owner, staff } = await createStaffedHostel();
  const candidates = [staff, await createStaff(server, hostel)];

  const responses = await Promise.all(candidates.map(({ id }) => owner.post(`/staff/${id}/ownership`)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 403]);
});

test('a transfer to another hostel’s staff member answers 404 and keeps the owner', async () => {
  const { owner } = await createHostel(server);
  const { staff: otherStaff } = await createStaffedHostel();

  const response = await owner.post(`/staff/${otherStaff.id}/ownership`);

  assert.equal(response.status, 404);
  assert.equal((await owner.get('/staff')).status, 200);
});

test('a wrong confirmation does not close the hostel', async () => {
  const hostel = await createHostel(server);

  const response = await closeHostel(hostel, 'yes');

  assert.deepEqual(Object.keys(response.body.fields), ['confirmation']);
  assert.equal((await hostel.owner.get('/staff')).status, 200);
});

test('closing a hostel leaves no row that refers to it', async () => {
  const { hostel, owner } = await createStaffedHostel();
  const guest = await createGuest(server, hostel);
  const activity = await createActivity(server, hostel, { photos: [await uploadTestPhoto(owner)] });
  await guest.post(`/activities/${activity.id}/signup`);
  await owner.post('/invites');
  const client = await connectChat(server, guest);
  await client.sendMessage('Hello');

  await closeHostel(hostel);

  assert.deepEqual(await findTablesContaining(server.pool, hostel.id), []);
});

test('closing a hostel erases its photo files', async () => {
  const hostel = await createHostel(server);
  const photoUrl = await uploadTestPhoto(hostel.owner);
  await createActivity(server, hostel, { photos: [photoUrl] });

  await closeHostel(hostel);

  assert.equal(await server.context.photoStore.read(photoUrl, 'full'), null);
});

test('closing a hostel ends the sessions of its guests and staff', async () => {
  const { hostel, owner, staff } = await createStaffedHostel();
  const guest = await createGuest(server, hostel);

  await closeHostel(hostel);

  for (const { token } of [owner, staff, guest]) assert.equal(await getSessionStatus(server, token), 401);
});

test('closing a hostel gives the owner a valid token with no hostel', async () => {
  const { body } = await closeHostel(await createHostel(server));

  assert.equal(server.context.tokens.verify(body.token).hostelId, null);
  assert.equal(await getSessionStatus(server, body.token), 200);
});
