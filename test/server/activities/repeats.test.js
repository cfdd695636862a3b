import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { getDatePart } from '@bunkside/rules/time.js';
import {
  addActivity,
  addPaidSignup,
  createBoardFixture,
  getBoard,
  getNotices,
  getStoredStartTimes,
  postActivity,
  putActivity,
} from '../../support/activities.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const BEFORE_CLOCK_CHANGE = '2027-03-20T12:00:00Z';

function repeatDailyUntil(until) {
  return { weekdays: [1, 2, 3, 4, 5, 6, 7], until };
}

async function getBoardValues(person, fieldName) {
  return (await getBoard(person)).map((activity) => activity[fieldName]);
}

async function getBoardDates(person) {
  return (await getBoardValues(person, 'startAt')).map(getDatePart);
}

/** Creates a series at 22:00 on 10, 11 and 12 July. */
async function createSeriesFixture() {
  const fixture = await createBoardFixture(server);
  await addActivity(fixture.staff, { repeat: repeatDailyUntil('2027-07-12') });
  const [first, second, third] = await getBoard(fixture.staff);
  return { ...fixture, first, second, third };
}

describe('repeating', () => {
  test('adds the chosen weekdays up to and including the last date', async () => {
    const { staff } = await createBoardFixture(server);
    await addActivity(staff, { repeat: { weekdays: [2, 6], until: '2027-07-20' } });
    assert.deepEqual(await getBoardDates(staff), ['2027-07-10', '2027-07-13', '2027-07-17', '2027-07-20']);
  });

  test('a daily 22:00 in Lisbon is 22:00 UTC on 27 March 2027 and 21:00 UTC on the 28th', async () => {
    const { hostel, staff } = await createBoardFixture(server, { now: BEFORE_CLOCK_CHANGE });
    await addActivity(staff, { startAt: '2027-03-27T22:00', repeat: repeatDailyUntil('2027-03-28') });
    assert.deepEqual(await getStoredStartTimes(server, hostel), [
      '2027-03-27T22:00:00.000Z',
      '2027-03-28T21:00:00.000Z',
    ]);
  });

  test('a start that a clock change skips refuses the whole series by name', async () => {
    const { staff } = await createBoardFixture(server, { now: BEFORE_CLOCK_CHANGE });
    const response = await postActivity(staff, {
      startAt: '2027-03-26T01:30',
      repeat: repeatDailyUntil('2027-03-29'),
    });
    assert.match(response.body.message, /no 01:30 on Sun 28 Mar/);
    assert.deepEqual(await getBoard(staff), []);
  });

  test('an occurrence whose end a clock change skips keeps its duration', async () => {
    const { staff } = await createBoardFixture(server, { now: BEFORE_CLOCK_CHANGE });
    await addActivity(staff, {
      startAt: '2027-03-26T22:00',
      endAt: '2027-03-27T01:30',
      repeat: repeatDailyUntil('2027-03-27'),
    });
    assert.deepEqual(await getBoardValues(staff, 'endAt'), [
      '2027-03-27T01:30:00+00:00',
      '2027-03-28T02:30:00+01:00',
    ]);
  });

  test('each date has its own sign-ups', async () => {
    const { guest, second } = await createSeriesFixture();
    await guest.post(`/activities/${second.id}/signup`);
    assert.deepEqual(await getBoardValues(guest, 'signupCount'), [0, 1, 0]);
  });

  test('extending a series adds only the missing dates', async () => {
    const { staff, first } = await createSeriesFixture();
    await putActivity(staff, first, { repeat: repeatDailyUntil('2027-07-13') });
    assert.deepEqual(await getBoardDates(staff), ['2027-07-10', '2027-07-11', '2027-07-12', '2027-07-13']);
  });

  test('extending a series does not restore a deleted date', async () => {
    const { staff } = await createBoardFixture(server);
    await addActivity(staff, { repeat: { weekdays: [6], until: '2027-07-24' } });
    const [first, second] = await getBoard(staff);
    await staff.delete(`/activities/${second.id}`);
    await putActivity(staff, first, { repeat: { weekdays: [6], until: '2027-07-31' } });
    assert.deepEqual(await getBoardDates(staff), ['2027-07-10', '2027-07-24', '2027-07-31']);
  });

  test('a retry with the same clientId keeps the second repeat', async () => {
    const { staff } = await createBoardFixture(server);
    const clientId = randomUUID();
    await addActivity(staff, { clientId, repeat: repeatDailyUntil('2027-07-14') });
    await addActivity(staff, { clientId, repeat: repeatDailyUntil('2027-07-11') });
    assert.deepEqual(await getBoardDates(staff), ['2027-07-10', '2027-07-11']);
  });

  test('a last date more than 180 days away is refused', async () => {
    const { staff } = await createBoardFixture(server);
    const response = await postActivity(staff, { repeat: repeatDailyUntil('2999-01-01') });
    assert.match(response.body.fields['repeat.until'], /at most 180 days/);
  });

  test('a series cannot take a hostel past 1,000 upcoming activities', async () => {
    const { staff } = await createBoardFixture(server);
    const repeat = repeatDailyUntil('2027-12-31');
    for (let index = 0; index < 5; index += 1) await addActivity(staff, { repeat });
    assert.equal((await postActivity(staff, { repeat })).body.code, 'activity_limit');
  });
});

