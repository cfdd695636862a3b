import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS } from '@bunkside/rules/time.js';
import { createSignupFixture } from '../../support/signups.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const IDENTIFIABLE_GUEST = { display_name: 'Zsofia', email: 'zsofia@mail.example', paid: true };

describe('when a stay ends', () => {
  test('leaving moves a paid seat to refunds due', async () => {
    const { addSignedUpGuest, getList } = await createSignupFixture(server);
    await (await addSignedUpGuest({ paid: true })).post('/me/leave');
    const { activity, refundsDueTotal } = await getList();
    assert.deepEqual([activity.signupCount, refundsDueTotal], [0, '10.00']);
  });

  test('expiry releases unpaid seats, and keeps and flags paid ones', async () => {
    const { addSignedUpGuest, getList } = await createSignupFixture(server);
    const accessEndsAt = new Date(server.clock.now().getTime() + HOUR_MS);
    await addSignedUpGuest({ access_ends_at: accessEndsAt });
    const paidGuest = await addSignedUpGuest({ access_ends_at: accessEndsAt, paid: true });
    server.clock.set(accessEndsAt);
    const { signups } = await getList();
    assert.deepEqual(
      signups.map(({ id, stayEnded }) => [id, stayEnded]),
      [[paidGuest.signupId, true]],
    );
  });

  test('the released seat goes to the first waiting guest who is still staying', async () => {
    const { addSignedUpGuest, addWaitingGuest, getList } = await createSignupFixture(server, { capacity: 1 });
    const accessEndsAt = new Date(server.clock.now().getTime() + HOUR_MS);
    await addSignedUpGuest({ access_ends_at: accessEndsAt });
    await addWaitingGuest({ access_ends_at: accessEndsAt });
    const stayingGuest = await addWaitingGuest();
    server.clock.set(accessEndsAt);
    const { signups, waitlist } = await getList();
    assert.deepEqual([signups.map(({ membershipId }) => membershipId), waitlist], [[stayingGuest.id], []]);
  });

  test('a seat in an activity that has started stays as it is', async () => {
    const { activity, addSignedUpGuest, getList } = await createSignupFixture(server);
    const guest = await addSignedUpGuest({ paid: true });
    const { signups: expectedSignups } = await getList();
    server.clock.set(activity.start_at);
    await guest.post('/me/leave');
    assert.deepEqual((await getList()).signups, expectedSignups);
  });
});

describe('Delete my data', () => {
  test('keeps a cancelled payment as a refund due with no trace of the guest', async () => {
    const { owner, path, addSignedUpGuest, getList } = await createSignupFixture(server);
    await addSignedUpGuest({ paid: true });
    const guest = await addSignedUpGuest(IDENTIFIABLE_GUEST);
    await owner.put(`/signups/${guest.signupId}`, { note: 'Zsofia is in room 4' });
    await guest.delete(`${path}/signup`);
    await guest.delete('/me');
    const list = await getList();
    assert.deepEqual([list.paidTotal, list.refundsDueTotal], ['10.00', '10.00']);
    assert.doesNotMatch(JSON.stringify(list), /zsofia/i);
  });

  test('keeps the payment for a past activity as an anonymous line', async () => {
    const { activity, addSignedUpGuest, getList } = await createSignupFixture(server);
    const guest = await addSignedUpGuest(IDENTIFIABLE_GUEST);
    server.clock.set(activity.end_at);
    await guest.delete('/me');
    const list = await getList();
    assert.deepEqual([list.paidTotal, list.refundsDueTotal], ['10.00', '0.00']);
    assert.doesNotMatch(JSON.stringify(list), /zsofia/i);
  });

  test('deletes an unpaid sign-up for a past activity', async () => {
    const { activity, addSignedUpGuest, getList } = await createSignupFixture(server);
    const guest = await addSignedUpGuest();
    server.clock.set(activity.end_at);
    await guest.delete('/me');
    assert.deepEqual((await getList()).signups, []);
  });
});

describe('a profile edit', () => {
  test('adds the new email to existing sign-ups', async () => {
    const { addSignedUpGuest, getList } = await createSignupFixture(server);
    await (await addSignedUpGuest()).put('/me', { email: 'ana@mail.example' });
    assert.equal((await getList()).signups[0].email, 'ana@mail.example');
  });

  test('of the name keeps an email that staff entered', async () => {
    const { owner, addSignedUpGuest, getList } = await createSignupFixture(server);
    const guest = await addSignedUpGuest();
    await owner.put(`/signups/${guest.signupId}`, { email: 'ana@mail.example' });
    await guest.put('/me', { displayName: 'Ana Sofia' });
    const [{ name, email }] = (await getList()).signups;
    assert.deepEqual([name, email], ['Ana Sofia', 'ana@mail.example']);
  });
});

describe('cancelling an activity', () => {
  test('moves every payment to refunds due', async () => {
    const { owner, path, postEntry, addSignedUpGuest, getList } = await createSignupFixture(server);
    await addSignedUpGuest({ paid: true });
    await postEntry({ paid: true, amountPaid: '8.50' });
    await owner.put(path, { status: 'cancelled' });
    const { paidTotal, refundsDueTotal } = await getList();
    assert.deepEqual([paidTotal, refundsDueTotal], ['0.00', '18.50']);
  });

  test('refuses later payments', async () => {
    const { owner, path, addSignedUpGuest } = await createSignupFixture(server);
    const { signupId } = await addSignedUpGuest();
    await owner.put(path, { status: 'cancelled' });
    assert.equal((await owner.put(`/signups/${signupId}`, { paid: true })).body.code, 'activity_cancelled');
  });

  test('empties the waiting list', async () => {
    const { owner, path, postEntry, addWaitingGuest, getList } = await createSignupFixture(server, {
      capacity: 1,
    });
    await postEntry();
    await addWaitingGuest();
    await owner.put(path, { status: 'cancelled' });
    assert.deepEqual((await getList()).waitlist, []);
  });
});
