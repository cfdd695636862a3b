import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { HOUR_MS } from '@bunkside/rules/time.js';
import {
  addActivity,
  createBoardFixture,
  getBoard,
  getStoredStartTimes,
  postActivity,
  signUpNewGuests,
} from '../../support/activities.js';
import { createActivity, createHostel } from '../../support/factories.js';
import { uploadTestPhoto } from '../../support/photos.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const getTitles = (activities) => activities.map(({ title }) => title);

describe('creating an activity', () => {
  test('a title and a time publish a free two-hour activity at reception', async () => {
    const { hostel, staff } = await createBoardFixture(server);
    const { id, createdAt, ...activity } = await addActivity(staff);
    assert.deepEqual(activity, {
      hostelId: hostel.id,
      seriesId: null,
      title: 'Pub crawl',
      description: '',
      photos: [],
      startAt: '2027-07-10T22:00:00+01:00',
      endAt: '2027-07-11T00:00:00+01:00',
      meetingPoint: { label: 'Reception', lat: 38.71, lng: -9.14 },
      price: '0.00',
      currency: 'EUR',
      capacity: null,
      signupOpen: true,
      status: 'published',
      signupCount: 0,
      lastMinute: false,
      signedUp: false,
      amountPaid: null,
      othersWaiting: false,
      waitlistPosition: null,
      createdBy: staff.id,
    });
  });

  test('a price with a decimal comma is stored as a decimal string', async () => {
    const { staff } = await createBoardFixture(server);
    assert.equal((await addActivity(staff, { price: '8,50' })).price, '8.50');
  });

  test('a price takes the decimals of the hostel currency', async () => {
    const { staff } = await createBoardFixture(server, { currency: 'JPY' });
    assert.equal((await addActivity(staff, { price: 1500 })).price, '1500');
  });

  test('photos keep their order', async () => {
    const { staff } = await createBoardFixture(server);
    const photos = [await uploadTestPhoto(staff), await uploadTestPhoto(staff)];
    assert.deepEqual((await addActivity(staff, { photos })).photos, photos);
  });

  test('a photo of another hostel is refused', async () => {
    const { staff } = await createBoardFixture(server);
    const otherHostel = await createHostel(server);
    const response = await postActivity(staff, { photos: [await uploadTestPhoto(otherHostel.owner)] });
    assert.deepEqual(Object.keys(response.body.fields), ['photos']);
  });

  const INVALID_INPUTS = [
    ['title', { title: 'ab' }],
    ['title', { title: 'Pub\u0000crawl' }],
    ['photos', { photos: null }],
    ['startAt', { startAt: null }],
    ['startAt', { startAt: 1815253200000 }],
    ['startAt', { startAt: '2027-09-31T22:00' }],
    ['startAt', { startAt: '2027-07-07T22:00' }],
    ['endAt', { endAt: '2027-07-10T22:00' }],
    ['meetingPoint', { meetingPoint: 'Reception' }],
    ['meetingPoint.lat', { meetingPoint: { label: 'Pier', lat: 91, lng: 0 } }],
    ['price', { price: '-1' }],
    ['price', { price: '8.5', currency: 'JPY' }],
    ['currency', { price: 'ten', currency: 'EURO' }],
    ['capacity', { capacity: 0 }],
    ['capacity', { capacity: 1e20 }],
    ['status', { status: 'cancelled' }],
    ['repeat.weekdays', { repeat: { until: '2027-07-20' } }],
  ];
  for (const [fieldName, input] of INVALID_INPUTS) {
    test(`${JSON.stringify(input)} gets a message on ${fieldName}`, async () => {
      const { staff } = await createBoardFixture(server);
      const response = await postActivity(staff, input);
      assert.equal(response.status, 400);
      assert.deepEqual(Object.keys(response.body.fields), [fieldName]);
    });
  }

  test('a retry with the same clientId keeps one activity with the second values', async () => {
    const { staff } = await createBoardFixture(server);
    const clientId = randomUUID();
    await addActivity(staff, { clientId });
    await addActivity(staff, { clientId, title: 'Bar crawl' });
    assert.deepEqual(getTitles(await getBoard(staff)), ['Bar crawl']);
  });

  test('concurrent requests with the same clientId create one activity', async () => {
    const { staff } = await createBoardFixture(server);
    const clientId = randomUUID();
    await Promise.all(Array.from({ length: 5 }, () => addActivity(staff, { clientId })));
    assert.equal((await getBoard(staff)).length, 1);
  });
});

