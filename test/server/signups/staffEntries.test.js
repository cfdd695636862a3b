import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { MAX_SIGNUPS_PER_ACTIVITY } from '@bunkside/rules/limits.js';
import { countSignupsByDay, sumTakings } from '../../../server/signups/statistics.js';
import { createActivity, createHostel, createStaff } from '../../support/factories.js';
import { createSignupFixture } from '../../support/signups.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const YEN_ACTIVITY = { currency: 'JPY', price: '1500' };

describe('staff entries', () => {
  test('may exceed capacity, with a warning', async () => {
    const { postEntry, getList } = await createSignupFixture(server, { capacity: 1 });
    assert.equal((await postEntry()).body.overCapacity, false);
    assert.equal((await postEntry()).body.overCapacity, true);
    assert.equal((await getList()).activity.signupCount, 2);
  });

  test('stop at the limit per activity, and name it', async () => {
    const { postEntry } = await createSignupFixture(server, { signup_count: MAX_SIGNUPS_PER_ACTIVITY });
    assert.match((await postEntry()).body.message, /at most 1000/);
  });

  test('are refused for a cancelled activity', async () => {
    const { postEntry } = await createSignupFixture(server, { status: 'cancelled' });
    assert.equal((await postEntry()).body.code, 'activity_cancelled');
  });

  test('keep the second request’s values in one row when clientId repeats', async () => {
    const { postEntry, getList } = await createSignupFixture(server);
    const clientId = randomUUID();
    await postEntry({ clientId, name: 'Bne' });
    await postEntry({ clientId, name: 'Ben' });
    const { activity, signups } = await getList();
    assert.deepEqual([activity.signupCount, signups.map(({ name }) => name)], [1, ['Ben']]);
  });

  test('keep both changes when two staff edit different fields at once', async () => {
    const { hostel, owner, postEntry, getList } = await createSignupFixture(server);
    const colleague = await createStaff(server, hostel);
    const path = `/signups/${(await postEntry()).body.id}`;
    await Promise.all([
      owner.put(path, { paid: true }),
      colleague.put(path, { note: 'Vegan', arrived: true }),
    ]);
    const [{ paid, note, arrived }] = (await getList()).signups;
    assert.deepEqual([paid, note, arrived], [true, 'Vegan', true]);
  });

  for (const [field, value] of [
    ['name', null],
    ['name', 'a\0b'],
    ['email', 'ben@'],
    ['paid', 'yes'],
    ['amountPaid', '-1'],
    ['amountPaid', '1,500'],
    ['amountPaid', '8.5051'],
    ['amountPaid', 1e30],
    ['note', ['text']],
    ['activityId', 7],
  ]) {
    test(`refuse ${JSON.stringify(value)} as ${field}`, async () => {
      const { postEntry } = await createSignupFixture(server);
      const { status, body } = await postEntry({ [field]: value });
      assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
    });
  }

  test('answer 404 to the staff of another hostel', async () => {
    const { activity, path, addSignedUpGuest, addWaitingGuest, getList } = await createSignupFixture(server, {
      capacity: 1,
    });
    await (await addSignedUpGuest({ paid: true })).delete(`${path}/signup`);
    const { signupId } = await addSignedUpGuest();
    const waitingGuest = await addWaitingGuest();
    const [refund] = (await getList()).refunds;
    const { owner } = await createHostel(server);
    const responses = await Promise.all([
      owner.get(`/signups?activityId=${activity.id}`),
      owner.get(`/signups/export?activityId=${activity.id}`),
      owner.post('/signups', { activityId: activity.id, name: 'Ben' }),
      owner.put(`/signups/${signupId}`, { paid: true }),
      owner.delete(`/signups/${signupId}`),
      owner.put(`/refunds/${refund.id}`, { status: 'kept' }),
      owner.post(`${path}/confirmations`),
      owner.post(`${path}/waitlist/${waitingGuest.id}/promote`),
    ]);
    for (const { status } of responses) assert.equal(status, 404);
  });
});