describe('changing a series', () => {
  test('a change applies to one date by default', async () => {
    const { staff, second } = await createSeriesFixture();
    await putActivity(staff, second, { capacity: 8 });
    assert.deepEqual(await getBoardValues(staff, 'capacity'), [null, 8, null]);
  });

  test('the scope "following" changes this and all later dates', async () => {
    const { staff, second } = await createSeriesFixture();
    await putActivity(staff, second, { capacity: 8, scope: 'following' });
    assert.deepEqual(await getBoardValues(staff, 'capacity'), [null, 8, 8]);
  });

  test('a later date keeps its own time when another field changes', async () => {
    const { staff, first, third } = await createSeriesFixture();
    await putActivity(staff, third, { startAt: '2027-07-12T18:00' });
    await putActivity(staff, first, { capacity: 8, scope: 'following' });
    assert.equal((await getBoard(staff))[2].startAt, '2027-07-12T18:00:00+01:00');
  });

  test('a later date keeps its own start time when the end changes', async () => {
    const { staff, first, third } = await createSeriesFixture();
    await putActivity(staff, third, { startAt: '2027-07-12T18:00' });
    await putActivity(staff, first, { endAt: '2027-07-10T22:30', scope: 'following' });
    const { startAt, endAt } = (await getBoard(staff))[2];
    assert.deepEqual([startAt, endAt], ['2027-07-12T18:00:00+01:00', '2027-07-12T18:30:00+01:00']);
  });

  test('a later date keeps its own times when the date changes', async () => {
    const { staff, second, third } = await createSeriesFixture();
    await putActivity(staff, third, { startAt: '2027-07-12T18:00', endAt: '2027-07-12T18:45' });
    await putActivity(staff, second, { startAt: '2027-07-13T22:00', scope: 'following' });
    const { startAt, endAt } = (await getBoard(staff))[2];
    assert.deepEqual([startAt, endAt], ['2027-07-14T18:00:00+01:00', '2027-07-14T18:45:00+01:00']);
  });

  test('a new wall time holds for later dates across a clock change', async () => {
    const { staff } = await createBoardFixture(server, { now: BEFORE_CLOCK_CHANGE });
    const first = await addActivity(staff, {
      startAt: '2027-03-27T22:00',
      repeat: repeatDailyUntil('2027-03-28'),
    });
    await putActivity(staff, first, { startAt: '2027-03-27T20:00', scope: 'following' });
    assert.deepEqual(await getBoardValues(staff, 'startAt'), [
      '2027-03-27T20:00:00+00:00',
      '2027-03-28T20:00:00+01:00',
    ]);
  });

  test('a new date shifts later dates by the same number of days', async () => {
    const { staff, second } = await createSeriesFixture();
    await putActivity(staff, second, { startAt: '2027-07-13T22:00', scope: 'following' });
    assert.deepEqual(await getBoardDates(staff), ['2027-07-10', '2027-07-13', '2027-07-14']);
  });

  test('a cancelled later date is left unchanged', async () => {
    const { staff, first, second } = await createSeriesFixture();
    const { body: cancelledActivity } = await putActivity(staff, second, { status: 'cancelled' });
    await putActivity(staff, first, { status: 'published', capacity: 8, scope: 'following' });
    assert.deepEqual((await staff.get('/activities?status=cancelled')).body, [cancelledActivity]);
  });

  test('cancelling this and later dates keeps the earlier ones', async () => {
    const { staff, second } = await createSeriesFixture();
    await putActivity(staff, second, { status: 'cancelled', scope: 'following' });
    assert.deepEqual(await getBoardDates(staff), ['2027-07-10']);
  });

  test('cancelling several dates posts one notice, marked for the signers of any of them', async () => {
    const { staff, guest, first, third } = await createSeriesFixture();
    await guest.post(`/activities/${third.id}/signup`);
    await putActivity(staff, first, { status: 'cancelled', scope: 'following' });
    const messages = await getNotices(guest);
    assert.deepEqual(
      messages.map(({ body, notice }) => [body, notice.forYou]),
      [['Pub crawl on Sat 10 Jul at 22:00 is cancelled. This also goes for 2 later dates.', true]],
    );
  });

  test('a series of drafts is published in one request', async () => {
    const { staff } = await createBoardFixture(server);
    const first = await addActivity(staff, { status: 'draft', repeat: repeatDailyUntil('2027-07-11') });
    await putActivity(staff, first, { status: 'published', scope: 'following' });
    assert.deepEqual(await getBoardDates(staff), ['2027-07-10', '2027-07-11']);
  });

  test('deleting this and later dates keeps the earlier ones', async () => {
    const { staff, second } = await createSeriesFixture();
    await staff.delete(`/activities/${second.id}?scope=following`);
    assert.deepEqual(await getBoardDates(staff), ['2027-07-10']);
  });

  test('no date is deleted when one of them has a payment', async () => {
    const { staff, first, third } = await createSeriesFixture();
    await addPaidSignup(staff, third);
    assert.equal((await staff.delete(`/activities/${first.id}?scope=following`)).status, 409);
    assert.equal((await getBoard(staff)).length, 3);
  });
});
