import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Print from 'expo-print';
import * as WebBrowser from 'expo-web-browser';
import { Linking } from 'react-native';
import Toast from 'react-native-simple-toast';
import { createFakeJoin, JOIN_KEY } from '../support/app/fakeJoin';
import { HOSTEL } from '../support/app/hostelFixture';
import { GUEST, OWNER, STAFF } from '../support/app/meFixtures';
import { fillField, pickDateTime, pressButton, renderApp } from '../support/app/renderApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('../../app/services/printer', () => ({
  ...jest.requireActual('../../app/services/printer'),
  loadPrintableAsset: async () => 'data:,',
}));

const ACCESS_PATH = `/hostels/${HOSTEL.id}/access`;

function renderJoin(options) {
  const routes = {
    'GET /hostels': [HOSTEL],
    'POST /guest/scan': HOSTEL,
    'POST /guest/join': createFakeJoin('river42'),
    'GET /me': options?.me ?? GUEST,
  };
  return renderApp({ routes, ...options });
}

async function fillJoinForm(password) {
  await pressButton("I'm a guest");
  await pressButton('Hostel: Choose your hostel');
  await pressButton(/River House/);
  await fillField('Hostel password', password);
  await fillField('Your name', 'Ana');
}

function renderDesk(guest, routes) {
  return renderApp({
    me: STAFF,
    path: 'guests',
    routes: { 'GET /guests': [guest], 'GET /bars': [], ...routes },
  });
}

function renderGuestAccess(routes) {
  const settings = {
    hostelName: 'Bed & <Breakfast>',
    joinUrl: `https://bunkside.example/app/join#${JOIN_KEY}`,
    approvalRequired: false,
    listed: true,
    passwordChangedAt: '2027-07-01T09:00:00+01:00',
  };
  return renderApp({
    me: OWNER,
    path: 'guest-access',
    routes: { [`GET ${ACCESS_PATH}`]: settings, ...routes },
  });
}

test('joining sends the picked calendar date and a device id, and opens Info', async () => {
  const api = await renderJoin();
  await fillJoinForm('river42');
  await pickDateTime('When do you leave? (optional)', new Date(2027, 6, 12, 23, 30));

  await pressButton('Join');

  expect(await screen.findByText(HOSTEL.phones[0])).toBeOnTheScreen();
  expect(api.findRequests('POST /guest/join')[0].body).toMatchObject({
    departureDate: '2027-07-12',
    deviceUserId: expect.stringMatching(/^[\da-f-]{36}$/),
  });
});

