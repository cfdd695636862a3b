import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { queryRow } from '../../../server/database/queries.js';
import {
  createAccount,
  createActivity,
  createGuest,
  createHostel,
  createStaff,
} from '../../support/factories.js';
import { createHttpClient } from '../../support/httpClient.js';
import { waitForEmptyQueue } from '../../support/jobs.js';
import { uploadTestPhoto } from '../../support/photos.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

function buildHostelBody(overrides) {
  return {
    name: `Hostel ${randomUUID()}`,
    city: 'Lisbon',
    address: '12 Harbour Street',
    lat: 38.71,
    lng: -9.14,
    reservationUrl: 'https://book.example/stay',
    timezone: 'Europe/Lisbon',
    currency: 'EUR',
    password: 'river42',
    ...overrides,
  };
}

async function postHostel(overrides) {
  const account = await createAccount(server);
  return account.post('/hostels', buildHostelBody(overrides));
}

function putHostel(hostel, changes, editor = hostel.owner) {
  return editor.put(`/hostels/${hostel.id}`, changes);
}

describe('POST /hostels', () => {
  test('makes the account the owner', async () => {
    const account = await createAccount(server);
    const { status, body } = await account.post('/hostels', buildHostelBody());
    const { role, hostelId } = server.context.tokens.verify(body.token);
    assert.equal(status, 201);
    assert.equal(body.hostel.ownerId, account.id);
    assert.deepEqual({ role, hostelId }, { role: 'owner', hostelId: body.hostel.id });
  });

  test('returns a token that reads the hostel', async () => {
    const { hostel, token } = (await postHostel()).body;
    const response = await createHttpClient(server.url, token).get(`/hostels/${hostel.id}`);
    assert.equal(response.body.name, hostel.name);
  });

  test('lets a guest join with the trimmed password', async () => {
    const { hostel } = (await postHostel({ password: ' harbour7 ' })).body;
    const response = await server.anonymous.post('/guest/join', {
      hostelId: hostel.id,
      password: 'harbour7',
      displayName: 'Ana',
    });
    assert.equal(response.body.membership.hostelId, hostel.id);
  });

  test('accepts latitude and longitude 0', async () => {
    const { lat, lng } = (await postHostel({ lat: 0, lng: 0 })).body.hostel;
    assert.deepEqual([lat, lng], [0, 0]);
  });

  test('refuses the same name in the same city, ignoring case and accents', async () => {
    await postHostel({ name: 'Casa Azul', city: 'São Paulo' });
    const { status, body } = await postHostel({ name: ' casa  azul', city: 'sao paulo' });
    assert.equal(status, 409);
    assert.match(body.fields.name, /already registered/);
  });

  test('accepts the same name in another city', async () => {
    await postHostel({ name: 'Casa Verde', city: 'Porto' });
    assert.equal((await postHostel({ name: 'Casa Verde', city: 'Faro' })).status, 201);
  });

  test('creates one hostel when an account sends two at once', async () => {
    const account = await createAccount(server);
    const bodies = [buildHostelBody({ city: 'Braga' }), buildHostelBody({ city: 'Braga' })];
    const responses = await Promise.all(bodies.map((body) => account.post('/hostels', body)));
    const { count } = await queryRow(server.pool, "SELECT count(*)::int FROM hostels WHERE city = 'Braga'");
    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
    assert.equal(count, 1);
  });

  const invalidValues = [
    ['name', 'A'],
    ['city', undefined],
    ['lat', 91],
    ['password', 'short'],
    ['reservationUrl', 'http://book.example'],
    ['website', 'javascript:alert(1)'],
    ['reviewUrl', 'https://user:secret@reviews.example'],
    ['timezone', 'Mars/Olympus'],
    ['currency', 'EURO'],
    ['checkoutTime', '25:00'],
    ['phones', '+351 210 000 000'],
  ];
  for (const [fieldName, value] of invalidValues) {
    test(`refuses ${fieldName} = ${JSON.stringify(value)} beside that field`, async () => {
      const { status, body } = await postHostel({ [fieldName]: value });
      assert.equal(status, 400);
      assert.deepEqual(Object.keys(body.fields), [fieldName]);
    });
  }
});

