import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  addActivity,
  addPaidSignup,
  createBoardFixture,
  getBoard,
  getNotices,
  putActivity,
  signUpNewGuests,
} from '../../support/activities.js';
import { createActivity, createGuest } from '../../support/factories.js';
import { uploadTestPhoto } from '../../support/photos.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const PIER = { label: 'North pier', lat: 38.7, lng: -9.15 };

async function createSignerFixture() {
  const { hostel, staff, guest } = await createBoardFixture(server);
  const activity = await addActivity(staff);
  const signer = await createGuest(server, hostel, { email: `${randomUUID()}@guest.example` });
  await signer.post(`/activities/${activity.id}/signup`);
  return { staff, guest, signer, activity };
}

describe('status changes', () => {
  const COLUMNS_BY_STATUS = {
    draft: { status: 'draft' },
    published: { status: 'published' },
    cancelled: { status: 'cancelled' },
    past: { status: 'published', start_at: '2027-07-01T20:00Z' },
  };
  const TRANSITIONS = [
    ['draft', 'published', 200],
    ['draft', 'cancelled', 409],
    ['draft', 'past', 409],
    ['published', 'cancelled', 200],
    ['published', 'draft', 409],
    ['published', 'past', 409],
    ['cancelled', 'published', 409],
    ['cancelled', 'draft', 409],
    ['past', 'published', 409],
    ['past', 'cancelled', 409],
  ];
  for (const [currentStatus, nextStatus, expectedStatusCode] of TRANSITIONS) {
    test(`${currentStatus} to ${nextStatus} answers ${expectedStatusCode}`, async () => {
      const { hostel, staff } = await createBoardFixture(server);
      const activity = await createActivity(server, hostel, COLUMNS_BY_STATUS[currentStatus]);
      assert.equal((await putActivity(staff, activity, { status: nextStatus })).status, expectedStatusCode);
    });
  }

  test('a past activity cannot be moved into the future', async () => {
    const { hostel, staff } = await createBoardFixture(server);
    const activity = await createActivity(server, hostel, COLUMNS_BY_STATUS.past);
    const response = await putActivity(staff, activity, { startAt: '2027-07-20T20:00' });
    assert.equal(response.body.code, 'invalid_state');
  });

  test('a draft whose time has passed cannot be published', async () => {
    const { staff } = await createBoardFixture(server);
    const draft = await addActivity(staff, { status: 'draft', startAt: '2027-07-01T20:00' });
    const response = await putActivity(staff, draft, { status: 'published' });
    assert.deepEqual(response.body.fields, {
      startAt: 'That time has already passed on Thu 1 Jul. Check the date.',
    });
  });
});

describe('editing', () => {
  test('concurrent changes to different fields are both kept', async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await addActivity(staff);
    await Promise.all([
      putActivity(staff, activity, { title: 'Bar crawl' }),
      putActivity(staff, activity, { price: '8,50' }),
    ]);
    assert.deepEqual(await getBoard(staff), [{ ...activity, title: 'Bar crawl', price: '8.50' }]);
  });

  test('a new start without an end keeps the duration', async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await addActivity(staff, { endAt: '2027-07-11T02:00' });
    const response = await putActivity(staff, activity, { startAt: '2027-07-12T10:00' });
    assert.equal(response.body.endAt, '2027-07-12T14:00:00+01:00');
  });

  test('lowering capacity under the count warns and drops nobody', async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await addActivity(staff, { capacity: 5 });
    await signUpNewGuests(server, activity, 3);
    const { body } = await putActivity(staff, activity, { capacity: 2 });
    assert.equal(body.warning, 'Sat 10 Jul is over capacity (3/2). Nobody has lost their seat.');
    assert.equal(body.signupCount, 3);
  });

  test('raising capacity gives the seat to a waiting guest', async () => {
    const { staff, guest } = await createBoardFixture(server);
    const activity = await addActivity(staff, { capacity: 1 });
    await signUpNewGuests(server, activity, 1);
    await guest.post(`/activities/${activity.id}/waitlist`);
    await putActivity(staff, activity, { capacity: 2 });
    assert.equal((await getBoard(guest))[0].signedUp, true);
  });

  test('a new price is announced to the signers', async () => {
    const { staff, guest } = await createBoardFixture(server);
    const activity = await addActivity(staff, { price: '8.50' });
    await guest.post(`/activities/${activity.id}/signup`);
    await putActivity(staff, activity, { price: '12' });
    const [{ body, notice }] = await getNotices(guest);
    assert.match(body, /New price: €12\.00\.$/);
    assert.equal(notice.forYou, true);
  });

  test('a new currency gives the price its decimals', async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await addActivity(staff, { price: '1500.00' });
    assert.equal((await putActivity(staff, activity, { currency: 'JPY' })).body.price, '1500');
  });

  test('a new currency never rounds the price', async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await addActivity(staff, { price: '8.50' });
    const response = await putActivity(staff, activity, { currency: 'JPY' });
    assert.deepEqual(response.body.fields, { price: '8.50 has too many decimals for JPY' });
  });

  test('the currency is fixed once someone has paid', async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await addActivity(staff);
    await addPaidSignup(staff, activity);
    assert.equal((await putActivity(staff, activity, { currency: 'USD' })).body.code, 'currency_fixed');
  });

  test('a removed photo is deleted', async () => {
    const { staff } = await createBoardFixture(server);
    const photoUrl = await uploadTestPhoto(staff);
    await putActivity(staff, await addActivity(staff, { photos: [photoUrl] }), { photos: [] });
    assert.equal((await staff.get(photoUrl)).status, 404);
  });
});

