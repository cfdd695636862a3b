import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@bunkside/rules/time.js';
import { postNotice } from '../../../server/chat/notices.js';
import { createChatRoom } from '../../support/chatRoom.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

async function sendBroadcasts(person, count) {
  for (let index = 0; index < count; index += 1) await person.chat.sendMessage('News', { broadcast: true });
}

test('a broadcast reaches guests as a pin', async () => {
  const { ana, owner } = await createChatRoom(server);

  await owner.chat.sendMessage('Pancakes', { broadcast: true });

  const { message } = await ana.chat.waitForFrame('broadcast:pin');
  assert.deepEqual([message.body, message.broadcast, message.authorRole], ['Pancakes', true, 'staff']);
});

test('a pin expires after 48 hours', async () => {
  const { ana, owner } = await createChatRoom(server);
  await sendBroadcasts(owner, 1);

  server.clock.advance(47 * HOUR_MS);
  assert.equal((await ana.get('/messages/pinned')).body.length, 1);
  server.clock.advance(HOUR_MS);
  assert.equal((await ana.get('/messages/pinned')).body.length, 0);
});

test('an unpinned message stays a broadcast', async () => {
  const { owner } = await createChatRoom(server);
  const { message } = await owner.chat.sendMessage('News', { broadcast: true });

  const { body } = await owner.delete(`/messages/${message.id}/pin`);

  assert.deepEqual([body.broadcast, body.pinnedUntil], [true, null]);
});

test('the sixth broadcast in an hour is refused and not stored', async () => {
  const { owner } = await createChatRoom(server);
  await sendBroadcasts(owner, 5);

  const answer = await owner.chat.sendMessage('Sixth', { broadcast: true });

  assert.equal(answer.code, 'broadcast_limit');
  assert.equal((await owner.get('/messages')).body.length, 5);
});

test('marking a message counts as a broadcast', async () => {
  const { owner } = await createChatRoom(server);
  const { message } = await owner.chat.sendMessage('Plain');
  await sendBroadcasts(owner, 5);

  assert.equal((await owner.post(`/messages/${message.id}/broadcast`)).status, 429);
});

test('the broadcast limit rolls over after an hour', async () => {
  const { owner } = await createChatRoom(server);
  await sendBroadcasts(owner, 5);
  server.clock.advance(HOUR_MS);

  assert.equal((await owner.chat.sendMessage('Later', { broadcast: true })).type, 'message:new');
});

test('a guest cannot delete another guest’s message', async () => {
  const { ana, ben } = await createChatRoom(server);
  const { message } = await ana.chat.sendMessage('Mine');

  assert.equal((await ben.delete(`/messages/${message.id}`)).status, 403);
});

test('a reply quotes its original', async () => {
  const { ana, ben } = await createChatRoom(server);
  const { message: original } = await ana.chat.sendMessage('Hike?');

  const { message } = await ben.chat.sendMessage('Yes', { replyToId: original.id });

  assert.deepEqual(message.replyTo, { id: original.id, authorId: ana.id, authorName: 'Ana', body: 'Hike?' });
});

test('a reply cannot quote another hostel’s message', async () => {
  const [first, second] = [await createChatRoom(server), await createChatRoom(server)];
  const { message: original } = await first.ana.chat.sendMessage('Private');

  const { message } = await second.ana.chat.sendMessage('Quote', { replyToId: original.id });

  assert.equal(message.replyTo.body, null);
});

test('a person’s second reaction replaces their first', async () => {
  const { ana, ben } = await createChatRoom(server);
  const { message } = await ana.chat.sendMessage('Pizza');

  await ben.put(`/messages/${message.id}/reaction`, { emoji: '👍' });
  const { body } = await ben.put(`/messages/${message.id}/reaction`, { emoji: '🎉' });

  assert.deepEqual(body.reactions, { [ben.id]: '🎉' });
});

test('a null emoji removes the reaction', async () => {
  const { ana } = await createChatRoom(server);
  const { message } = await ana.chat.sendMessage('Pizza');
  await ana.put(`/messages/${message.id}/reaction`, { emoji: '👍' });

  const { body } = await ana.put(`/messages/${message.id}/reaction`, { emoji: null });

  assert.deepEqual(body.reactions, {});
});

test('a notice is marked only for its recipients', async () => {
  const { hostel, ana, ben } = await createChatRoom(server);

  await postNotice(server.pool, {
    hostelId: hostel.id,
    kind: 'activity_moved',
    body: 'Moved',
    recipientIds: [ana.id],
    now: server.clock.now(),
  });

  assert.equal((await ana.chat.waitForBody('Moved')).message.notice.forYou, true);
  assert.equal((await ben.chat.waitForBody('Moved')).message.notice.forYou, false);
});

test('a granted seat is told to its recipient alone', async () => {
  const { hostel, ana, ben } = await createChatRoom(server);

  await postNotice(server.pool, {
    hostelId: hostel.id,
    kind: 'seat_granted',
    body: 'Seat',
    recipientIds: [ana.id],
    now: server.clock.now(),
  });
  await ana.chat.waitForBody('Seat');
  await ben.chat.sendMessage('Next');

  assert.deepEqual(ben.chat.getBodies(), ['Next']);
  assert.equal((await ben.get('/messages')).body.length, 1);
});
