import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@bunkside/rules/time.js';
import { recalculateAccessEnds } from '../../../server/access/departure.js';
import { endAllExpiredStays } from '../../../server/access/endStay.js';
import { queryRow, queryRows } from '../../../server/database/queries.js';
import { createActivity, createHostel, GUEST_PASSWORD } from '../../support/factories.js';
import { joinAsGuest, postJoin } from '../../support/joinRequests.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
beforeEach(() => server.clock.set('2027-07-08T12:00:00+01:00'));

async function createStay(fields) {
  const hostel = await createHostel(server);
  return { hostel, guest: await joinAsGuest(server, hostel, fields) };
}

/** The guest departs on 10 July and has a seat in an activity on the 20th. */
async function createStayWithSeat({ isPaid }) {
  const { hostel, guest } = await createStay({ departureDate: '2027-07-10' });
  const activity = await createActivity(server, hostel, { start_at: '2027-07-20T20:00:00Z' });
  await guest.post(`/activities/${activity.id}/signup`);
  const { rowCount } = await server.pool.query(
    'UPDATE signups SET paid = $2, amount_paid = $3 WHERE activity_id = $1',
    [activity.id, isPaid, isPaid ? 10 : 0],
  );
  assert.equal(rowCount, 1);
  const listSeats = () =>
    queryRows(server.pool, 'SELECT stay_ended FROM signups WHERE activity_id = $1', [activity.id]);
  return { hostel, guest, listSeats };
}

test('with departure on 10 July, access ends at 00:00 on the 12th, hostel time', async () => {
  const { guest } = await createStay({ departureDate: '2027-07-10' });

  server.clock.set('2027-07-11T23:55:00+01:00');
  assert.equal((await guest.get('/guests')).status, 200);
  server.clock.set('2027-07-12T00:00:00+01:00');
  assert.equal((await guest.get('/guests')).body.code, 'stay_ended');
});

test('with no departure date, access ends 14 days after joining', async () => {
  const { accessEndsAt, joinedAt } = (await createStay()).guest.membership;

  assert.equal(Date.parse(accessEndsAt) - Date.parse(joinedAt), 14 * DAY_MS);
});

test('a guest joins with a departure date from today to 30 nights ahead', async () => {
  const hostel = await createHostel(server);
  const dates = ['2027-07-07', '2027-07-08', '2027-08-07', '2027-08-08'];

  const responses = await Promise.all(
    dates.map((departureDate) => postJoin(server, hostel, { departureDate })),
  );

  assert.deepEqual(
    responses.map(({ status }) => status),
    [400, 201, 201, 400],
  );
});

test('a new departure date moves the end of access', async () => {
  const { guest } = await createStay({ departureDate: '2027-07-10' });

  const { body } = await guest.put('/me', { departureDate: '2027-08-07' });

  assert.equal(body.accessEndsAt, '2027-08-09T00:00:00+01:00');
});

test('a date more than 30 nights after joining needs the password', async () => {
  const { guest } = await createStay();
  server.clock.advance(5 * DAY_MS);

  const { status, body } = await guest.put('/me', { departureDate: '2027-08-08' });

  assert.deepEqual([status, body.code], [403, 'password_required']);
});

test('the password renews the 30-night limit', async () => {
  const { guest } = await createStay();
  server.clock.advance(5 * DAY_MS);

  const { body } = await guest.put('/me', { departureDate: '2027-08-08', password: GUEST_PASSWORD });

  assert.deepEqual([body.departureDate, body.maxDepartureDate], ['2027-08-08', '2027-08-12']);
});

test('scanning the QR code again renews the 30-night limit', async () => {
  const { hostel, guest } = await createStay();
  server.clock.advance(5 * DAY_MS);

  await guest.post('/me/scan', { joinKey: hostel.join_key });

  assert.equal((await guest.get('/me')).body.maxDepartureDate, '2027-08-12');
});

test('another hostel’s QR code does not renew the limit', async () => {
  const { guest } = await createStay();

  const { body } = await guest.post('/me/scan', { joinKey: (await createHostel(server)).join_key });

  assert.equal(body.code, 'invalid_join_key');
});

test('wrong passwords for a longer stay count towards the lockout of Join', async () => {
  const { guest } = await createStay();
  server.clock.advance(5 * DAY_MS);
  const changes = { departureDate: '2027-08-08', password: 'river41' };

  await Promise.all(Array.from({ length: 5 }, () => guest.put('/me', changes)));

  assert.equal((await guest.joinAgain()).status, 429);
});

test('a guest shortens a long stay that staff set, without the password', async () => {
  const { hostel, guest } = await createStay();
  await hostel.owner.put(`/guests/${guest.id}`, { departureDate: '2027-12-01' });

  const { body } = await guest.put('/me', { departureDate: '2027-11-01' });

  assert.equal(body.accessEndsAt, '2027-11-03T00:00:00+00:00');
});

test('clearing the date is refused when that would end the stay at once', async () => {
  const { guest } = await createStay({ departureDate: '2027-08-01' });
  server.clock.advance(15 * DAY_MS);

  const { body } = await guest.put('/me', { departureDate: null });

  assert.match(body.fields.departureDate, /needs a departure date/);
});

test('a new time zone moves the end of access to its midnight', async () => {
  const { hostel, guest } = await createStay({ departureDate: '2027-07-10' });

  await recalculateAccessEnds(server.pool, { hostelId: hostel.id, timezone: 'Asia/Tokyo' });

  assert.equal(
    Date.parse((await guest.get('/me')).body.accessEndsAt),
    Date.parse('2027-07-12T00:00:00+09:00'),
  );
});

test('leaving ends the stay', async () => {
  const { guest } = await createStay();

  await guest.post('/me/leave');

  assert.equal((await guest.get('/guests')).body.code, 'stay_ended');
});

test('leaving releases a paid seat', async () => {
  const { guest, listSeats } = await createStayWithSeat({ isPaid: true });

  await guest.post('/me/leave');

  assert.deepEqual(await listSeats(), []);
});

test('the next request of any member releases the unpaid seats of an expired stay', async () => {
  const { hostel, listSeats } = await createStayWithSeat({ isPaid: false });
  server.clock.set('2027-07-12T00:00:00+01:00');

  await hostel.owner.get('/guests');

  assert.deepEqual(await listSeats(), []);
});

test('the periodic job keeps and flags the paid seats of an expired stay', async () => {
  const { listSeats } = await createStayWithSeat({ isPaid: true });
  server.clock.set('2027-07-12T00:00:00+01:00');

  await endAllExpiredStays(server.context);

  assert.deepEqual(await listSeats(), [{ stay_ended: true }]);
});

test('a stay that is ended late records when it expired', async () => {
  const { guest } = await createStay({ departureDate: '2027-07-10' });
  server.clock.advance(20 * DAY_MS);

  await endAllExpiredStays(server.context);

  const stay = await queryRow(server.pool, 'SELECT ended_at FROM memberships WHERE id = $1', [guest.id]);
  assert.deepEqual(stay.ended_at, new Date('2027-07-12T00:00:00+01:00'));
});
