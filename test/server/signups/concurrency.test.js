import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumAmounts } from '@bunkside/rules/money.js';
import fc from 'fast-check';
import { createGuest } from '../../support/factories.js';
import { createSignupFixture } from '../../support/signups.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const GUEST_COUNT = 8;
const PARAMETERS = { seed: 20270710, numRuns: 15, endOnFailure: true };

// `signup` and `refund` come from the list as it was before the batch, and are undefined when it had none.
const COMMANDS = {
  signUp: { weight: 6, run: ({ guest, path }) => guest.post(`${path}/signup`) },
  cancel: { weight: 3, run: ({ guest, path }) => guest.delete(`${path}/signup`) },
  joinWaitlist: { weight: 4, run: ({ guest, path }) => guest.post(`${path}/waitlist`) },
  leaveWaitlist: { weight: 1, run: ({ guest, path }) => guest.delete(`${path}/waitlist`) },
  leaveHostel: { weight: 1, run: ({ guest }) => guest.post('/me/leave') },
  deleteData: { weight: 1, run: ({ guest }) => guest.delete('/me') },
  pay: {
    weight: 6,
    run: ({ owner, signup }) => signup && owner.put(`/signups/${signup.id}`, { paid: true }),
  },
  remove: { weight: 2, run: ({ owner, signup }) => signup && owner.delete(`/signups/${signup.id}`) },
  refund: {
    weight: 1,
    run: ({ owner, refund }) => refund && owner.put(`/refunds/${refund.id}`, { status: 'refunded' }),
  },
  addEntry: { weight: 1, run: ({ postEntry }) => postEntry({ paid: true, amountPaid: '0.10' }) },
};

/** Generates a capacity and batches of commands. The commands of one batch run concurrently. */
function generateScenario(commandNames) {
  const command = fc.record({
    name: fc.oneof(
      ...commandNames.map((name) => ({ arbitrary: fc.constant(name), weight: COMMANDS[name].weight })),
    ),
    index: fc.nat(GUEST_COUNT - 1),
  });
  const batch = fc.array(command, { minLength: 6, maxLength: 14 });
  return fc.record({
    capacity: fc.integer({ min: 1, max: 4 }),
    batches: fc.array(batch, { minLength: 4, maxLength: 6 }),
  });
}

/** Calls `assertInvariants(list, takenTotal)` after each batch. `takenTotal` sums the acknowledged payments. */
async function runScenario({ capacity, batches }, assertInvariants) {
  const fixture = await createSignupFixture(server, { capacity });
  const guests = await Promise.all(
    Array.from({ length: GUEST_COUNT }, () => createGuest(server, fixture.hostel)),
  );
  const amountsBySignupId = new Map();
  let list = await fixture.getList();

  async function runCommand({ name, index }) {
    const signup = list.signups[index % list.signups.length];
    const refund = list.refunds[index % list.refunds.length];
    const response = await COMMANDS[name].run({ ...fixture, guest: guests[index], signup, refund });
    if (!response) return;
    assert.ok(response.status < 500, `${name} answered ${response.status}`);
    if (response.body.paid) amountsBySignupId.set(response.body.id, response.body.amountPaid);
  }

  for (const batch of batches) {
    await Promise.all(batch.map(runCommand));
    list = await fixture.getList();
    assertInvariants(list, sumAmounts([...amountsBySignupId.values()], 'EUR'));
  }
}

function checkProperty(commandNames, assertInvariants) {
  const property = fc.asyncProperty(generateScenario(commandNames), (scenario) =>
    runScenario(scenario, assertInvariants),
  );
  return fc.assert(property, PARAMETERS);
}

test('the count equals the rows after any mix of concurrent commands', () =>
  checkProperty(Object.keys(COMMANDS), ({ activity, signups }) => {
    assert.equal(activity.signupCount, signups.length);
  }));

test('all money is accounted for after any mix of concurrent commands', () =>
  checkProperty(Object.keys(COMMANDS), (list, takenTotal) => {
    const totals = [list.paidTotal, list.refundsDueTotal, list.refundedTotal, list.keptTotal];
    assert.equal(sumAmounts(totals, 'EUR'), takenTotal);
  }));

test('guests never push the count past capacity, and never wait while a seat is free', () => {
  const commandNames = Object.keys(COMMANDS).filter((name) => name !== 'addEntry');
  return checkProperty(commandNames, ({ activity, signups, waitlist }) => {
    assert.ok(signups.length <= activity.capacity);
    if (waitlist.length > 0) assert.equal(signups.length, activity.capacity);
  });
});