describe('payments', () => {
  test('stay 8.50 when "8,50" is saved, reopened and saved', async () => {
    const { owner, postEntry, getList } = await createSignupFixture(server);
    await postEntry({ paid: true, amountPaid: '8,50' });
    const [signup] = (await getList()).signups;
    assert.equal((await owner.put(`/signups/${signup.id}`, signup)).body.amountPaid, '8.50');
  });

  test('of JPY 1500 twice total 3000', async () => {
    const { postEntry, getList } = await createSignupFixture(server, YEN_ACTIVITY);
    await postEntry({ paid: true });
    await postEntry({ paid: true });
    assert.equal((await getList()).paidTotal, '3000');
  });

  test('count only while paid is on', async () => {
    const { postEntry, getList } = await createSignupFixture(server);
    await postEntry({ paid: true, amountPaid: '0.10' });
    await postEntry({ paid: false, amountPaid: '5' });
    assert.equal((await getList()).paidTotal, '0.10');
  });

  test('are validated in the activity’s currency, whatever the body names', async () => {
    const { postEntry } = await createSignupFixture(server, YEN_ACTIVITY);
    assert.equal((await postEntry({ amountPaid: '8.50', currency: 'EUR' })).status, 400);
  });

  test('that are not marked paid reset when the currency changes', async () => {
    const { activity, postEntry, getList } = await createSignupFixture(server);
    await postEntry({ amountPaid: '8.50' });
    await server.pool.query("UPDATE activities SET currency = 'JPY' WHERE id = $1", [activity.id]);
    assert.equal((await getList()).signups[0].amountPaid, '0');
  });

  for (const [query, totalName] of [
    ['', 'refundsDueTotal'],
    ['?refundStatus=refunded', 'refundedTotal'],
    ['?refundStatus=kept', 'keptTotal'],
  ]) {
    test(`move to ${totalName} on DELETE /signups/:id${query}`, async () => {
      const { owner, postEntry, getList } = await createSignupFixture(server);
      await owner.delete(`/signups/${(await postEntry({ paid: true })).body.id}${query}`);
      const list = await getList();
      assert.deepEqual([list.paidTotal, list[totalName]], ['0.00', '10.00']);
    });
  }

  test('leave refunds due once staff mark them refunded', async () => {
    const { owner, path, addSignedUpGuest, getList } = await createSignupFixture(server);
    await (await addSignedUpGuest({ paid: true })).delete(`${path}/signup`);
    await owner.put(`/refunds/${(await getList()).refunds[0].id}`, { status: 'refunded' });
    const { refundsDueTotal, refundedTotal } = await getList();
    assert.deepEqual([refundsDueTotal, refundedTotal], ['0.00', '10.00']);
  });
});

describe('the CSV export', () => {
  async function exportEntry(fields) {
    const { activity, owner, postEntry } = await createSignupFixture(server);
    await postEntry(fields);
    return (await owner.get(`/signups/export?activityId=${activity.id}`)).body;
  }

  test('keeps a name such as =1+1 as text', async () => {
    assert.match(await exportEntry({ name: '=1+1', paid: true }), /\r\n'=1\+1,,Paid,10\.00,EUR,No,/);
  });

  for (const note of ['4/2', '00351912345678']) {
    test(`keeps the note ${note} as text`, async () => {
      assert.match(await exportEntry({ note }), new RegExp(`,'${note},`));
    });
  }

  test('does not call a payer of a cancelled activity "Not paid"', async () => {
    const { activity, owner, path, postEntry } = await createSignupFixture(server);
    await postEntry({ paid: true });
    await owner.put(path, { status: 'cancelled' });
    assert.match((await owner.get(`/signups/export?activityId=${activity.id}`)).body, /Ben,,Cancelled,/);
  });

  test('quotes a note with a line break', async () => {
    assert.match(await exportEntry({ note: 'Vegan\n=1+1' }), /,"Vegan\n=1\+1",/);
  });

  test('lists refunds', async () => {
    const { activity, owner, postEntry } = await createSignupFixture(server);
    await owner.delete(`/signups/${(await postEntry({ paid: true })).body.id}`);
    assert.match(
      (await owner.get(`/signups/export?activityId=${activity.id}`)).body,
      /Ben,,Refund due,10\.00,EUR/,
    );
  });
});

describe('statistics', () => {
  const since = new Date(0);

  test('count sign-ups by the hostel’s calendar day', async () => {
    server.clock.set('2027-07-10T23:30:00Z');
    const { hostel, postEntry } = await createSignupFixture(server);
    await postEntry();
    const counts = await countSignupsByDay(server.pool, {
      hostelId: hostel.id,
      timezone: hostel.timezone,
      since,
    });
    assert.deepEqual(counts, [{ date: '2027-07-11', count: 1 }]);
  });

  test('sum paid seats and kept money per currency, without refunds due', async () => {
    const { hostel, owner, postEntry } = await createSignupFixture(server);
    const yenActivity = await createActivity(server, hostel, YEN_ACTIVITY);
    await postEntry({ paid: true, activityId: yenActivity.id });
    await postEntry({ paid: true });
    await owner.delete(`/signups/${(await postEntry({ paid: true })).body.id}?refundStatus=kept`);
    await owner.delete(`/signups/${(await postEntry({ paid: true })).body.id}`);
    assert.deepEqual(await sumTakings(server.pool, { hostelId: hostel.id, since }), [
      { currency: 'EUR', amount: '20.00' },
      { currency: 'JPY', amount: '1500' },
    ]);
  });
});
