import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { beforeEach, describe, test } from 'node:test';
import { DAY_MS } from '@bunkside/rules/time.js';
import { queryRow } from '../../../server/database/queries.js';
import { eraseOldStays } from '../../../server/profiles/erasure.js';
import { connectChat } from '../../support/chatClient.js';
import { createActivity, createGuest, createHostel } from '../../support/factories.js';
import { createHttpClient } from '../../support/httpClient.js';
import { postJoin } from '../../support/joinRequests.js';
import { uploadTestPhoto } from '../../support/photos.js';
import { postMessage } from '../../support/postMessage.js';
import { findTablesContaining } from '../../support/searchDatabase.js';
import { useTestServer } from '../../support/useTestServer.js';

// Some tests stop the mail server so that jobs stay queued, and each failed attempt would log an error.
const server = await useTestServer({ logOptions: { level: 'silent' } });
const DEPARTURE_DATE = '2027-07-29';
let hostel;
let observer;
let guest;

async function expectSuccess(request) {
  const { status, body } = await request;
  assert.ok(status < 300, `Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  return body;
}

function requestJoin(identity) {
  return postJoin(server, hostel, { departureDate: DEPARTURE_DATE, ...identity });
}

function createIdentity() {
  return {
    displayName: `Zofia ${randomUUID().slice(0, 8)}`,
    email: `${randomUUID()}@guest.example`,
    deviceUserId: randomUUID(),
  };
}

/** Joins through the real route, so that the raw device id passes through the server, and fills in the profile. */
async function joinWithProfile(identity) {
  const { token, membership } = await expectSuccess(requestJoin(identity));
  const client = createHttpClient(server.url, token);
  const photoUrl = await uploadTestPhoto(client);
  const destination = `Town ${randomUUID().slice(0, 8)}`;
  await expectSuccess(client.put('/me', { photoUrl, destinations: [destination] }));
  return {
    ...client,
    id: membership.id,
    token,
    identity,
    destination,
    photoName: basename(photoUrl, '.jpg'),
  };
}

/** Links `guest` to a row of every feature: a message, a quote, a reaction, a payment, queued mail and reports. */
async function useEveryFeature() {
  const message = await postMessage(server, guest, 'Anyone up for a hike?');
  const reply = await postMessage(server, observer, 'Me!', { replyToId: message.id });
  await expectSuccess(guest.put(`/messages/${reply.id}/reaction`, { emoji: '👍' }));

  const activity = await createActivity(server, hostel);
  await expectSuccess(guest.post(`/activities/${activity.id}/signup`));
  const { signups } = await expectSuccess(hostel.owner.get(`/signups?activityId=${activity.id}`));
  const note = `About ${guest.identity.displayName}`;
  await expectSuccess(hostel.owner.put(`/signups/${signups[0].id}`, { paid: true, note }));

  server.mailbox.isAvailable = false;
  const fullActivity = await createActivity(server, hostel, { capacity: 1 });
  await expectSuccess(observer.post(`/activities/${fullActivity.id}/signup`));
  await expectSuccess(guest.post(`/activities/${fullActivity.id}/waitlist`));
  await expectSuccess(observer.delete(`/activities/${fullActivity.id}/signup`));

  await expectSuccess(guest.post('/reports', { messageId: reply.id, reason: 'other', note }));
  await expectSuccess(observer.post('/reports', { messageId: message.id, reason: 'other', note }));
  await expectSuccess(observer.post('/reports', { guestId: guest.id, reason: 'other', note }));
  const blockedGuest = await createGuest(server, hostel);
  await expectSuccess(guest.put(`/guests/${blockedGuest.id}/block`));
  return { activity, message };
}

async function assertNotStored(texts) {
  const photoPaths = await readdir(server.context.settings.photoDirectory, { recursive: true });
  for (const text of texts) {
    assert.deepEqual(await findTablesContaining(server.pool, text), []);
    assert.deepEqual(
      photoPaths.filter((path) => path.includes(text)),
      [],
    );
  }
}

async function assertStored(text) {
  assert.notDeepEqual(await findTablesContaining(server.pool, text), []);
}

beforeEach(async () => {
  server.clock.set('2027-07-07T14:00:00Z');
  hostel = await createHostel(server);
  observer = await createGuest(server, hostel);
  guest = await joinWithProfile(createIdentity());
});

describe('Delete my data', () => {
  test('the table search covers queued jobs', async () => {
    await useEveryFeature();
    assert.ok(
      (await findTablesContaining(server.pool, hostel.owner.row.email)).includes(
        'graphile_worker._private_jobs',
      ),
    );
  });

  test('no table or photo file holds the name, email, photo or raw device id', async () => {
    await useEveryFeature();
    await expectSuccess(guest.delete('/me'));
    await assertNotStored([...Object.values(guest.identity), guest.photoName, guest.destination]);
  });

  test('it deletes a photo that was uploaded but never saved', async () => {
    const photoUrl = await uploadTestPhoto(guest);
    await guest.delete('/me');
    await assertNotStored([basename(photoUrl, '.jpg')]);
  });

  test('a removed guest can still delete everything', async () => {
    await useEveryFeature();
    await expectSuccess(hostel.owner.post(`/guests/${guest.id}/remove`));
    await expectSuccess(guest.delete('/me'));
    await assertNotStored([...Object.values(guest.identity), guest.photoName]);
  });

  test('a removed guest stays barred', async () => {
    await hostel.owner.post(`/guests/${guest.id}/remove`);
    await expectSuccess(guest.delete('/me'));
    assert.equal((await requestJoin(guest.identity)).status, 403);
  });

  test('it also deletes the same person’s earlier stay on that device', async () => {
    await guest.post('/me/leave');
    const rejoinedGuest = await joinWithProfile(guest.identity);
    await rejoinedGuest.delete('/me');
    await assertNotStored([...Object.values(guest.identity), guest.photoName]);
  });

  test('it keeps another person’s earlier stay on a shared device', async () => {
    await guest.post('/me/leave');
    const nextGuest = await joinWithProfile({
      ...createIdentity(),
      deviceUserId: guest.identity.deviceUserId,
    });
    await nextGuest.delete('/me');
    await assertStored(guest.identity.email);
  });

  test('thisStayOnly keeps the same guest’s earlier stay', async () => {
    await guest.post('/me/leave');
    const returningGuest = await joinWithProfile(guest.identity);
    await expectSuccess(returningGuest.delete('/me', { thisStayOnly: true }));
    await assertStored(guest.destination);
    await assertNotStored([returningGuest.destination]);
  });

  test('other devices are told about a guest who had only reacted', async () => {
    const message = await postMessage(server, observer, 'Hello');
    await expectSuccess(guest.put(`/messages/${message.id}/reaction`, { emoji: '👍' }));
    const chat = await connectChat(server, observer);
    await guest.delete('/me');
    const { id, author } = await chat.waitForFrame('author:update');
    assert.deepEqual([id, author.authorId], [guest.id, null]);
  });

  test('messages and quotes read "Former guest"', async () => {
    await useEveryFeature();
    await guest.delete('/me');
    const [message, reply] = (await observer.get('/messages')).body;
    assert.deepEqual(
      [message.authorId, message.authorName, message.authorPhotoUrl],
      [null, 'Former guest', null],
    );
    assert.deepEqual([reply.replyTo.authorId, reply.replyTo.authorName], [null, 'Former guest']);
  });

  test('eraseMessages also erases the text of the messages', async () => {
    const { body } = await postMessage(server, guest, randomUUID());
    await guest.delete('/me', { eraseMessages: true });
    await assertNotStored([body]);
  });

  test('the token stops working', async () => {
    await guest.delete('/me');
    assert.equal((await guest.get('/me')).body.code, 'session_ended');
  });
});

describe('eraseOldStays', () => {
  async function leaveAndRunErasure(dayCount) {
    await expectSuccess(guest.post('/me/leave'));
    server.clock.advance(dayCount * DAY_MS);
    await eraseOldStays(server.context);
  }

  test('it keeps a stay that ended 89 days ago', async () => {
    await leaveAndRunErasure(89);
    await assertStored(guest.identity.email);
  });

  test('it erases the email, photo and profile after 90 days', async () => {
    await useEveryFeature();
    await leaveAndRunErasure(90);
    await assertNotStored([guest.identity.email, guest.photoName, guest.destination]);
  });

  test('it deletes the guest’s list of blocked guests', async () => {
    await expectSuccess(guest.put(`/guests/${observer.id}/block`));
    await leaveAndRunErasure(90);
    assert.ok(!(await findTablesContaining(server.pool, guest.id)).includes('public.blocks'));
  });

  test('it keeps the profile of a long stay that has not ended', async () => {
    await expectSuccess(hostel.owner.put(`/guests/${guest.id}`, { departureDate: '2028-01-31' }));
    server.clock.advance(120 * DAY_MS);
    await eraseOldStays(server.context);
    assert.equal((await guest.get('/me')).body.email, guest.identity.email);
  });

  test('it tells other devices that the author is now "Former guest"', async () => {
    await postMessage(server, guest, 'Hello');
    const chat = await connectChat(server, hostel.owner);
    await leaveAndRunErasure(90);
    assert.equal((await chat.waitForFrame('author:update')).author.authorName, 'Former guest');
  });

  test('Delete my data in a later stay removes the name from the erased stay’s payment records', async () => {
    await useEveryFeature();
    await leaveAndRunErasure(90);
    const returningGuest = await joinWithProfile({ ...guest.identity, departureDate: null });
    await expectSuccess(returningGuest.delete('/me'));
    await assertNotStored([guest.identity.displayName]);
  });

  test('Delete my data still removes the name from payment records afterwards', async () => {
    await useEveryFeature();
    await leaveAndRunErasure(90);
    await expectSuccess(guest.delete('/me'));
    await assertNotStored([guest.identity.displayName]);
  });
});

describe('what another guest receives', () => {
  async function assertNoPrivateValues(receivedData) {
    const row = await queryRow(server.pool, 'SELECT device_hash FROM memberships WHERE id = $1', [guest.id]);
    const { email, deviceUserId } = guest.identity;
    const receivedText = JSON.stringify(receivedData);
    assert.ok(receivedText.includes(guest.identity.displayName));
    for (const value of [email, deviceUserId, row.device_hash, DEPARTURE_DATE]) {
      assert.ok(!receivedText.includes(value), `Received the private value ${value}`);
    }
  }

  test('no GET route holds the email, departure date or device id', async () => {
    const { activity, message } = await useEveryFeature();
    const urls = server.routes
      .filter(({ method }) => method === 'GET')
      .map(({ url }) => url.replace(':hostelId', hostel.id));
    const paths = urls.flatMap((url) =>
      [guest.id, activity.id, message.id].map((id) => url.replace(/:\w+/, id)),
    );
    const responses = await Promise.all(
      [...new Set(paths)].map((path) => observer.get(`${path}?activityId=${activity.id}`)),
    );
    await assertNoPrivateValues(responses.map(({ body }) => body));
  });

  test('no live or replayed socket frame holds the email, departure date or device id', async () => {
    const liveChat = await connectChat(server, observer);
    await useEveryFeature();
    await liveChat.sendMessage('Last message');
    const replayedChat = await connectChat(server, observer, { after: 0 });
    await assertNoPrivateValues([liveChat.frames, replayedChat.frames]);
  });

  test('a reported guest’s socket gets no frame about the report', async () => {
    const staffChat = await connectChat(server, hostel.owner);
    const guestChat = await connectChat(server, guest);
    await expectSuccess(observer.post('/reports', { guestId: guest.id, reason: 'spam' }));
    await staffChat.waitForFrame((frame) => frame.topic === 'reports');
    await guestChat.sendMessage('Last message');
    assert.doesNotMatch(JSON.stringify(guestChat.frames), new RegExp(`reports|${observer.id}`));
  });
});