describe('notices', () => {
  test('a cancellation is marked only for signers', async () => {
    const { staff, guest, signer, activity } = await createSignerFixture();
    await putActivity(staff, activity, { status: 'cancelled' });
    const [message] = await getNotices(signer);
    assert.equal(message.body, 'Pub crawl on Sat 10 Jul at 22:00 is cancelled.');
    assert.deepEqual(message.notice, { kind: 'activity_cancelled', activityId: activity.id, forYou: true });
    assert.equal((await getNotices(guest))[0].notice.forYou, false);
  });

  test('cancelling twice succeeds and posts one notice', async () => {
    const { staff, signer, activity } = await createSignerFixture();
    await putActivity(staff, activity, { status: 'cancelled' });
    assert.equal((await putActivity(staff, activity, { status: 'cancelled' })).status, 200);
    assert.equal((await getNotices(signer)).length, 1);
  });

  test('a new time is announced with the old one', async () => {
    const { staff, signer, activity } = await createSignerFixture();
    await putActivity(staff, activity, { startAt: '2027-07-11T21:00' });
    const [message] = await getNotices(signer);
    assert.equal(
      message.body,
      'Pub crawl on Sat 10 Jul at 22:00 has changed. When: Sun 11 Jul, 21:00 – 23:00. Where: Reception.',
    );
  });

  test('a new meeting point is announced', async () => {
    const { staff, signer, activity } = await createSignerFixture();
    await putActivity(staff, activity, { meetingPoint: PIER });
    const [message] = await getNotices(signer);
    assert.deepEqual(message.notice, { kind: 'activity_moved', activityId: activity.id, forYou: true });
  });

  test('saving the same time and meeting point posts nothing', async () => {
    const { staff, signer, activity } = await createSignerFixture();
    assert.equal((await putActivity(staff, activity, { ...activity, title: 'Bar crawl' })).status, 200);
    assert.deepEqual(await getNotices(signer), []);
  });

  for (const changes of [{ status: 'cancelled' }, { meetingPoint: PIER }]) {
    test(`emailSigners mails a change of ${Object.keys(changes)}`, async () => {
      const { staff, signer, activity } = await createSignerFixture();
      await putActivity(staff, activity, { ...changes, emailSigners: true });
      assert.match((await server.mailbox.waitForMessage(signer.row.email)).subject, /Pub crawl/);
    });
  }

  test('a last-minute activity posts one card, even when the request is retried', async () => {
    const { staff, guest } = await createBoardFixture(server);
    const fields = { clientId: randomUUID(), startAt: '2027-07-08T22:00' };
    const activity = await addActivity(staff, fields);
    await addActivity(staff, fields);
    const notices = (await getNotices(guest)).map(({ notice }) => notice);
    assert.deepEqual(notices, [{ kind: 'activity_added', activityId: activity.id, forYou: false }]);
  });

  test('a last-minute draft posts its card only when it is published', async () => {
    const { staff, guest } = await createBoardFixture(server);
    const draft = await addActivity(staff, { status: 'draft', startAt: '2027-07-08T22:00' });
    assert.deepEqual(await getNotices(guest), []);
    await putActivity(staff, draft, { status: 'published' });
    assert.equal((await getNotices(guest)).length, 1);
  });
});

describe('deleting', () => {
  test('removes the activity', async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await addActivity(staff);
    assert.equal((await staff.delete(`/activities/${activity.id}`)).status, 204);
    assert.equal((await staff.get(`/activities/${activity.id}`)).status, 404);
  });

  test('tells signers in a notice without a link', async () => {
    const { staff, signer, activity } = await createSignerFixture();
    await staff.delete(`/activities/${activity.id}`);
    const [message] = await getNotices(signer);
    assert.deepEqual(message.notice, { kind: 'activity_cancelled', activityId: null, forYou: true });
  });

  test('is refused once someone has paid', async () => {
    const { staff } = await createBoardFixture(server);
    const activity = await addActivity(staff);
    await addPaidSignup(staff, activity);
    assert.equal((await staff.delete(`/activities/${activity.id}`)).body.code, 'has_payments');
  });

  test('deletes only the photos that no other activity uses', async () => {
    const { staff } = await createBoardFixture(server);
    const sharedUrl = await uploadTestPhoto(staff);
    const exclusiveUrl = await uploadTestPhoto(staff);
    await addActivity(staff, { photos: [sharedUrl] });
    const activity = await addActivity(staff, { photos: [sharedUrl, exclusiveUrl] });
    await staff.delete(`/activities/${activity.id}`);
    assert.equal((await staff.get(sharedUrl)).status, 200);
    assert.equal((await staff.get(exclusiveUrl)).status, 404);
  });
});
