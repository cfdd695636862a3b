import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { connectChat } from '../../support/chatClient.js';
import { createChatRoom } from '../../support/chatRoom.js';
import { createGuest, createHostel, GUEST_PASSWORD, STAFF_PASSWORD } from '../../support/factories.js';
import { createHttpClient } from '../../support/httpClient.js';
import { uploadTestPhoto } from '../../support/photos.js';
import { createDeployment } from '../../support/serverProcess.js';
import { waitUntil } from '../../support/waitUntil.js';

// Both processes start together on an empty database.
const deployment = await createDeployment();
after(() => deployment.destroy());
const [first, second] = await Promise.all([deployment.startProcess(), deployment.startExtraProcess()]);
const anonymousClients = [createHttpClient(first.url), createHttpClient(second.url)];

test('a production database starts with no accounts', async () => {
  assert.equal((await deployment.pool.query('SELECT FROM users')).rowCount, 0);
});

test('guests on two processes see one order of messages', async () => {
  const hostel = await createHostel(deployment);
  const chats = [];
  for (const serverProcess of [first, second, first, second]) {
    chats.push(await connectChat(serverProcess, await createGuest(deployment, hostel)));
  }

  await Promise.all(
    chats.map(async (chat, chatIndex) => {
      for (let index = 0; index < 15; index += 1) await chat.sendMessage(`${chatIndex}.${index}`);
    }),
  );

  const expectedBodies = (await hostel.owner.get('/messages')).body.map((message) => message.body);
  await Promise.all(chats.map((chat) => chat.waitForBody(expectedBodies.at(-1))));
  assert.equal(expectedBodies.length, 60);
  for (const chat of chats) assert.deepEqual(chat.getBodies(), expectedBodies);
});

test('a change on one process is announced on the other', async () => {
  const hostel = await createHostel(deployment);
  const chat = await connectChat(second, await createGuest(deployment, hostel));

  await hostel.owner.put(`/hostels/${hostel.id}`, { wifiName: 'River' });

  assert.equal((await chat.waitForFrame((frame) => frame.topic === 'hostel')).type, 'changed');
});

test('a checkout on one process closes the socket on the other before the next message', async () => {
  const { ana, owner } = await createChatRoom(deployment);
  const remoteChat = await connectChat(second, ana);

  await owner.post(`/guests/${ana.id}/checkout`);
  await owner.chat.sendMessage('After checkout');

  assert.equal((await remoteChat.waitForFrame('error')).code, 'stay_ended');
  assert.deepEqual(remoteChat.getBodies(), []);
});

test('the message limit is shared', async () => {
  const { ana } = await createChatRoom(deployment);
  const chats = [ana.chat, await connectChat(second, ana)];

  const answers = await Promise.all(
    Array.from({ length: 30 }, (_, index) => chats[index % 2].sendMessage('Hi')),
  );

  assert.equal(answers.filter((frame) => frame.type === 'message:new').length, 20);
});

test('the password lockout is shared', async () => {
  const hostel = await createHostel(deployment);
  const attempt = { hostelId: hostel.id, displayName: 'Eve', deviceUserId: crypto.randomUUID() };
  for (let index = 0; index < 5; index += 1) {
    await anonymousClients[index % 2].post('/guest/join', { ...attempt, password: 'river41' });
  }

  const response = await anonymousClients[1].post('/guest/join', { ...attempt, password: GUEST_PASSWORD });

  assert.equal(response.status, 429);
});

test('a queued mail is sent once', async () => {
  const { email } = (await createHostel(deployment)).owner.row;

  await anonymousClients[0].post('/staff/forgot-password', { email });

  await waitUntil(
    async () => (await deployment.pool.query('SELECT FROM graphile_worker.jobs')).rowCount === 0,
  );
  assert.equal(deployment.mailbox.findMessages(email).length, 1);
});

test('a photo uploaded to one process is served by the other', async () => {
  const url = await uploadTestPhoto((await createHostel(deployment)).owner);

  assert.equal((await anonymousClients[1].get(url)).status, 200);
});

test('responses carry the security headers', async () => {
  const { headers } = await anonymousClients[0].get('/privacy');

  assert.match(headers.get('content-security-policy'), /default-src 'self'/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
});

test('API responses may not be cached', async () => {
  const { headers } = await (await createHostel(deployment)).owner.get('/guests');

  assert.equal(headers.get('cache-control'), 'no-store');
});

test('the log holds no token, password, email, search or message text', async () => {
  const { ana, owner } = await createChatRoom(deployment);
  await ana.chat.sendMessage('private-message');
  await anonymousClients[0].get('/hostels?query=private-search');
  await anonymousClients[0].post('/staff/signin', { email: owner.row.email, password: STAFF_PASSWORD });
  await ana.get('/me');

  await waitUntil(async () => (await first.readLog()).includes('"route":"/me"'));

  const log = await first.readLog();
  const secrets = [ana.token, STAFF_PASSWORD, owner.row.email, 'private-search', 'private-message'];
  assert.deepEqual(
    secrets.filter((secret) => log.includes(secret)),
    [],
  );
});
