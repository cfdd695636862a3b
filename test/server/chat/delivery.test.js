import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { runTransaction } from '../../../server/database/queries.js';
import { connectChat, openSocket } from '../../support/chatClient.js';
import { createChatRoom, sendNumberedMessages } from '../../support/chatRoom.js';
import { createActivity, createGuest, createHostel } from '../../support/factories.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const getBodies = (messages) => messages.map((message) => message.body);

test('a live message equals the message that history returns', async () => {
  const { ana, ben } = await createChatRoom(server);

  await ana.chat.sendMessage('Hello');

  const { message } = await ben.chat.waitForBody('Hello');
  assert.deepEqual((await ben.get('/messages')).body, [message]);
});

test('a send needs nothing but a body', async () => {
  const { ana } = await createChatRoom(server);

  ana.chat.sendFrame({ type: 'send', body: '  Hello ' });

  assert.equal((await ana.chat.waitForFrame('message:new')).message.body, 'Hello');
});

test('a message does not reach another hostel', async () => {
  const [first, second] = [await createChatRoom(server), await createChatRoom(server)];

  await first.ana.chat.sendMessage('First hostel');
  await second.ana.chat.sendMessage('Second hostel');

  assert.deepEqual(second.ana.chat.getBodies(), ['Second hostel']);
});

test('a message whose sender leaves during a slow commit reaches a guest who connects meanwhile', async () => {
  const hostel = await createHostel(server);
  const reader = await createGuest(server, hostel);
  const senderChat = await connectChat(server, hostel.owner);

  const readerChat = await runTransaction(server.pool, async (transaction) => {
    await transaction.query('SELECT FROM chat_rooms WHERE hostel_id = $1 FOR UPDATE', [hostel.id]);
    senderChat.sendFrame({ type: 'send', body: 'Goodbye' });
    senderChat.socket.close();
    // Longer than the interval at which the gateway drops empty rooms.
    await sleep(1200);
    return connectChat(server, reader);
  });

  assert.equal((await readerChat.waitForFrame('message:new')).message.body, 'Goodbye');
});

test('a send that directly follows the auth frame is accepted', async () => {
  const { ana } = await createChatRoom(server);
  const client = await openSocket(server);

  client.sendFrame({ type: 'auth', token: ana.token });

  assert.equal((await client.sendMessage('Early')).type, 'message:new');
});

test('concurrent senders see the same order', async () => {
  const { ana, ben } = await createChatRoom(server);

  await Promise.all(
    Array.from({ length: 15 }, (_, index) => [
      ana.chat.sendMessage(`a${index}`),
      ben.chat.sendMessage(`b${index}`),
    ]).flat(),
  );
  await ana.chat.sendMessage('last');
  await ben.chat.waitForBody('last');

  assert.equal(ana.chat.getBodies().length, 31);
  assert.deepEqual(ana.chat.getBodies(), ben.chat.getBodies());
});

test('a repeated clientId makes one message and is confirmed each time', async () => {
  const { ana } = await createChatRoom(server);

  const first = await ana.chat.sendMessage('Once', { clientId: 'retry' });
  const second = await ana.chat.sendMessage('Once', { clientId: 'retry' });

  assert.equal(second.message.id, first.message.id);
  assert.equal((await ana.get('/messages')).body.length, 1);
});

test('two people may use the same clientId', async () => {
  const { ana, ben } = await createChatRoom(server);

  await ana.chat.sendMessage('From Ana', { clientId: '1' });
  ben.chat.sendFrame({ type: 'send', body: 'From Ben', clientId: '1' });

  assert.equal((await ana.chat.waitForBody('From Ben')).message.authorId, ben.id);
});

test('a guest who missed 250 messages and a deletion gets each once, in order', async () => {
  const { ana, ben, owner } = await createChatRoom(server);
  const { message: seenMessage, seq } = await ana.chat.sendMessage('Seen');
  const missedMessages = await sendNumberedMessages(server, ana.chat, 250);
  await owner.delete(`/messages/${seenMessage.id}`);

  const returned = await connectChat(server, ben, { after: seq });

  assert.deepEqual(returned.getBodies(), getBodies(missedMessages));
  assert.equal((await returned.waitForFrame('message:delete')).id, seenMessage.id);
});

test('a replay never holds the text of a deleted message', async () => {
  const { ana, ben } = await createChatRoom(server);
  const { message } = await ana.chat.sendMessage('Regretted');
  await ben.chat.sendMessage('What?', { replyToId: message.id });
  await ana.delete(`/messages/${message.id}`);

  const returned = await connectChat(server, ben, { after: 0 });

  assert.doesNotMatch(JSON.stringify(returned.frames), /Regretted/);
});

test('a client more than 1,000 events behind is told to resync', async () => {
  const { hostel, ben } = await createChatRoom(server);
  await server.pool.query("SELECT append_chat_event($1, 'settings', NULL) FROM generate_series(1, 1001)", [
    hostel.id,
  ]);

  const returned = await connectChat(server, ben, { after: 0 });

  assert.deepEqual(await returned.waitForFrame('resync'), { type: 'resync', seq: 1001 });
});

test('history comes in pages of 200, oldest first', async () => {
  const { ana } = await createChatRoom(server);
  const messages = await sendNumberedMessages(server, ana.chat, 205);

  const { body: latestPage } = await ana.get('/messages');
  const { body: olderPage } = await ana.get(`/messages?before=${latestPage[0].id}`);

  assert.deepEqual([olderPage, latestPage], [messages.slice(0, 5), messages.slice(5)]);
});

test('the 21st message in 10 seconds is refused, across a person’s sockets', async () => {
  const { ana } = await createChatRoom(server);
  const secondChat = await connectChat(server, ana);
  await Promise.all(Array.from({ length: 20 }, () => ana.chat.sendMessage('Hi')));

  assert.equal((await secondChat.sendMessage('Too many')).code, 'rate_limited');
});

test('a message of 1,001 characters is refused', async () => {
  const { ana } = await createChatRoom(server);

  assert.equal((await ana.chat.sendMessage('😀'.repeat(1000))).type, 'message:new');
  assert.match((await ana.chat.sendMessage('😀'.repeat(1001))).message, /at most 1000/);
});

test('a change to an activity is announced to guests', async () => {
  const { hostel, ana } = await createChatRoom(server);

  await createActivity(server, hostel);

  assert.deepEqual(await ana.chat.waitForFrame((frame) => frame.topic === 'activities'), {
    type: 'changed',
    topic: 'activities',
  });
});

test('a ping is answered', async () => {
  const { ana } = await createChatRoom(server);

  ana.chat.sendFrame({ type: 'ping' });

  assert.deepEqual(await ana.chat.waitForFrame('pong'), { type: 'pong' });
});
