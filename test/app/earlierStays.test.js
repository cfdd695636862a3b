import {
  addEarlierStay,
  countEarlierStays,
  deleteEarlierStays,
  forgetEarlierStays,
} from '../../app/services/earlierStays';
import { installFakeApi } from '../support/app/fakeApi';
import { createFakeJoin, JOIN_KEY } from '../support/app/fakeJoin';
import { HOSTEL } from '../support/app/hostelFixture';
import { createFakeToken, GUEST } from '../support/app/meFixtures';
import { fillField, pressButton, renderApp } from '../support/app/renderApp';

const EARLIER_TOKEN = 'earlier-token';

function listDeletedTokens(api) {
  return api.findRequests('DELETE /me').map(({ token }) => token);
}

async function openDeleteDataSheet() {
  const api = await renderApp({ me: GUEST, path: 'profile', routes: { 'DELETE /me': null } });
  await pressButton('Delete my data');
  return api;
}

beforeEach(async () => {
  await forgetEarlierStays();
  await addEarlierStay(EARLIER_TOKEN);
});

test('joining another hostel adds the previous stay to the earlier stays', async () => {
  await renderApp({
    me: { ...GUEST, hostelId: 'previous-hostel', status: 'ended' },
    path: `join#${JOIN_KEY}`,
    routes: { 'POST /guest/scan': HOSTEL, 'POST /guest/join': createFakeJoin('river42'), 'GET /me': GUEST },
  });

  await fillField('Your name', 'Ana');
  await pressButton('Join');

  expect(await countEarlierStays()).toBe(2);
});

test('Delete my data also deletes the stays at earlier hostels', async () => {
  const api = await openDeleteDataSheet();

  await pressButton('Delete for good');

  expect(listDeletedTokens(api)).toEqual([EARLIER_TOKEN, createFakeToken(GUEST)]);
});

test('a guest can delete earlier stays and keep the current one', async () => {
  const api = await openDeleteDataSheet();

  await pressButton('Delete only earlier stays');

  expect(listDeletedTokens(api)).toEqual([EARLIER_TOKEN]);
});

test('signing out of an ended stay discards the earlier tokens', async () => {
  await renderApp({ me: { ...GUEST, status: 'ended' } });

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await countEarlierStays()).toBe(0);
});

test('a stay that no longer exists counts as deleted', async () => {
  installFakeApi({ 'DELETE /me': () => Promise.reject({ status: 401, code: 'session_ended' }) });

  await deleteEarlierStays({});

  expect(await countEarlierStays()).toBe(0);
});

test('a failed deletion keeps the token for a retry', async () => {
  installFakeApi({}).isOffline = true;

  await expect(deleteEarlierStays({})).rejects.toMatchObject({ code: 'offline' });

  expect(await countEarlierStays()).toBe(1);
});
