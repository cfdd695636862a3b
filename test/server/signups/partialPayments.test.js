import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSignupFixture } from '../../support/signups.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

for (const [amountPaid, expectedStatus] of [
  ['5.00', 'Part paid'],
  ['8.50', 'Paid'],
  ['10.00', 'Paid'],
  ['0.00', 'Paid'],
]) {
  test(`the CSV status of a payment of ${amountPaid} towards 8.50 is "${expectedStatus}"`, async () => {
    const { owner, activity, postEntry } = await createSignupFixture(server, { price: '8.50' });
    await postEntry({ paid: true, amountPaid });
    const { body: csv } = await owner.get(`/signups/export?activityId=${activity.id}`);
    assert.match(csv, new RegExp(`Ben,,${expectedStatus},${amountPaid},EUR`));
  });
}

test('the paid total includes a partial payment', async () => {
  const { postEntry, getList } = await createSignupFixture(server, { price: '8.50' });
  await postEntry({ paid: true, amountPaid: '5' });
  assert.equal((await getList()).paidTotal, '5.00');
});
