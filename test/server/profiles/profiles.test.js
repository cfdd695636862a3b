import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { DAY_MS } from '@bunkside/rules/time.js';
import {
  createAccount,
  createActivity,
  createGuest,
  createHostel,
  GUEST_PASSWORD,
} from '../../support/factories.js';
import { uploadTestPhoto } from '../../support/photos.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
let hostel;
let ana;

beforeEach(async () => {
  server.clock.set('2027-07-07T14:00:00Z');
  hostel = await createHostel(server);
  ana = await createGuest(server, hostel, {
    email: 'ana@guest.example',
    departure_date: '2027-07-12',
    joined_at: '2027-07-07T13:00:00Z',
    access_ends_at: '2027-07-13T23:00:00Z',
  });
});

async function listGuestNames(viewer) {
  const { body } = await viewer.get('/guests');
  return body.map(({ displayName }) => displayName).sort();
}

describe('GET /me', () => {
  test('a guest gets their membership in hostel time', async () => {
    assert.deepEqual((await ana.get('/me')).body, {
      id: ana.id,
      role: 'guest',
      hostelId: hostel.id,
      hostelName: hostel.name,
      status: 'active',
      active: true,
      displayName: 'Ana',
      email: 'ana@guest.example',
      photoUrl: null,
      country: null,
      interests: [],
      destinations: [],
      hidden: false,
      departureDate: '2027-07-12',
      joinedAt: '2027-07-07T14:00:00+01:00',
      accessEndsAt: '2027-07-14T00:00:00+01:00',
      maxDepartureDate: '2027-08-06',
      mutedUntil: null,
    });
  });

  test('a waiting guest reads their status', async () => {
    const waitingGuest = await createGuest(server, hostel, { status: 'waiting' });
    const { body } = await waitingGuest.get('/me');
    assert.deepEqual([body.status, body.active], ['waiting', false]);
  });

  test('an account without a hostel gets its record without the password hash', async () => {
    const account = await createAccount(server);
    assert.deepEqual((await account.get('/me')).body, {
      id: account.id,
      role: 'staff',
      hostelId: null,
      name: 'Sam',
      email: account.row.email,
      photoUrl: null,
    });
  });
});

