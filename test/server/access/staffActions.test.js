import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@bunkside/rules/time.js';
import { queryRows } from '../../../server/database/queries.js';
import { connectChat } from '../../support/chatClient.js';
import { createActivity, createHostel, createStaff } from '../../support/factories.js';
import { joinAsGuest, postJoin } from '../../support/joinRequests.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const NEW_PASSWORD = 'harbour77';
beforeEach(() => server.clock.set('2027-07-08T12:00:00+01:00'));

async function createDesk(hostelColumns) {
  const hostel = await createHostel(server, hostelColumns);
  return { hostel, staff: await createStaff(server, hostel), guest: await joinAsGuest(server, hostel) };
}

function changePassword(hostel, fields) {
  return hostel.owner.put(`/hostels/${hostel.id}/password`, { password: NEW_PASSWORD, ...fields });
}

test('with approval on, a newcomer waits and sees nothing of the hostel', async () => {
  const { guest } = await createDesk({ approval_required: true });

  assert.equal(guest.membership.status, 'waiting');
  assert.equal((await guest.get('/guests')).body.code, 'approval_pending');
});

test('the QR key does not bypass approval', async () => {
  const { hostel, guest } = await createDesk({ approval_required: true });

  const { body } = await guest.joinAgain({ joinKey: hostel.join_key });

  assert.equal(body.membership.status, 'waiting');
});

test('an approved guest is in with the same token', async () => {
  const { staff, guest } = await createDesk({ approval_required: true });

  await staff.post(`/guests/${guest.id}/approve`);

  assert.equal((await guest.get('/guests')).status, 200);
});

test('a guest counts once in Insights, however often they are approved or rejoin', async () => {
  const { hostel, staff, guest } = await createDesk({ approval_required: true });

  await Promise.all([staff, hostel.owner].map((person) => person.post(`/guests/${guest.id}/approve`)));
  await guest.joinAgain();

  const counts = await queryRows(server.pool, 'SELECT count FROM insight_counts WHERE hostel_id = $1', [
    hostel.id,
  ]);
  assert.deepEqual(counts, [{ count: 1 }]);
});

test('checking out a waiting guest declines them', async () => {
  const { staff, guest } = await createDesk({ approval_required: true });

  await staff.post(`/guests/${guest.id}/checkout`);

  assert.equal((await guest.get('/me')).body.code, 'stay_ended');
});

test('a checked-out device needs approval to return, even after Delete my data', async () => {
  const { staff, guest } = await createDesk();
  await staff.post(`/guests/${guest.id}/checkout`);
  await guest.delete('/me');

  assert.equal((await guest.joinAgain()).body.membership.status, 'waiting');
});

test('approval of a checked-out device also holds for its later stays', async () => {
  const { staff, guest } = await createDesk();
  await staff.post(`/guests/${guest.id}/checkout`);
  await staff.post(`/guests/${(await guest.joinAgain()).body.membership.id}/approve`);
  server.clock.advance(15 * DAY_MS);

  assert.equal((await guest.joinAgain()).body.membership.status, 'active');
});

test('a removed guest cannot return with the password or the QR key', async () => {
  const { hostel, staff, guest } = await createDesk();

  await staff.post(`/guests/${guest.id}/remove`);

  assert.equal((await guest.joinAgain()).body.code, 'barred');
  assert.equal((await guest.joinAgain({ joinKey: hostel.join_key })).body.code, 'barred');
});

test('removing an ended stay also ends the newer stay of its device', async () => {
  const { staff, guest } = await createDesk();
  await guest.post('/me/leave');
  await guest.joinAgain();

  await staff.post(`/guests/${guest.id}/remove`);

  assert.deepEqual((await staff.get('/guests')).body, []);
});

test('a bar outlives Delete my data, without the name', async () => {
  const { staff, guest } = await createDesk();
  await staff.post(`/guests/${guest.id}/remove`);

  await guest.delete('/me');

  assert.equal((await guest.joinAgain()).body.code, 'barred');
  assert.equal((await staff.get('/bars')).body[0].displayName, 'Former guest');
});

test('lifting a bar lets the device join again', async () => {
  const { staff, guest } = await createDesk();
  await staff.post(`/guests/${guest.id}/remove`);
  const [bar] = (await staff.get('/bars')).body;

  await staff.delete(`/bars/${bar.id}`);

  assert.equal((await guest.joinAgain()).body.membership.status, 'active');
});

