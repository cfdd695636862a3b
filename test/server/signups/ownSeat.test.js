import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createSignupFixture } from '../../support/signups.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

async function readBoardRecord(person) {
  return (await person.get('/activities')).body[0];
}

describe('amountPaid', () => {
  test('reaches a board that was cached before the payment', async () => {
    const { owner, addSignedUpGuest } = await createSignupFixture(server);
    const guest = await addSignedUpGuest();
    await readBoardRecord(guest);

    await owner.put(`/signups/${guest.signupId}`, { paid: true, amountPaid: '8.5' });

    assert.equal((await readBoardRecord(guest)).amountPaid, '8.50');
  });

  test('is in the single activity’s record', async () => {
    const { path, addSignedUpGuest } = await createSignupFixture(server);
    const guest = await addSignedUpGuest({ paid: true });

    assert.equal((await guest.get(path)).body.amountPaid, '10.00');
  });

  test('is null for another guest after the payer filled the cache', async () => {
    const { addSignedUpGuest } = await createSignupFixture(server);
    const otherGuest = await addSignedUpGuest();
    await readBoardRecord(await addSignedUpGuest({ paid: true }));

    assert.equal((await readBoardRecord(otherGuest)).amountPaid, null);
  });

  test('is null again once staff mark the seat as not paid', async () => {
    const { owner, addSignedUpGuest } = await createSignupFixture(server);
    const guest = await addSignedUpGuest({ paid: true });

    await owner.put(`/signups/${guest.signupId}`, { paid: false });

    assert.equal((await readBoardRecord(guest)).amountPaid, null);
  });
});

describe('othersWaiting', () => {
  test('turns true on a cached board when someone joins the waiting list', async () => {
    const { addSignedUpGuest, addWaitingGuest } = await createSignupFixture(server, { capacity: 1 });
    const guest = await addSignedUpGuest();
    await readBoardRecord(guest);

    await addWaitingGuest();

    assert.equal((await readBoardRecord(guest)).othersWaiting, true);
  });

  test('turns false on a cached board when the waiting list empties', async () => {
    const { path, addSignedUpGuest, addWaitingGuest } = await createSignupFixture(server, { capacity: 1 });
    const guest = await addSignedUpGuest();
    const waitingGuest = await addWaitingGuest();
    await readBoardRecord(guest);

    await waitingGuest.delete(`${path}/waitlist`);

    assert.equal((await readBoardRecord(guest)).othersWaiting, false);
  });
});
