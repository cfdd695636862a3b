import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_SIGNUPS_PER_ACTIVITY } from '@bunkside/rules/limits.js';
import { queryRow, runTransaction } from '../../../server/database/queries.js';
import { signUpGuest } from '../../../server/signups/guestSignup.js';
import { createGuest, createHostel } from '../../support/factories.js';
import { createSignupFixture } from '../../support/signups.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

function createGuests(hostel, guestCount) {
  return Promise.all(Array.from({ length: guestCount }, () => createGuest(server, hostel)));
}

function getMembershipIds(records) {
  return records.map(({ membershipId }) => membershipId);
}

describe('a guest signing up', () => {
  test('takes a seat under their own name and email', async () => {
    const { hostel, path } = await createSignupFixture(server);
    const guest = await createGuest(server, hostel, { email: 'ana@mail.example' });
    const { status, body } = await guest.post(`${path}/signup`);
    assert.equal(status, 201);
    assert.deepEqual(
      [body.name, body.email, body.source, body.signupCount],
      ['Ana', 'ana@mail.example', 'guest', 1],
    );
  });

  test('is the only success when 50 guests request 1 seat at once', async () => {
    const { hostel, path, getList } = await createSignupFixture(server, { capacity: 1 });
    const guests = await createGuests(hostel, 50);
    const responses = await Promise.all(guests.map((guest) => guest.post(`${path}/signup`)));
    assert.equal(responses.filter(({ status }) => status === 201).length, 1);
    assert.equal(
      responses.filter(({ status, body }) => status === 409 && body.message === 'Activity full').length,
      49,
    );
    const { activity, signups } = await getList();
    assert.deepEqual([activity.signupCount, signups.length], [1, 1]);
  });

  test('is refused by a full activity without a row lock or a write', async () => {
    const { hostel, activity } = await createSignupFixture(server, { capacity: 1, signup_count: 1 });
    const session = { id: (await createGuest(server, hostel)).id, hostelId: hostel.id };
    const row = await runTransaction(server.pool, async (transaction) => {
      const signup = signUpGuest({ pool: transaction, clock: server.clock }, session, activity.id);
      await assert.rejects(signup, { code: 'activity_full' });
      return queryRow(transaction, 'SELECT pg_current_xact_id_if_assigned() AS transaction_id');
    });
    assert.equal(row.transaction_id, null);
  });

  test('gets one seat from ten concurrent requests', async () => {
    const { hostel, path, getList } = await createSignupFixture(server);
    const guest = await createGuest(server, hostel);
    const responses = await Promise.all(Array.from({ length: 10 }, () => guest.post(`${path}/signup`)));
    assert.equal(responses.filter(({ body }) => body.code === 'already_signed_up').length, 9);
    assert.equal((await getList()).activity.signupCount, 1);
  });

  for (const [expectedCode, columns] of Object.entries({
    signup_closed: { signup_open: false },
    activity_cancelled: { status: 'cancelled' },
    activity_ended: { start_at: '2020-01-01T10:00:00Z' },
    signup_limit: { signup_count: MAX_SIGNUPS_PER_ACTIVITY },
    not_found: { status: 'draft' },
  })) {
    test(`gets ${expectedCode} for an activity with ${JSON.stringify(columns)}`, async () => {
      const { hostel, path, getList } = await createSignupFixture(server, columns);
      const guest = await createGuest(server, hostel);
      assert.equal((await guest.post(`${path}/signup`)).body.code, expectedCode);
      assert.deepEqual((await getList()).signups, []);
    });
  }

  test('may join an activity that is happening now', async () => {
    const { hostel, activity, path } = await createSignupFixture(server);
    const guest = await createGuest(server, hostel);
    server.clock.set(activity.start_at);
    assert.equal((await guest.post(`${path}/signup`)).status, 201);
  });

  test('gets 404 on every route of another hostel’s activity', async () => {
    const { path } = await createSignupFixture(server);
    const guest = await createGuest(server, await createHostel(server));
    const responses = await Promise.all([
      guest.post(`${path}/signup`),
      guest.delete(`${path}/signup`),
      guest.post(`${path}/waitlist`),
      guest.delete(`${path}/waitlist`),
      guest.get(`${path}/calendar`),
    ]);
    for (const { status } of responses) assert.equal(status, 404);
  });
});