test('the guests and bars of another hostel answer 404', async () => {
  const { hostel, staff, guest } = await createDesk();
  await staff.post(`/guests/${(await joinAsGuest(server, hostel)).id}/remove`);
  const [bar] = (await staff.get('/bars')).body;
  const { owner: otherOwner } = await createHostel(server);

  const responses = await Promise.all([
    ...['approve', 'checkout', 'remove'].map((action) => otherOwner.post(`/guests/${guest.id}/${action}`)),
    otherOwner.put(`/guests/${guest.id}`, { departureDate: '2027-07-10' }),
    otherOwner.delete(`/bars/${bar.id}`),
  ]);

  assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([404]));
});

test('staff set a departure date past the guest’s own limit', async () => {
  const { staff, guest } = await createDesk();

  const { body } = await staff.put(`/guests/${guest.id}`, { departureDate: '2027-12-31' });

  assert.equal(body.accessEndsAt, '2028-01-02T00:00:00+00:00');
});

test('a departure date two days ago ends the stay', async () => {
  const { staff, guest } = await createDesk();

  await staff.put(`/guests/${guest.id}`, { departureDate: '2027-07-06' });

  assert.equal((await guest.get('/me')).body.code, 'stay_ended');
});

test('a new password keeps current guests', async () => {
  const { hostel, guest } = await createDesk();

  await changePassword(hostel);

  assert.equal((await guest.get('/guests')).status, 200);
});

test('a new password invalidates the old password and the old QR key', async () => {
  const hostel = await createHostel(server);

  await changePassword(hostel);

  assert.equal((await postJoin(server, hostel)).body.code, 'incorrect_password');
  assert.equal((await postJoin(server, hostel, { joinKey: hostel.join_key })).body.code, 'invalid_join_key');
});

test('a new password resets the password’s age', async () => {
  const hostel = await createHostel(server, { password_changed_at: '2027-01-01T00:00:00Z' });

  assert.match((await changePassword(hostel)).body.passwordChangedAt, /^2027-07-08T12:/);
});

test('the current password is refused as the new one', async () => {
  const { body } = await changePassword(await createHostel(server), { password: 'river42' });

  assert.match(body.fields.password, /current password/);
});

test('signing all guests out invalidates their tokens and closes their sockets', async () => {
  const { hostel, guest } = await createDesk();
  const chat = await connectChat(server, guest);

  await changePassword(hostel, { signOutGuests: true });

  await chat.closed;
  assert.equal((await guest.get('/me')).body.code, 'session_ended');
});

test('a signed-out guest gets their seats back with the new password', async () => {
  const { hostel, guest } = await createDesk();
  const activity = await createActivity(server, hostel);
  await guest.post(`/activities/${activity.id}/signup`);
  await changePassword(hostel, { signOutGuests: true });

  const { membership } = (await guest.joinAgain({ password: NEW_PASSWORD })).body;

  const seats = await queryRows(server.pool, 'SELECT activity_id FROM signups WHERE membership_id = $1', [
    membership.id,
  ]);
  assert.deepEqual(seats, [{ activity_id: activity.id }]);
});

test('signing all guests out leaves Delete my data working for ended stays', async () => {
  const { hostel, guest } = await createDesk();
  await guest.post('/me/leave');

  await changePassword(hostel, { signOutGuests: true });

  assert.equal((await guest.delete('/me')).status, 204);
});

test('after the QR key is replaced, only the key in the new link works', async () => {
  const hostel = await createHostel(server);

  const { joinUrl } = (await hostel.owner.post(`/hostels/${hostel.id}/join-key`)).body;

  const joinKey = joinUrl.replace(`${server.url}/app/join#`, '');
  assert.equal((await postJoin(server, hostel, { joinKey })).status, 201);
  assert.equal((await postJoin(server, hostel, { joinKey: hostel.join_key })).status, 404);
});

test('switching approval off admits waiting guests, except a checked-out device', async () => {
  const { hostel, staff, guest } = await createDesk({ approval_required: true });
  await staff.post(`/guests/${guest.id}/checkout`);
  await guest.joinAgain();
  await joinAsGuest(server, hostel, { displayName: 'Ben' });

  await hostel.owner.put(`/hostels/${hostel.id}/access`, { approvalRequired: false });

  const { body: guests } = await staff.get('/guests');
  const statuses = Object.fromEntries(guests.map(({ displayName, status }) => [displayName, status]));
  assert.deepEqual(statuses, { Ana: 'waiting', Ben: 'active' });
});
