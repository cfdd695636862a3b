import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectChat } from '../../support/chatClient.js';
import { createGuest, createHostel, createStaff, STAFF_PASSWORD } from '../../support/factories.js';
import { requestResetLink, signUpStaff } from '../../support/staffRequests.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

async function connectStaffMember() {
  const hostel = await createHostel(server);
  const staff = await createStaff(server, hostel);
  return { hostel, staff, client: await connectChat(server, staff) };
}

async function assertSessionEnded(client) {
  assert.equal((await client.waitForFrame('error')).code, 'session_ended');
  await client.closed;
}

test('a removed staff member’s socket closes and misses the next message', async () => {
  const { hostel, staff, client } = await connectStaffMember();
  const ownerClient = await connectChat(server, hostel.owner);

  await hostel.owner.delete(`/staff/${staff.id}`);
  await ownerClient.sendMessage('The new door code is 4812');

  await assertSessionEnded(client);
  assert.deepEqual(client.getBodies(), []);
});

test('a password change closes the account’s open sockets', async () => {
  const { staff, client } = await connectStaffMember();

  await staff.put('/me/password', { currentPassword: STAFF_PASSWORD, password: 'a new password' });

  await assertSessionEnded(client);
});

test('a password reset closes the account’s open sockets', async () => {
  const { staff, client } = await connectStaffMember();
  const { token } = await requestResetLink(server, staff.row.email);

  await server.anonymous.post('/staff/reset-password', { token, password: 'a new password' });

  await assertSessionEnded(client);
});

test('closing a hostel closes its guests’ sockets', async () => {
  const hostel = await createHostel(server);
  const client = await connectChat(server, await createGuest(server, hostel));
  await client.sendMessage('Hello');

  await hostel.owner.delete(`/hostels/${hostel.id}`, { confirmation: hostel.name });

  await assertSessionEnded(client);
});

test('a deleted account’s messages stay without a link to it', async () => {
  const { hostel, staff, client } = await connectStaffMember();
  await client.sendMessage('Breakfast is at eight');

  await staff.delete('/me', { password: STAFF_PASSWORD });

  const [message] = (await hostel.owner.get('/messages')).body;
  assert.deepEqual([message.body, message.authorId], ['Breakfast is at eight', null]);
  assert.notEqual(message.authorName, staff.row.name);
});

test('the owner’s socket reports a redeemed invite', async () => {
  const { owner } = await createHostel(server);
  const { body: invite } = await owner.post('/invites');
  const client = await connectChat(server, owner);

  await signUpStaff(server, { inviteCode: invite.code });

  await client.waitForFrame((frame) => frame.topic === 'staff');
});

test('the owner’s socket reports a staff member’s new name', async () => {
  const { hostel, staff } = await connectStaffMember();
  const client = await connectChat(server, hostel.owner);

  await staff.put('/me', { name: 'Samantha' });

  await client.waitForFrame((frame) => frame.topic === 'staff');
});

test('a staff member’s own socket reports their new name', async () => {
  const { staff, client } = await connectStaffMember();

  await staff.put('/me', { name: 'Samantha' });

  await client.waitForFrame((frame) => frame.topic === 'me');
});