describe('a guest cancelling', () => {
  test('frees one seat, even when the request is repeated', async () => {
    const { path, addSignedUpGuest, getList } = await createSignupFixture(server);
    const guest = await addSignedUpGuest();
    await addSignedUpGuest();
    const responses = await Promise.all([guest.delete(`${path}/signup`), guest.delete(`${path}/signup`)]);
    for (const { status } of responses) assert.equal(status, 204);
    assert.equal((await getList()).activity.signupCount, 1);
  });

  test('is refused once the activity has started', async () => {
    const { activity, path, addSignedUpGuest } = await createSignupFixture(server);
    const guest = await addSignedUpGuest();
    server.clock.set(activity.start_at);
    assert.equal((await guest.delete(`${path}/signup`)).body.code, 'activity_started');
  });
});

describe('the waiting list', () => {
  async function createFullActivity() {
    const fixture = await createSignupFixture(server, { capacity: 1 });
    const seatedGuest = await fixture.addSignedUpGuest();
    const firstGuest = await fixture.addWaitingGuest();
    const secondGuest = await fixture.addWaitingGuest();
    return { ...fixture, seatedGuest, firstGuest, secondGuest };
  }

  test('keeps the position of a guest who joins twice', async () => {
    const { path, firstGuest } = await createFullActivity();
    assert.deepEqual((await firstGuest.post(`${path}/waitlist`)).body, { waitlistPosition: 1 });
  });

  test('refuses a guest while a seat is free', async () => {
    const { hostel, path } = await createSignupFixture(server, { capacity: 1 });
    const guest = await createGuest(server, hostel);
    assert.equal((await guest.post(`${path}/waitlist`)).body.code, 'seat_available');
  });

  test('refuses a guest who has a seat', async () => {
    const { path, seatedGuest } = await createFullActivity();
    assert.equal((await seatedGuest.post(`${path}/waitlist`)).body.code, 'already_signed_up');
  });

  test('moves up when a guest leaves it', async () => {
    const { path, firstGuest, secondGuest, getList } = await createFullActivity();
    await firstGuest.delete(`${path}/waitlist`);
    assert.deepEqual((await getList()).waitlist, [
      { membershipId: secondGuest.id, name: 'Ana', email: null, position: 1 },
    ]);
  });

  test('gives a freed seat to the first in line', async () => {
    const { path, seatedGuest, firstGuest, secondGuest, getList } = await createFullActivity();
    await seatedGuest.delete(`${path}/signup`);
    const { signups, waitlist } = await getList();
    assert.deepEqual(getMembershipIds(signups), [firstGuest.id]);
    assert.deepEqual(getMembershipIds(waitlist), [secondGuest.id]);
  });

  test('promotes nobody while staff entries keep the activity full', async () => {
    const { path, seatedGuest, postEntry, getList } = await createFullActivity();
    await postEntry();
    await seatedGuest.delete(`${path}/signup`);
    assert.equal((await getList()).waitlist.length, 2);
  });

  test('promotes nobody after the start', async () => {
    const { activity, owner, seatedGuest, getList } = await createFullActivity();
    server.clock.set(activity.start_at);
    await owner.delete(`/signups/${seatedGuest.signupId}`);
    assert.deepEqual((await getList()).signups, []);
  });

  test('drops a guest who takes a free seat after the start', async () => {
    const { activity, owner, path, seatedGuest, firstGuest, secondGuest, getList } =
      await createFullActivity();
    server.clock.set(activity.start_at);
    await owner.delete(`/signups/${seatedGuest.signupId}`);
    await secondGuest.post(`${path}/signup`);
    assert.deepEqual(getMembershipIds((await getList()).waitlist), [firstGuest.id]);
  });

  test('refuses to seat a waiting guest once the activity has ended', async () => {
    const { activity, owner, path, firstGuest } = await createFullActivity();
    server.clock.set(activity.end_at);
    const { body } = await owner.post(`${path}/waitlist/${firstGuest.id}/promote`);
    assert.equal(body.code, 'activity_ended');
  });

  test('lets staff seat any waiting guest past capacity', async () => {
    const { owner, path, seatedGuest, secondGuest, getList } = await createFullActivity();
    await owner.post(`${path}/waitlist/${secondGuest.id}/promote`);
    assert.deepEqual(getMembershipIds((await getList()).signups), [seatedGuest.id, secondGuest.id]);
  });
});
