import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createHostel, GUEST_PASSWORD } from '../../support/factories.js';
import { createPaidSignup, recordInsight } from '../../support/insightFactories.js';
import { useTestServer } from '../../support/useTestServer.js';

const ZERO_COUNTS = {
  guestsJoined: 0,
  reservationOpens: 0,
  extensions: 0,
  extensionNights: 0,
  reviewOpens: 0,
  signups: 0,
};
const server = await useTestServer();

beforeEach(() => server.clock.set('2027-07-10T20:00:00Z'));

async function getInsights(hostel, days = 7) {
  const response = await hostel.owner.get(`/insights?days=${days}`);
  return response.body;
}

test('a new hostel has a zero for every metric on each of the last 7 days', async () => {
  const dates = ['04', '05', '06', '07', '08', '09', '10'].map((day) => `2027-07-${day}`);

  const insights = await getInsights(await createHostel(server));

  assert.deepEqual(insights, {
    days: dates.map((date) => ({ date, ...ZERO_COUNTS })),
    totals: ZERO_COUNTS,
    takings: [],
  });
});

test('the period ends on today’s date in hostel time', async () => {
  const hostel = await createHostel(server, { timezone: 'Australia/Sydney' });

  const { days } = await getInsights(hostel, 30);

  assert.deepEqual([days[0].date, days.at(-1).date], ['2027-06-12', '2027-07-11']);
});

test('an event counts on its date in hostel time', async () => {
  const hostel = await createHostel(server, { timezone: 'America/Los_Angeles' });
  await recordInsight(server, hostel, { metric: 'guestsJoined', now: new Date('2027-07-09T03:00:00Z') });

  const { days } = await getInsights(hostel);

  assert.equal(days.find((day) => day.guestsJoined === 1).date, '2027-07-08');
});

test('concurrent increments add up', async () => {
  const hostel = await createHostel(server);

  await Promise.all(
    [1, 2, 3].map((amount) => recordInsight(server, hostel, { metric: 'extensionNights', amount })),
  );

  assert.deepEqual((await getInsights(hostel)).totals, { ...ZERO_COUNTS, extensionNights: 6 });
});

test('an event 7 days ago counts only in the 30-day total', async () => {
  const hostel = await createHostel(server);

  await recordInsight(server, hostel, { metric: 'reviewOpens', now: new Date('2027-07-03T12:00:00Z') });

  assert.equal((await getInsights(hostel, 7)).totals.reviewOpens, 0);
  assert.equal((await getInsights(hostel, 30)).totals.reviewOpens, 1);
});

test('sign-ups count from midnight of the first day in hostel time', async () => {
  const hostel = await createHostel(server);
  await createPaidSignup(server, hostel, { createdAt: '2027-07-03T23:59:00+01:00' });
  await createPaidSignup(server, hostel, { createdAt: '2027-07-04T00:00:00+01:00' });

  const { days } = await getInsights(hostel);

  assert.deepEqual(
    days.map(({ signups }) => signups),
    [1, 0, 0, 0, 0, 0, 0],
  );
});

test('takings are exact sums per currency', async () => {
  const hostel = await createHostel(server);
  await createPaidSignup(server, hostel, { amount: '0.10' });
  await createPaidSignup(server, hostel, { amount: '0.20' });
  await createPaidSignup(server, hostel, { amount: '1500', currency: 'JPY' });

  const { takings } = await getInsights(hostel);

  assert.deepEqual(takings, [
    { currency: 'EUR', amount: '0.30' },
    { currency: 'JPY', amount: '1500' },
  ]);
});

test('a guest who joins is counted', async () => {
  const hostel = await createHostel(server);

  await server.anonymous.post('/guest/join', {
    hostelId: hostel.id,
    password: GUEST_PASSWORD,
    displayName: 'Ana',
  });

  assert.equal((await getInsights(hostel)).totals.guestsJoined, 1);
});

test('another hostel’s counts and takings are left out', async () => {
  const otherHostel = await createHostel(server);
  await recordInsight(server, otherHostel, { metric: 'guestsJoined' });
  await createPaidSignup(server, otherHostel);

  const { totals, takings } = await getInsights(await createHostel(server));

  assert.deepEqual({ totals, takings }, { totals: ZERO_COUNTS, takings: [] });
});

for (const query of ['days=8', 'days=', 'days=week', 'days=7&days=30']) {
  test(`the query "${query}" answers 400`, async () => {
    const { owner } = await createHostel(server);

    assert.equal((await owner.get(`/insights?${query}`)).status, 400);
  });
}