describe('GET /hostels/:hostelId', () => {
  test('holds neither the password hash nor the QR key', async () => {
    const hostel = await createHostel(server);
    const responseText = JSON.stringify((await hostel.owner.get(`/hostels/${hostel.id}`)).body);
    assert.ok(responseText.includes(hostel.name));
    assert.ok(!responseText.includes(hostel.password_hash));
    assert.ok(!responseText.includes(hostel.join_key));
  });

  test('gives the server time with the hostel offset', async () => {
    server.clock.set('2027-07-10T21:00:00Z');
    const hostel = await createHostel(server);
    const { body } = await hostel.owner.get(`/hostels/${hostel.id}`);
    assert.match(body.now, /^2027-07-10T22:0\d:\d\d\+01:00$/);
  });

  test('answers 404 to a guest of another hostel', async () => {
    const hostel = await createHostel(server);
    const otherGuest = await createGuest(server, await createHostel(server));
    assert.equal((await otherGuest.get(`/hostels/${hostel.id}`)).status, 404);
  });

  test('answers 403 to a guest who is waiting for approval', async () => {
    const hostel = await createHostel(server);
    const waitingGuest = await createGuest(server, hostel, { status: 'waiting' });
    assert.equal((await waitingGuest.get(`/hostels/${hostel.id}`)).status, 403);
  });
});

describe('PUT /hostels/:hostelId', () => {
  test('keeps the fields that are not sent', async () => {
    const hostel = await createHostel(server, { wifi_name: 'River' });
    const { body } = await putHostel(hostel, { promoCode: 'STAY10' });
    assert.deepEqual([body.promoCode, body.wifiName, body.phones], ['STAY10', 'River', hostel.phones]);
  });

  test('clears an optional field that is sent blank', async () => {
    const hostel = await createHostel(server, { wifi_name: 'River' });
    assert.equal((await putHostel(hostel, { wifiName: ' ' })).body.wifiName, null);
  });

  test('stores phones as typed and in order, without blanks or duplicates', async () => {
    const hostel = await createHostel(server);
    const { body } = await putHostel(hostel, { phones: ['(21) 000-0000 ext. 4', '', '112', '112'] });
    assert.deepEqual(body.phones, ['(21) 000-0000 ext. 4', '112']);
  });

  test('shows guests the guide sections in the order that staff sent', async () => {
    const hostel = await createHostel(server);
    const guest = await createGuest(server, hostel);
    const guideSections = [
      { title: 'Laundry', body: 'Basement.\nTokens at reception.' },
      { title: 'Breakfast', body: 'From 8.' },
    ];
    await putHostel(hostel, { guideSections }, await createStaff(server, hostel));
    assert.deepEqual((await guest.get(`/hostels/${hostel.id}`)).body.guideSections, guideSections);
  });

  test('ignores the settings that only the owner routes change', async () => {
    const hostel = await createHostel(server);
    const changes = { password: 'another1', joinKey: 'key', approvalRequired: true };
    await putHostel(hostel, changes, await createStaff(server, hostel));
    const { owner, ...expectedRow } = hostel;
    assert.deepEqual(
      await queryRow(server.pool, 'SELECT * FROM hostels WHERE id = $1', [hostel.id]),
      expectedRow,
    );
  });

  test('answers 403 to a guest', async () => {
    const hostel = await createHostel(server);
    assert.equal((await putHostel(hostel, { name: 'Mine' }, await createGuest(server, hostel))).status, 403);
  });

  test('refuses the name of another hostel in the city', async () => {
    const hostel = await createHostel(server);
    const otherHostel = await createHostel(server);
    assert.equal((await putHostel(hostel, { name: otherHostel.name })).body.code, 'hostel_exists');
  });

  test('moves the end of access to midnight in a new time zone', async () => {
    server.clock.set('2027-07-08T12:00:00Z');
    const hostel = await createHostel(server);
    const guest = await createGuest(server, hostel, { departure_date: '2027-07-12' });
    await putHostel(hostel, { timezone: 'Asia/Tokyo' });
    assert.equal((await guest.get('/me')).body.accessEndsAt, '2027-07-14T00:00:00+09:00');
  });

  test('answers 400 for a value of the wrong shape in any field', async () => {
    const hostel = await createHostel(server);
    const { id, ownerId, createdAt, now, ...fields } = (await putHostel(hostel, {})).body;
    for (const fieldName of Object.keys(fields)) {
      for (const value of [true, { a: 1 }, [[1]], [{ title: 1 }], 'a\0b', ['123\0']]) {
        const { status } = await putHostel(hostel, { [fieldName]: value });
        assert.equal(status, 400, `${fieldName} = ${JSON.stringify(value)}`);
      }
    }
  });
});

