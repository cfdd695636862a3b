import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '@bunkside/rules/time.js';
import { createHostel } from '../../support/factories.js';
import { createSignupFixture } from '../../support/signups.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

/** Creates a cancelled activity that owes Ben 10 EUR. */
async function createRefundFixture() {
  const { owner, path, postEntry, getList } = await createSignupFixture(server);
  await postEntry({ paid: true });
  await owner.put(path, { status: 'cancelled' });
  const [refund] = (await getList()).refunds;
  return { owner, putStatus: (status) => owner.put(`/refunds/${refund.id}`, { status }) };
}

async function getRefundStatuses(staff) {
  return (await staff.get('/refunds')).body.map(({ status }) => status);
}

describe('GET /refunds', () => {
  test('gives the name, amount and activity of a refund', async () => {
    const { owner } = await createRefundFixture();
    const [{ name, amount, currency, activity }] = (await owner.get('/refunds')).body;
    assert.deepEqual([name, amount, currency, activity.title], ['Ben', '10.00', 'EUR', 'Pub crawl']);
  });

  test('keeps a due refund after its activity’s date', async () => {
    const { owner } = await createRefundFixture();
    server.clock.advance(10 * DAY_MS);
    assert.deepEqual(await getRefundStatuses(owner), ['due']);
  });

  test('keeps a refund that was just settled', async () => {
    const { owner, putStatus } = await createRefundFixture();
    await putStatus('refunded');
    assert.deepEqual(await getRefundStatuses(owner), ['refunded']);
  });

  test('drops a refund 24 hours after it was settled', async () => {
    const { owner, putStatus } = await createRefundFixture();
    await putStatus('kept');
    server.clock.advance(DAY_MS);
    assert.deepEqual(await getRefundStatuses(owner), []);
  });

  test('omits the refunds of another hostel', async () => {
    await createRefundFixture();
    const { owner } = await createHostel(server);
    assert.deepEqual(await getRefundStatuses(owner), []);
  });
});
