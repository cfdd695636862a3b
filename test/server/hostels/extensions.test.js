import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createGuest, createHostel, GUEST_PASSWORD, insertRow } from '../../support/factories.js';
import { createDepartingGuest, sumInsights } from '../../support/hostelInfo.js';
import { useTestServer } from '../../support/useTestServer.js';

// One test causes a database error, which would be logged.
const server = await useTestServer({ logOptions: { level: 'silent' } });

/** Creates a guest who joins on 8 July 2027 and leaves on the 12th. */
async function createStay() {
  server.clock.set('2027-07-08T12:00:00+01:00');
  const hostel = await createHostel(server);
  return { hostel, guest: await createDepartingGuest(server, hostel, '2027-07-12') };
}

describe('POST /me/extension', () => {
  test('keeps the guest in past the old end of access', async () => {
    const { hostel, guest } = await createStay();
    await guest.post('/me/extension', { departureDate: '2027-07-15' });
    server.clock.set('2027-07-16T23:00:00+01:00');
    assert.equal((await guest.get(`/hostels/${hostel.id}`)).status, 200);
  });

  test('counts once when it is sent twice', async () => {
    const { hostel, guest } = await createStay();
    await guest.post('/me/extension', { departureDate: '2027-07-14' });
    const retry = await guest.post('/me/extension', { departureDate: '2027-07-14' });
    assert.equal(retry.status, 204);
    assert.deepEqual(await sumInsights(server, hostel), { extensions: 1, extensionNights: 2 });
  });

  test('counts once when it is sent ten times at once', async () => {
    const { hostel, guest } = await createStay();
    await Promise.all(
      Array.from({ length: 10 }, () => guest.post('/me/extension', { departureDate: '2027-07-14' })),
    );
    assert.deepEqual(await sumInsights(server, hostel), { extensions: 1, extensionNights: 2 });
  });

  test('counts a later date as a second extension', async () => {
    const { hostel, guest } = await createStay();
    await guest.post('/me/extension', { departureDate: '2027-07-14' });
    await guest.post('/me/extension', { departureDate: '2027-07-15' });
    assert.deepEqual(await sumInsights(server, hostel), { extensions: 2, extensionNights: 3 });
  });

  test('counts nights from the hostel date for a guest without a departure date', async () => {
    server.clock.set('2027-07-09T00:30:00+01:00');
    const hostel = await createHostel(server);
    const guest = await createGuest(server, hostel);
    await guest.post('/me/extension', { departureDate: '2027-07-11' });
    assert.deepEqual(await sumInsights(server, hostel), { extensions: 1, extensionNights: 2 });
  });

  test('refuses a date before the current departure', async () => {
    const { guest } = await createStay();
    const { body } = await guest.post('/me/extension', { departureDate: '2027-07-11' });
    assert.match(body.fields.departureDate, /after your current departure/);
  });

  test('keeps the latest of concurrent dates, and counts each night once', async () => {
    const { hostel, guest } = await createStay();
    const dates = ['2027-07-18', '2027-07-13', '2027-07-17', '2027-07-14', '2027-07-16'];
    await Promise.all(dates.map((departureDate) => guest.post('/me/extension', { departureDate })));
    assert.equal((await guest.get('/me')).body.departureDate, '2027-07-18');
    assert.equal((await sumInsights(server, hostel)).extensionNights, 6);
  });

  test('rolls the date back when the count cannot be stored', async () => {
    const { hostel, guest } = await createStay();
    const maxInteger = 2 ** 31 - 1;
    await insertRow(server, 'insight_counts', {
      hostel_id: hostel.id,
      date: '2027-07-08',
      metric: 'extensions',
      count: maxInteger,
    });
    await guest.post('/me/extension', { departureDate: '2027-07-14' });
    assert.equal((await guest.get('/me')).body.departureDate, '2027-07-12');
  });

  test('requires a date', async () => {
    const { guest } = await createStay();
    assert.equal((await guest.post('/me/extension', { departureDate: null })).status, 400);
  });

  test('asks for the password past the 30-night cap, and counts nothing', async () => {
    const { hostel, guest } = await createStay();
    server.clock.set('2027-07-11T12:00:00+01:00');
    const { body } = await guest.post('/me/extension', { departureDate: '2027-08-08' });
    assert.equal(body.code, 'password_required');
    assert.deepEqual(await sumInsights(server, hostel), {});
  });

  test('passes the 30-night cap with the password', async () => {
    const { guest } = await createStay();
    server.clock.set('2027-07-11T12:00:00+01:00');
    await guest.post('/me/extension', { departureDate: '2027-08-08', password: GUEST_PASSWORD });
    assert.equal((await guest.get('/me')).body.departureDate, '2027-08-08');
  });
});

describe('POST /me/link-opens', () => {
  test('counts each guest once', async () => {
    const { hostel, guest } = await createStay();
    const secondGuest = await createGuest(server, hostel);
    await Promise.all(
      [guest, guest, secondGuest].map((sender) => sender.post('/me/link-opens', { link: 'reservation' })),
    );
    assert.deepEqual(await sumInsights(server, hostel), { reservationOpens: 2 });
  });

  test('counts the review link apart from the reservation link', async () => {
    const { hostel, guest } = await createStay();
    await guest.post('/me/link-opens', { link: 'reservation' });
    await guest.post('/me/link-opens', { link: 'review' });
    assert.deepEqual(await sumInsights(server, hostel), { reservationOpens: 1, reviewOpens: 1 });
  });

  test('refuses an unknown link', async () => {
    const { guest } = await createStay();
    assert.equal((await guest.post('/me/link-opens', { link: 'website' })).status, 400);
  });

  test('answers 403 to staff', async () => {
    const { hostel } = await createStay();
    assert.equal((await hostel.owner.post('/me/link-opens', { link: 'reservation' })).status, 403);
  });
});