describe('hostel time', () => {
  test('22:00 on 10 July in Lisbon is stored as 21:00 UTC', async () => {
    const { hostel, staff } = await createBoardFixture(server);
    await addActivity(staff, { startAt: '2027-07-10T22:00' });
    assert.deepEqual(await getStoredStartTimes(server, hostel), ['2027-07-10T21:00:00.000Z']);
  });

  test('a space may separate the date and the time', async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await addActivity(staff, { startAt: '2027-07-10 22:00' });
    assert.equal(activity.startAt, '2027-07-10T22:00:00+01:00');
  });

  test('a time with another offset is returned with the hostel offset', async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await addActivity(staff, { startAt: '2027-07-11T07:00:00.000+10:00' });
    assert.equal(activity.startAt, '2027-07-10T22:00:00+01:00');
  });

  test('a wall time that a clock change skips is refused by name', async () => {
    const { staff } = await createBoardFixture(server, { now: '2027-03-20T12:00:00Z' });
    const response = await postActivity(staff, { startAt: '2027-03-28T01:30' });
    assert.match(response.body.fields.startAt, /no 01:30 on Sun 28 Mar/);
  });

  test('a wall time that occurs twice means the first', async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await addActivity(staff, { startAt: '2027-10-31T01:30' });
    assert.equal(activity.startAt, '2027-10-31T01:30:00+01:00');
  });
});

describe('the board', () => {
  test('lists only published activities, by start time', async () => {
    const { hostel, guest } = await createBoardFixture(server);
    await createActivity(server, hostel, { title: 'Later', start_at: '2027-07-12T10:00Z' });
    await createActivity(server, hostel, { title: 'Earlier', start_at: '2027-07-09T10:00Z' });
    await createActivity(server, hostel, { status: 'draft' });
    await createActivity(server, hostel, { status: 'cancelled' });
    assert.deepEqual(getTitles(await getBoard(guest)), ['Earlier', 'Later']);
  });

  test('keeps an activity that has started', async () => {
    const { staff, guest } = await createBoardFixture(server);
    await addActivity(staff);
    server.clock.set('2027-07-10T23:30:00+01:00');
    assert.deepEqual(getTitles(await getBoard(guest)), ['Pub crawl']);
  });

  test('drops an activity at its end, when its status becomes past', async () => {
    const { staff, guest } = await createBoardFixture(server);
    const activity = await addActivity(staff);
    server.clock.set(activity.endAt);
    assert.deepEqual(await getBoard(guest), []);
    assert.equal((await guest.get(`/activities/${activity.id}`)).body.status, 'past');
  });

  test('marks an activity as last minute only when created under 24 hours before its start', async () => {
    const { hostel, guest } = await createBoardFixture(server);
    await createActivity(server, hostel, { created_at: '2027-07-08T10:00Z', start_at: '2027-07-09T09:59Z' });
    await createActivity(server, hostel, { created_at: '2027-07-08T10:00Z', start_at: '2027-07-09T10:00Z' });
    const board = await getBoard(guest);
    assert.deepEqual(
      board.map(({ lastMinute }) => lastMinute),
      [true, false],
    );
  });

  test('sets signedUp only for the guest who signed up', async () => {
    const { staff, guest } = await createBoardFixture(server);
    const [signer] = await signUpNewGuests(server, await addActivity(staff), 1);
    assert.equal((await getBoard(signer))[0].signedUp, true);
    assert.equal((await getBoard(guest))[0].signedUp, false);
  });

  test('gives a waiting guest their position', async () => {
    const { staff, guest } = await createBoardFixture(server);
    const activity = await addActivity(staff, { capacity: 1 });
    const [, refusedGuest] = await signUpNewGuests(server, activity, 2);
    await refusedGuest.post(`/activities/${activity.id}/waitlist`);
    await guest.post(`/activities/${activity.id}/waitlist`);
    assert.equal((await getBoard(guest))[0].waitlistPosition, 2);
  });
});

describe('draft, past and cancelled activities', () => {
  for (const status of ['draft', 'cancelled']) {
    test(`staff can list ${status} activities`, async () => {
      const { hostel, staff } = await createBoardFixture(server);
      await createActivity(server, hostel);
      await createActivity(server, hostel, { title: 'Surf lesson', status });
      assert.deepEqual(getTitles((await staff.get(`/activities?status=${status}`)).body), ['Surf lesson']);
    });
  }

  test('past activities come latest first, 30 a page', async () => {
    const { hostel, staff } = await createBoardFixture(server);
    for (let number = 1; number <= 32; number += 1) {
      await createActivity(server, hostel, {
        title: `Tour ${number}`,
        start_at: new Date(Date.parse('2027-07-01') + number * HOUR_MS),
      });
    }
    const response = await staff.get('/activities?status=past&page=2');
    assert.deepEqual(getTitles(response.body), ['Tour 2', 'Tour 1']);
  });

  test('a guest cannot list drafts', async () => {
    const { guest } = await createBoardFixture(server);
    assert.equal((await guest.get('/activities?status=draft')).status, 403);
  });

  test('a draft is 404 for a guest', async () => {
    const { staff, guest } = await createBoardFixture(server);
    const draft = await addActivity(staff, { status: 'draft' });
    assert.equal((await guest.get(`/activities/${draft.id}`)).status, 404);
  });

  test('a repeated status parameter is refused', async () => {
    const { staff } = await createBoardFixture(server);
    assert.equal((await staff.get('/activities?status=past&status=draft')).status, 400);
  });
});

for (const method of ['GET', 'PUT', 'DELETE']) {
  test(`${method} of another hostel's activity is 404`, async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await createActivity(server, await createHostel(server));
    assert.equal((await staff.sendRequest(method, `/activities/${activity.id}`)).status, 404);
  });
}