test('the fifth wrong password locks the form with a countdown', async () => {
  await renderJoin();
  await fillJoinForm('river41');

  for (let attempt = 1; attempt <= 5; attempt += 1) await pressButton('Join');

  expect(screen.getByText('Try again in 10:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});

test('Join links to the community rules', async () => {
  await renderJoin({ path: 'join' });

  fireEvent.press(await screen.findByRole('link', { name: /community rules/ }));

  const [url] = WebBrowser.openBrowserAsync.mock.calls[0];
  expect(url).toBe('https://bunkside.example/rules');
});

test('a link with the app’s scheme joins with its key and no password', async () => {
  await renderJoin({ path: `join#${JOIN_KEY}` });
  await fillField('Your name', 'Ana');

  await pressButton('Join');

  expect(await screen.findByText(HOSTEL.phones[0])).toBeOnTheScreen();
});

test('a link that arrives while the app shows an ended stay opens Join with the hostel chosen', async () => {
  await renderJoin({ me: { ...GUEST, status: 'ended' } });
  await screen.findByRole('button', { name: 'Join again' });
  const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1);

  await act(async () => handleUrl({ url: `bunkside://app/join#${JOIN_KEY}` }));

  expect(await screen.findByText('Welcome to River House')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Join again' })).toBeOnTheScreen();
});

test('staff who scan the code keep their session', async () => {
  await renderJoin({ me: STAFF, path: `join#${JOIN_KEY}` });

  await pressButton('Back to Bunkside');

  expect(await screen.findByRole('button', { name: 'Edit hostel' })).toBeOnTheScreen();
});

test('a waiting guest who withdraws returns to Welcome', async () => {
  await renderApp({ me: { ...GUEST, status: 'waiting' }, routes: { 'DELETE /me': null } });

  await pressButton('Stop waiting');
  await pressButton('Withdraw my request');

  expect(await screen.findByRole('button', { name: "I'm a guest" })).toBeOnTheScreen();
});

test('a waiting guest who is declined is told so', async () => {
  const api = await renderApp({ me: { ...GUEST, status: 'waiting' } });
  await screen.findByText('Your request is at the desk');
  api.routes['GET /me'] = () => Promise.reject({ status: 401, code: 'stay_ended' });

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await screen.findByText('Please ask at reception')).toBeOnTheScreen();
});

test('a guest whom the owner signed out is told how to return', async () => {
  const routes = { 'GET /me': () => Promise.reject({ status: 401, code: 'session_ended' }) };

  await renderApp({ me: GUEST, routes });

  expect(await screen.findByText(/new password or QR code/)).toBeOnTheScreen();
});

test('the code of an unlisted hostel leads back to the hostel list', async () => {
  const routes = { 'POST /guest/scan': () => Promise.reject({ status: 403, code: 'hostel_unlisted' }) };
  await renderApp({ path: `join#${JOIN_KEY}`, routes });

  await pressButton('Choose another hostel');

  expect(await screen.findByRole('button', { name: 'Hostel: Choose your hostel' })).toBeOnTheScreen();
});

test('an ended stay offers Delete my data', async () => {
  const api = await renderApp({ me: { ...GUEST, status: 'ended' }, routes: { 'DELETE /me': null } });

  await pressButton('Delete my data');
  await pressButton('Delete for good');

  expect(api.findRequests('DELETE /me')).toHaveLength(1);
});

test('a departure date past the 30-night limit asks for the password', async () => {
  const api = await renderApp({ me: GUEST, path: 'profile', routes: { 'PUT /me': GUEST } });
  await pressButton(/Your departure date/);
  await pickDateTime('Departure date', new Date(2027, 7, 7));

  await fillField('Hostel password', 'river42');
  await pressButton('Save');

  expect(api.findRequests('PUT /me')[0].body).toEqual({ departureDate: '2027-08-07', password: 'river42' });
});

test('staff let a waiting guest in', async () => {
  const route = `POST /guests/${GUEST.id}/approve`;
  const api = await renderDesk({ ...GUEST, status: 'waiting' }, { [route]: null });

  await pressButton('Let in Ana');

  expect(api.findRequests(route)).toHaveLength(1);
});

test('staff change a departure date', async () => {
  const route = `PUT /guests/${GUEST.id}`;
  const api = await renderDesk(GUEST, { [route]: {} });
  await pressButton(/Ana/);

  await pickDateTime('Departure date', new Date(2027, 11, 31));
  await pressButton('Save date');

  expect(api.findRequests(route)[0].body).toEqual({ departureDate: '2027-12-31' });
});

test('staff check a guest out', async () => {
  const route = `POST /guests/${GUEST.id}/checkout`;
  const api = await renderDesk(GUEST, {
    [route]: null,
    [`GET /guests/${GUEST.id}/checkout-preview`]: { refundTotals: [], approvalRequired: false },
  });
  await pressButton(/Ana/);

  await pressButton('Check out');
  await pressButton('Check out now');

  expect(api.findRequests(route)).toHaveLength(1);
});

test('the desk’s search ignores accents', async () => {
  await renderDesk(GUEST, { 'GET /guests': [GUEST, { ...GUEST, id: 'other', displayName: 'Chloé' }] });

  await fillField('Search guests', 'chloe');

  expect(await screen.findByText('Chloé')).toBeOnTheScreen();
  expect(screen.queryByText('Ana')).toBeNull();
});

test('the owner changes the password and signs all guests out', async () => {
  const route = `PUT /hostels/${HOSTEL.id}/password`;
  const api = await renderGuestAccess({ [route]: {} });
  await pressButton(/Last changed 7 days ago/);

  await fillField('New guest password', ' harbour77 ');
  await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Sign all guests out' })));
  await pressButton('Change password');

  expect(api.findRequests(route)[0].body).toEqual({ password: 'harbour77', signOutGuests: true });
});

test('the poster goes to expo-print with a QR code and the escaped hostel name', async () => {
  await renderGuestAccess();

  await pressButton('Print poster');

  const [{ html }] = Print.printAsync.mock.calls[0];
  expect(html).toContain('<figure><svg');
  expect(html).toContain('Bed &#38; &#60;Breakfast&#62;');
});

test('closing the print dialog is not an error', async () => {
  Print.printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await renderGuestAccess();

  await pressButton('Print poster');

  expect(Print.printAsync).toHaveBeenCalled();
  expect(Toast.show).not.toHaveBeenCalled();
});