describe('PUT /me', () => {
  test('it changes only the fields that are sent', async () => {
    const { body: before } = await ana.get('/me');
    const changes = { country: 'BR', interests: ['Hiking'], destinations: ['São Paulo'] };
    assert.deepEqual((await ana.put('/me', changes)).body, { ...before, ...changes });
  });

  test('it ignores fields that a guest may not set', async () => {
    const waitingGuest = await createGuest(server, hostel, { status: 'waiting' });
    const { body } = await waitingGuest.put('/me', { status: 'active', role: 'owner' });
    assert.deepEqual([body.status, body.role], ['waiting', 'guest']);
  });

  test('a blank email removes it', async () => {
    assert.equal((await ana.put('/me', { email: ' ' })).body.email, null);
  });

  test('tags that differ only in case or accents are stored once', async () => {
    const { body } = await ana.put('/me', { destinations: ['São Paulo', ' sao  paulo'] });
    assert.deepEqual(body.destinations, ['São Paulo']);
  });

  const createTags = (length) => Array.from({ length }, (_, index) => `Tag ${index}`);
  for (const [description, changes, fieldPath] of [
    ['a null name', { displayName: null }, 'displayName'],
    ['a name that imitates staff', { displayName: 'Ana (Staff)' }, 'displayName'],
    ['an unknown country', { country: 'Atlantis' }, 'country'],
    ['11 interests', { interests: createTags(11) }, 'interests'],
    ['6 destinations', { destinations: createTags(6) }, 'destinations'],
    ['interests that are not a list', { interests: 'hiking' }, 'interests'],
    ['a NUL character in an interest', { interests: ['a\u0000b'] }, 'interests[0]'],
    ['an impossible date', { departureDate: '2027-02-30' }, 'departureDate'],
  ]) {
    test(`it refuses ${description} beside its field`, async () => {
      const { status, body } = await ana.put('/me', changes);
      assert.deepEqual([status, Object.keys(body.fields)], [400, [fieldPath]]);
    });
  }

  test('a new departure date moves the end of access', async () => {
    const { body } = await ana.put('/me', { departureDate: '2027-07-20' });
    assert.equal(body.accessEndsAt, '2027-07-22T00:00:00+01:00');
  });

  test('a refused date leaves the rest of the profile unchanged', async () => {
    const { body } = await ana.put('/me', { displayName: 'Anita', departureDate: '2027-12-01' });
    assert.equal(body.code, 'invalid');
    assert.equal((await ana.get('/me')).body.displayName, 'Ana');
  });

  test('the hostel password renews the 30-night cap', async () => {
    server.clock.advance(5 * DAY_MS);
    const { body } = await ana.put('/me', { departureDate: '2027-08-09', password: GUEST_PASSWORD });
    assert.deepEqual([body.departureDate, body.maxDepartureDate], ['2027-08-09', '2027-08-11']);
  });

  test('a new name reaches the sign-up list', async () => {
    const activity = await createActivity(server, hostel);
    await ana.post(`/activities/${activity.id}/signup`);
    await ana.put('/me', { displayName: 'Anita' });
    const { body } = await hostel.owner.get(`/signups?activityId=${activity.id}`);
    assert.equal(body.signups[0].name, 'Anita');
  });

  test('replacing the photo deletes the previous one', async () => {
    const previousUrl = await uploadTestPhoto(ana);
    await ana.put('/me', { photoUrl: previousUrl });
    await ana.put('/me', { photoUrl: await uploadTestPhoto(ana) });
    assert.equal((await server.anonymous.get(previousUrl)).status, 404);
  });

  test('it refuses a photo that another guest uploaded', async () => {
    const ben = await createGuest(server, hostel);
    const { status } = await ana.put('/me', { photoUrl: await uploadTestPhoto(ben) });
    assert.equal(status, 400);
  });

  test('staff set their name and photo', async () => {
    const photoUrl = await uploadTestPhoto(hostel.owner);
    const { body } = await hostel.owner.put('/me', { name: 'Liv', photoUrl });
    assert.deepEqual([body.name, body.photoUrl], ['Liv', photoUrl]);
  });
});

describe('GET /guests', () => {
  test('a guest sees only the public fields of another guest', async () => {
    const ben = await createGuest(server, hostel, { hidden: true });
    const expected = {
      id: ana.id,
      displayName: 'Ana',
      photoUrl: null,
      country: null,
      interests: [],
      destinations: [],
    };
    assert.deepEqual((await ben.get('/guests')).body, [expected]);
    assert.deepEqual((await ben.get(`/guests/${ana.id}`)).body, expected);
  });

  test('staff also see the email and the departure date', async () => {
    const { body } = await hostel.owner.get(`/guests/${ana.id}`);
    assert.deepEqual([body.email, body.departureDate], ['ana@guest.example', '2027-07-12']);
  });

  test('hidden and waiting guests are listed for staff only', async () => {
    await createGuest(server, hostel, { display_name: 'Hidden', hidden: true });
    await createGuest(server, hostel, { display_name: 'Waiting', status: 'waiting' });
    assert.deepEqual(await listGuestNames(ana), ['Ana']);
    assert.deepEqual(await listGuestNames(hostel.owner), ['Ana', 'Hidden', 'Waiting']);
  });

  test('a hidden guest’s profile still opens by id', async () => {
    const hiddenGuest = await createGuest(server, hostel, { hidden: true });
    assert.equal((await ana.get(`/guests/${hiddenGuest.id}`)).status, 200);
  });

  test('a guest whose stay ran out is no longer listed', async () => {
    server.clock.advance(10 * DAY_MS);
    assert.deepEqual(await listGuestNames(hostel.owner), []);
  });

  test('a guest of another hostel answers 404', async () => {
    const otherGuest = await createGuest(server, await createHostel(server));
    assert.equal((await ana.get(`/guests/${otherGuest.id}`)).status, 404);
    assert.equal((await hostel.owner.get(`/guests/${otherGuest.id}`)).status, 404);
  });
});

test('a refused photo leaves the departure date of the same request unsaved', async () => {
  await ana.put('/me', { departureDate: '2027-07-15', photoUrl: await uploadTestPhoto(hostel.owner) });
  assert.equal((await ana.get('/me')).body.departureDate, '2027-07-12');
});
