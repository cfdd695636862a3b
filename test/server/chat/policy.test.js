import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@bunkside/rules/time.js';
import { connectChat } from '../../support/chatClient.js';
import { createChatRoom } from '../../support/chatRoom.js';
import { createGuest, createStaff, insertRow } from '../../support/factories.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

async function assertRevoked(chat, expectedCode) {
  await chat.closed;
  assert.equal(chat.frames.at(-1).code, expectedCode);
  assert.deepEqual(chat.getBodies(), []);
}

function blockGuest(blocker, blocked) {
  return blocker.put(`/guests/${blocked.id}/block`);
}

test('a guest who is checked out never gets the next message', async () => {
  const { ana, owner } = await createChatRoom(server);

  await owner.post(`/guests/${ana.id}/checkout`);
  await owner.chat.sendMessage('After checkout');

  await assertRevoked(ana.chat, 'stay_ended');
});

test('removed staff never get the next message', async () => {
  const { hostel, owner } = await createChatRoom(server);
  const staff = await createStaff(server, hostel);
  const staffChat = await connectChat(server, staff);

  await owner.delete(`/staff/${staff.id}`);
  await owner.chat.sendMessage('After removal');

  await assertRevoked(staffChat, 'session_ended');
});

test('a guest whose stay runs out never gets the next message', async () => {
  const { ana, owner } = await createChatRoom(server);

  server.clock.advance(14 * DAY_MS);
  await owner.chat.sendMessage('After the stay');

  await assertRevoked(ana.chat, 'stay_ended');
});

test('the socket of a stay that runs out closes in a silent room', async () => {
  const { ana } = await createChatRoom(server);

  server.clock.advance(14 * DAY_MS);

  await assertRevoked(ana.chat, 'stay_ended');
});

test('closing the hostel closes its sockets', async () => {
  const { hostel, ana } = await createChatRoom(server);

  await server.pool.query('DELETE FROM hostels WHERE id = $1', [hostel.id]);

  await assertRevoked(ana.chat, 'session_ended');
});

test('a waiting guest gets messages only after approval', async () => {
  const { hostel, owner } = await createChatRoom(server);
  const newcomer = await createGuest(server, hostel, { status: 'waiting' });
  const chat = await connectChat(server, newcomer);

  await owner.chat.sendMessage('Before');
  await owner.post(`/guests/${newcomer.id}/approve`);
  await owner.chat.sendMessage('After');

  await chat.waitForBody('After');
  assert.deepEqual(chat.getBodies(), ['After']);
});

test('a mute applies to the very next message, until it expires', async () => {
  const { hostel, ana } = await createChatRoom(server);
  const mutedUntil = new Date(server.clock.now().getTime() + HOUR_MS);
  await insertRow(server, 'device_restrictions', {
    hostel_id: hostel.id,
    device_hash: ana.row.device_hash,
    muted_until: mutedUntil,
  });

  assert.equal((await ana.chat.sendMessage('Hello')).code, 'muted');
  server.clock.advance(HOUR_MS);
  assert.equal((await ana.chat.sendMessage('Hello')).type, 'message:new');
});

test('a blocked word is refused by name', async () => {
  const { hostel, ana } = await createChatRoom(server);
  await insertRow(server, 'blocked_word_lists', { hostel_id: hostel.id, words: ['spam'] });

  assert.match((await ana.chat.sendMessage('Buy SPAM')).message, /“spam”/);
});

test('a block hides live messages in both directions', async () => {
  const { ana, ben, owner } = await createChatRoom(server);
  await blockGuest(ana, ben);

  await ana.chat.sendMessage('From Ana');
  await ben.chat.sendMessage('From Ben');
  await owner.chat.sendMessage('End');
  await Promise.all([ana.chat.waitForBody('End'), ben.chat.waitForBody('End')]);

  assert.deepEqual(
    [ana.chat.getBodies(), ben.chat.getBodies()],
    [
      ['From Ana', 'End'],
      ['From Ben', 'End'],
    ],
  );
});

test('a block hides history and quotes', async () => {
  const { ana, ben, owner } = await createChatRoom(server);
  const { message } = await ben.chat.sendMessage('From Ben');
  await owner.chat.sendMessage('Reply', { replyToId: message.id });
  await blockGuest(ana, ben);

  const { body: history } = await ana.get('/messages');

  assert.deepEqual(
    history.map(({ body, replyTo }) => [body, replyTo.body]),
    [['Reply', null]],
  );
});

test('a new name reaches open sockets and the next message', async () => {
  const { ana, ben } = await createChatRoom(server);
  await ana.chat.sendMessage('Hello');

  await ana.put('/me', { displayName: 'Anabela' });

  assert.equal((await ana.chat.sendMessage('Hi')).message.authorName, 'Anabela');
  assert.equal((await ben.chat.waitForFrame('author:update')).author.authorName, 'Anabela');
});

test('the new name of a guest with no messages is not sent', async () => {
  const { ana, ben } = await createChatRoom(server);

  await ana.put('/me', { displayName: 'Anabela' });
  await ben.chat.sendMessage('Last message');

  assert.doesNotMatch(JSON.stringify(ben.chat.frames), /Anabela/);
});

test('a deleted guest becomes "Former guest" on open sockets', async () => {
  const { ana, ben } = await createChatRoom(server);
  await ana.chat.sendMessage('Bye');

  await ana.delete('/me');

  const { id, author } = await ben.chat.waitForFrame('author:update');
  assert.deepEqual(
    [id, author],
    [ana.id, { authorId: null, authorName: 'Former guest', authorPhotoUrl: null }],
  );
});
