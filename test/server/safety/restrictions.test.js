import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { MAX_BLOCKED_WORDS } from '@bunkside/rules/safety.js';
import { HOUR_MS } from '@bunkside/rules/time.js';
import { connectChat } from '../../support/chatClient.js';
import { createGuest, createHostel, insertRow } from '../../support/factories.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
let hostel;
let ana;
let ben;

beforeEach(async () => {
  hostel = await createHostel(server);
  ana = await createGuest(server, hostel);
  ben = await createGuest(server, hostel, { display_name: 'Ben' });
});

async function sendMessage(person, body) {
  const chat = await connectChat(server, person);
  return chat.sendMessage(body);
}

async function listField(viewer, path, fieldName) {
  const { body } = await viewer.get(path);
  return body.map((record) => record[fieldName]);
}

describe('blocks', () => {
  test('a block removes each guest from the other’s list', async () => {
    await ana.put(`/guests/${ben.id}/block`);
    assert.deepEqual(await listField(ana, '/guests', 'id'), [ana.id]);
    assert.deepEqual(await listField(ben, '/guests', 'id'), [ben.id]);
  });

  test('a block makes each profile answer 404 to the other', async () => {
    await ana.put(`/guests/${ben.id}/block`);
    assert.equal((await ana.get(`/guests/${ben.id}`)).status, 404);
    assert.equal((await ben.get(`/guests/${ana.id}`)).status, 404);
  });

  test('a block hides each guest’s messages from the other', async () => {
    await sendMessage(ana, 'From Ana');
    await sendMessage(ben, 'From Ben');
    await ana.put(`/guests/${ben.id}/block`);
    assert.deepEqual(await listField(ana, '/messages', 'body'), ['From Ana']);
    assert.deepEqual(await listField(ben, '/messages', 'body'), ['From Ben']);
  });

  test('only the blocker’s list shows the block', async () => {
    await ana.put(`/guests/${ben.id}/block`);
    assert.deepEqual((await ana.get('/blocks')).body, [{ id: ben.id, displayName: 'Ben' }]);
    assert.deepEqual((await ben.get('/blocks')).body, []);
  });

  test('a repeated block succeeds', async () => {
    await ana.put(`/guests/${ben.id}/block`);
    assert.equal((await ana.put(`/guests/${ben.id}/block`)).status, 204);
  });

  test('unblocking restores the profile', async () => {
    await ana.put(`/guests/${ben.id}/block`);
    await ana.delete(`/guests/${ben.id}/block`);
    assert.equal((await ana.get(`/guests/${ben.id}`)).status, 200);
  });

  test('the blocked guest cannot lift the block', async () => {
    await ana.put(`/guests/${ben.id}/block`);
    await ben.delete(`/guests/${ana.id}/block`);
    assert.equal((await ben.get(`/guests/${ana.id}`)).status, 404);
  });

  test('a guest cannot block themselves', async () => {
    assert.equal((await ana.put(`/guests/${ana.id}/block`)).status, 400);
  });

  test('a guest of another hostel cannot be blocked', async () => {
    const otherGuest = await createGuest(server, await createHostel(server));
    assert.equal((await ana.put(`/guests/${otherGuest.id}/block`)).status, 404);
  });
});

describe('mutes', () => {
  const muteBen = (staff = hostel.owner) => staff.put(`/guests/${ben.id}/mute`, { hours: 1 });

  test('a muted guest’s message is refused', async () => {
    await muteBen();
    assert.equal((await sendMessage(ben, 'Hello')).code, 'muted');
  });

  test('a mute tells the guest’s app to reload their record', async () => {
    const chat = await connectChat(server, ben);
    await muteBen();
    await chat.waitForFrame((frame) => frame.topic === 'me');
    assert.notEqual((await ben.get('/me')).body.mutedUntil, null);
  });

  test('a mute ends by itself', async () => {
    await muteBen();
    server.clock.advance(HOUR_MS);
    assert.equal((await ben.get('/me')).body.mutedUntil, null);
  });

  test('unmuting lets the guest send again', async () => {
    await muteBen();
    await hostel.owner.delete(`/guests/${ben.id}/mute`);
    assert.equal((await sendMessage(ben, 'Hello')).type, 'message:new');
  });

  test('a mute outlives Delete my data', async () => {
    await muteBen();
    await ben.delete('/me');
    const rejoinedGuest = await createGuest(server, hostel, { device_hash: ben.row.device_hash });
    assert.equal((await sendMessage(rejoinedGuest, 'Hello')).code, 'muted');
  });

  test('staff of another hostel cannot mute the guest', async () => {
    const otherHostel = await createHostel(server);
    assert.equal((await muteBen(otherHostel.owner)).status, 404);
  });
});

describe('blocked words', () => {
  const addWord = (word) => hostel.owner.post('/blocked-words', { word });

  test('a message with a blocked word is refused', async () => {
    await addWord('rat');
    assert.equal((await sendMessage(ben, 'You RAT!')).code, 'blocked_word');
  });

  test('a profile with a blocked word is refused beside its field', async () => {
    await addWord('rat');
    const { body } = await ben.put('/me', { interests: ['Pirates', 'Rat racing'] });
    assert.deepEqual(body.fields, { interests: '“rat” isn’t allowed at this hostel' });
  });

  test('a word that is already listed is not added again', async () => {
    await addWord('rat');
    assert.equal((await addWord(' RÁT ')).body.length, 1);
  });

  test('concurrent additions are all kept', async () => {
    const words = ['a1', 'b2', 'c3', 'd4', 'e5'];
    await Promise.all(words.map(addWord));
    assert.deepEqual((await hostel.owner.get('/blocked-words')).body.sort(), words);
  });

  test('a removed word is allowed again', async () => {
    await addWord('rat');
    await hostel.owner.delete('/blocked-words', { word: 'rat' });
    assert.equal((await sendMessage(ben, 'rat')).type, 'message:new');
  });

  test('a full list refuses another word and names the limit', async () => {
    const words = Array.from({ length: MAX_BLOCKED_WORDS }, (_, index) => `word${index}`);
    await insertRow(server, 'blocked_word_lists', { hostel_id: hostel.id, words });
    assert.match((await addWord('rat')).body.message, /at most 300/);
  });
});