describe('the cover photo', () => {
  test('is deleted from storage when it is removed', async () => {
    const hostel = await createHostel(server);
    const coverPhotoUrl = await uploadTestPhoto(hostel.owner);
    assert.equal((await putHostel(hostel, { coverPhotoUrl })).body.coverPhotoUrl, coverPhotoUrl);
    await putHostel(hostel, { coverPhotoUrl: null });
    assert.equal((await server.anonymous.get(coverPhotoUrl)).status, 404);
  });

  test('cannot be an upload of another hostel', async () => {
    const otherHostel = await createHostel(server);
    const coverPhotoUrl = await uploadTestPhoto(otherHostel.owner);
    assert.equal((await putHostel(await createHostel(server), { coverPhotoUrl })).status, 400);
  });
});

describe('the reservation link email', () => {
  const reservationUrl = 'https://new.example/book';

  async function findOwnerMessages(hostel) {
    await waitForEmptyQueue(server);
    return server.mailbox.findMessages(hostel.owner.row.email);
  }

  test('tells the owner who changed the link, from what and to what', async () => {
    const hostel = await createHostel(server);
    await putHostel(hostel, { reservationUrl }, await createStaff(server, hostel, { name: 'Rui' }));
    const [{ text }] = await findOwnerMessages(hostel);
    for (const expectedText of ['Rui', reservationUrl, hostel.reservation_url])
      assert.ok(text.includes(expectedText));
  });

  test('is not sent when staff save the same link', async () => {
    const hostel = await createHostel(server);
    await putHostel(hostel, { reservationUrl: hostel.reservation_url }, await createStaff(server, hostel));
    assert.deepEqual(await findOwnerMessages(hostel), []);
  });

  test('is not sent for a change by the owner', async () => {
    const hostel = await createHostel(server);
    await putHostel(hostel, { reservationUrl });
    assert.deepEqual(await findOwnerMessages(hostel), []);
  });

  test('is bounded by a limit of 20 link saves an hour', async () => {
    const hostel = await createHostel(server);
    const staff = await createStaff(server, hostel);
    for (let count = 0; count < 20; count += 1) await putHostel(hostel, { reservationUrl }, staff);
    assert.equal((await putHostel(hostel, { reservationUrl }, staff)).status, 429);
  });
});

describe('GET /hostels/:hostelId/setup', () => {
  test('does not count a draft activity', async () => {
    const hostel = await createHostel(server);
    await createActivity(server, hostel, { status: 'draft' });
    const { body } = await hostel.owner.get(`/hostels/${hostel.id}/setup`);
    assert.deepEqual(body, { hasActivities: false, hasGuests: false });
  });

  test('reports the first activity and the first guest', async () => {
    const hostel = await createHostel(server);
    await createActivity(server, hostel);
    await createGuest(server, hostel);
    const { body } = await hostel.owner.get(`/hostels/${hostel.id}/setup`);
    assert.deepEqual(body, { hasActivities: true, hasGuests: true });
  });
});
