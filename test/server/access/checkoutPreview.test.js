import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@bunkside/rules/time.js';
import { createActivity, createGuest, createHostel, createStaff } from '../../support/factories.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const TEN_EUROS = { currency: 'EUR', amount: '10.00' };

async function createStay(hostelColumns) {
  const hostel = await createHostel(server, hostelColumns);
  const staff = await createStaff(server, hostel);
  const guest = await createGuest(server, hostel);
  const getPreview = async () => (await staff.get(`/guests/${guest.id}/checkout-preview`)).body;
  return { hostel, guest, getPreview };
}

async function createPaidSignup(hostel, guest, activityColumns) {
  const activity = await createActivity(server, hostel, activityColumns);
  const { body: signup } = await guest.post(`/activities/${activity.id}/signup`);
  return (await hostel.owner.put(`/signups/${signup.id}`, { paid: true })).body;
}

test('sums the payments for future activities by currency', async () => {
  const { hostel, guest, getPreview } = await createStay();
  await createPaidSignup(hostel, guest);
  await createPaidSignup(hostel, guest, { price: '5.00' });
  await createPaidSignup(hostel, guest, { price: '1500', currency: 'JPY' });
  assert.deepEqual((await getPreview()).refundTotals, [
    { currency: 'EUR', amount: '15.00' },
    { currency: 'JPY', amount: '1500' },
  ]);
});

test('omits a payment for an activity that has started', async () => {
  const { hostel, guest, getPreview } = await createStay();
  await createPaidSignup(hostel, guest);
  server.clock.advance(3 * DAY_MS);
  assert.deepEqual((await getPreview()).refundTotals, []);
});

test('counts the refund of a cancelled activity once', async () => {
  const { hostel, guest, getPreview } = await createStay();
  const { activityId } = await createPaidSignup(hostel, guest);
  await hostel.owner.put(`/activities/${activityId}`, { status: 'cancelled' });
  assert.deepEqual((await getPreview()).refundTotals, [TEN_EUROS]);
});

test('covers the new stay of a device that joined again', async () => {
  const { hostel, guest, getPreview } = await createStay();
  await guest.post('/me/leave');
  const rejoinedGuest = await createGuest(server, hostel, { device_hash: guest.row.device_hash });
  await createPaidSignup(hostel, rejoinedGuest);
  assert.deepEqual((await getPreview()).refundTotals, [TEN_EUROS]);
});

test('tells staff that approval is required', async () => {
  const { getPreview } = await createStay({ approval_required: true });
  assert.equal((await getPreview()).approvalRequired, true);
});
