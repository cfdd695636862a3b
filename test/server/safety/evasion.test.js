import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { connectChat } from '../../support/chatClient.js';
import { createGuest, createHostel } from '../../support/factories.js';
import { joinAsGuest } from '../../support/joinRequests.js';
import { postMessage } from '../../support/postMessage.js';
import { findTablesContaining } from '../../support/searchDatabase.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
let hostel;
let ana;
let ben;

function joinOnBensDevice(displayName) {
  return joinAsGuest(server, hostel, { deviceUserId: 'bens-device', displayName });
}

beforeEach(async () => {
  hostel = await createHostel(server);
  ana = await createGuest(server, hostel);
  ben = await joinOnBensDevice('Ben');
});

describe('a block', () => {
  const blockBen = () => ana.put(`/guests/${ben.id}/block`);
  const getProfileStatus = async (viewer, guest) => (await viewer.get(`/guests/${guest.id}`)).status;

  test('hides the live messages of a new stay on the same device', async () => {
    await blockBen();
    const chat = await connectChat(server, ana);
    await ben.post('/me/leave');
    await postMessage(server, await joinOnBensDevice('Bruno'), 'Back again');
    await chat.sendMessage('Last message');
    assert.doesNotMatch(JSON.stringify(chat.frames), /Back again/);
  });

  test('outlives the blocked guest’s Delete my data', async () => {
    await blockBen();
    await ben.delete('/me');
    assert.equal(await getProfileStatus(ana, await joinOnBensDevice('Bruno')), 404);
  });

  test('hides the blocker’s messages after the blocker’s own Delete my data', async () => {
    await blockBen();
    await postMessage(server, ana, 'Off to Porto tomorrow');
    await ana.delete('/me');
    assert.deepEqual((await ben.get('/messages')).body, []);
  });

  test('of an ended stay covers the device’s current stay', async () => {
    await ben.post('/me/leave');
    const bruno = await joinOnBensDevice('Bruno');
    await blockBen();
    assert.equal(await getProfileStatus(ana, bruno), 404);
  });

  test('is listed without the deleted name or the name of the new stay', async () => {
    await blockBen();
    await ben.delete('/me');
    await joinOnBensDevice('Bruno');
    assert.deepEqual((await ana.get('/blocks')).body, [{ id: ben.id, displayName: 'Former guest' }]);
  });

  test('is removed from the new stay by unblocking the first', async () => {
    await blockBen();
    await ben.delete('/me');
    const bruno = await joinOnBensDevice('Bruno');
    await ana.delete(`/guests/${ben.id}/block`);
    assert.equal(await getProfileStatus(ana, bruno), 200);
  });

  test('of the previous user of a shared device does not cover the blocker', async () => {
    await ben.post('/me/leave');
    const carla = await joinOnBensDevice('Carla');
    await carla.put(`/guests/${ben.id}/block`);
    assert.equal(await getProfileStatus(carla, carla), 200);
  });
});

describe('a message that a block hid before its author deleted their data', () => {
  let carla;
  let message;

  beforeEach(async () => {
    carla = await createGuest(server, hostel, { display_name: 'Carla' });
    message = await postMessage(server, ben, 'Which room are you in?');
    await ana.put(`/guests/${ben.id}/block`);
    await ben.delete('/me');
  });

  test('stays out of the blocker’s history', async () => {
    assert.deepEqual((await ana.get('/messages')).body, []);
  });

  test('stays out of the blocker’s replay', async () => {
    const chat = await connectChat(server, ana, { after: 0 });
    assert.deepEqual(chat.getBodies(), []);
  });

  test('is not quoted to the blocker', async () => {
    await postMessage(server, carla, 'Leave her alone', { replyToId: message.id });
    const [reply] = (await ana.get('/messages')).body;
    assert.equal(reply.replyTo.body, null);
  });

  test('is visible to other guests', async () => {
    assert.equal((await carla.get('/messages')).body[0].id, message.id);
  });

  test('holds no id of a blocker who deletes their own data', async () => {
    await ana.delete('/me');
    const { rowCount } = await server.pool.query('SELECT FROM messages WHERE $1 = ANY(hidden_from_ids)', [
      ana.id,
    ]);
    assert.equal(rowCount, 0);
  });
});

describe('a report whose subject has deleted their data', () => {
  async function reportAndDelete(guest, target) {
    await ana.post('/reports', { ...target, reason: 'harassment' });
    await guest.delete('/me', { eraseMessages: true });
    return (await hostel.owner.get('/reports')).body[0];
  }

  test('lets staff mute the author of the message', async () => {
    const message = await postMessage(server, ben, 'Cheap watches');
    const { subject } = await reportAndDelete(ben, { messageId: message.id });
    await hostel.owner.put(`/guests/${subject.id}/mute`, { hours: 1 });
    assert.notEqual((await joinOnBensDevice('Bruno')).membership.mutedUntil, null);
  });

  test('lets staff remove the new stay of the device', async () => {
    const { subject } = await reportAndDelete(ben, { guestId: ben.id });
    const bruno = await joinOnBensDevice('Bruno');
    await hostel.owner.post(`/guests/${subject.id}/remove`);
    assert.equal((await bruno.get('/me')).body.code, 'stay_ended');
  });

  test('answers 404 to the staff of another hostel', async () => {
    const { subject } = await reportAndDelete(ben, { guestId: ben.id });
    const { owner } = await createHostel(server);
    assert.equal((await owner.post(`/guests/${subject.id}/remove`)).status, 404);
  });

  test('leaves no device hash once it is dismissed', async () => {
    const guest = await createGuest(server, hostel);
    const report = await reportAndDelete(guest, { guestId: guest.id });
    await hostel.owner.post(`/reports/${report.id}/resolve`);
    assert.deepEqual(await findTablesContaining(server.pool, guest.row.device_hash), []);
  });
});
