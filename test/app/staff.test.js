import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { useLinkingURL } from 'expo-linking';
import { Share } from 'react-native';
import Toast from 'react-native-simple-toast';
import { loadStoredSession } from '../../app/store/sessionPersistence';
import { fakeChatServer } from '../support/app/fakeChatSocket';
import { HOSTEL } from '../support/app/hostelFixture';
import { ACCOUNT, createFakeToken, GUEST, OWNER, STAFF } from '../support/app/meFixtures';
import { fillField, pressButton, renderApp } from '../support/app/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), useLinkingURL: jest.fn() }));

const STAFF_TOKEN = createFakeToken(STAFF);
const ROTATED_TOKEN = `${STAFF_TOKEN}-rotated`;
const TIAGO = { userId: 'tiago', role: 'staff', name: 'Tiago', email: 'tiago@riverhouse.example' };
const INVITE = {
  id: 'invite',
  code: 'ABCD2345',
  expiresAt: '2027-07-15T12:00:00+01:00',
  url: 'https://bunkside.example/app/staff-sign-up#invite=ABCD2345',
};
const COUNTS = {
  guestsJoined: 9,
  signups: 5,
  reservationOpens: 4,
  reviewOpens: 1,
  extensions: 2,
  extensionNights: 3,
};
const INSIGHTS = {
  days: [{ date: '2027-07-08', ...COUNTS }],
  totals: COUNTS,
  takings: [{ currency: 'EUR', amount: '20.00' }],
};

function openLink(path, routes) {
  useLinkingURL.mockReturnValue(`bunkside://app/${path}`);
  return renderApp({ path, routes: { 'GET /me': STAFF, ...routes } });
}

function openStaffManagement(routes) {
  const members = [{ ...OWNER, userId: OWNER.id }, TIAGO];
  return renderApp({
    me: OWNER,
    path: 'staff',
    routes: { 'GET /staff': members, 'GET /invites': [INVITE], ...routes },
  });
}

function openInsights() {
  return renderApp({ me: OWNER, path: 'insights', routes: { 'GET /insights': INSIGHTS } });
}

async function submitSignIn() {
  await fillField('Email', STAFF.email);
  await fillField('Password', 'a good password');
  await pressButton('Sign in');
}

async function submitPasswordChange(handler) {
  await renderApp({ me: STAFF, path: 'profile', routes: { 'PUT /me/password': handler } });
  await pressButton('Change password');
  await fillField('Current password', 'a good password');
  await fillField('New password', 'a new password');
  await pressButton('Save password');
}

async function getStoredToken() {
  return (await loadStoredSession())?.token;
}

beforeEach(() => {
  useLinkingURL.mockReturnValue(null);
});

test('signing in stores the token', async () => {
  await openLink('staff-sign-in', { 'POST /staff/signin': { token: STAFF_TOKEN } });

  await submitSignIn();

  expect(await getStoredToken()).toBe(STAFF_TOKEN);
});

test('a refused sign-in shows the reason and keeps the form', async () => {
  const error = { status: 401, code: 'incorrect_credentials', message: 'Incorrect email or password' };
  await openLink('staff-sign-in', { 'POST /staff/signin': () => Promise.reject(error) });

  await submitSignIn();

  expect(Toast.show).toHaveBeenCalledWith(error.message, Toast.LONG);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(STAFF.email);
});

test('signing up from an invite link sends its code', async () => {
  const api = await openLink('staff-sign-up#invite=ABCD2345', {
    'POST /staff/signup': { token: STAFF_TOKEN },
  });

  await fillField('Your name', 'Sam');
  await fillField('Email', STAFF.email);
  await fillField('Password', 'a good password');
  await pressButton('Create account');

  expect(api.findRequests('POST /staff/signup')[0].body.inviteCode).toBe('ABCD2345');
});

test('the reset request starts from the email typed for sign-in', async () => {
  const api = await openLink('staff-sign-in', { 'POST /staff/forgot-password': '' });

  await fillField('Email', STAFF.email);
  await pressButton('Forgotten your password?');
  await pressButton('Email me a link');

  expect(api.findRequests('POST /staff/forgot-password')[0].body).toEqual({ email: STAFF.email });
});

test('a reset link sends its token with the new password', async () => {
  const api = await openLink('reset-password#token=secret', {
    'POST /staff/check-reset-link': { email: STAFF.email },
    'POST /staff/reset-password': { token: STAFF_TOKEN },
  });

  await fillField('New password', 'a new password');
  await pressButton('Save and sign in');

  expect(api.findRequests('POST /staff/reset-password')[0].body).toEqual({
    token: 'secret',
    password: 'a new password',
  });
});

test('an expired reset link says so before asking for a password', async () => {
  await openLink('reset-password#token=expired', {
    'POST /staff/check-reset-link': () => Promise.reject({ status: 400, code: 'invalid_reset_link' }),
  });

  expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
});

test.each([
  ['a guest', GUEST],
  ['an account without a hostel', ACCOUNT],
])('an invite link opened by %s fills in its code', async (description, me) => {
  const path = 'staff-sign-up#invite=ABCD2345';
  useLinkingURL.mockReturnValue(`bunkside://app/${path}`);

  await renderApp({ me, path });

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
});

test('redeeming an invite replaces the account’s token', async () => {
  await renderApp({ me: ACCOUNT, routes: { 'POST /invites/redeem': { token: STAFF_TOKEN } } });

  await pressButton(/I have an invite code/);
  await fillField('Invite code', 'abcd 2345');
  await pressButton('Join the team');

  expect(await getStoredToken()).toBe(STAFF_TOKEN);
});

test('changing the password stores the new token', async () => {
  await submitPasswordChange({ token: ROTATED_TOKEN });

  expect(await getStoredToken()).toBe(ROTATED_TOKEN);
});

test('the socket’s session_ended is ignored while a password change is in flight', async () => {
  let resolveResponse;
  await submitPasswordChange(() => new Promise((resolve) => (resolveResponse = resolve)));

  await fakeChatServer.emitFrames({ type: 'error', code: 'session_ended' });
  await act(async () => resolveResponse({ token: ROTATED_TOKEN }));

  expect(Toast.show.mock.calls).toEqual([['Password changed', Toast.LONG]]);
});

test('a password change that is refused with session_ended signs out', async () => {
  await submitPasswordChange(() => Promise.reject({ status: 401, code: 'session_ended' }));

  expect(await getStoredToken()).toBeUndefined();
});

test('signing out removes the stored token', async () => {
  await renderApp({ me: STAFF, path: 'profile' });

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await getStoredToken()).toBeUndefined();
});

test('deleting the account removes the stored token', async () => {
  await renderApp({ me: STAFF, path: 'profile', routes: { 'DELETE /me': '' } });

  await pressButton('Delete my account');
  await fillField('Password', 'a good password');
  await pressButton('Delete for good');

  expect(await getStoredToken()).toBeUndefined();
});

test('a new invite goes to the system share sheet with its link', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openStaffManagement({ 'POST /invites': INVITE });

  await pressButton('Invite someone');
  await pressButton('Share invite');

  expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(INVITE.url) });
});

test('an invite code is copied to the clipboard', async () => {
  await openStaffManagement();

  await pressButton(/ABCD 2345/);
  await pressButton('Copy code');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('ABCD2345');
});

test('an invite is revoked after a confirmation', async () => {
  const api = await openStaffManagement({ 'DELETE /invites/invite': '' });

  await pressButton(/ABCD 2345/);
  await pressButton('Revoke');
  await pressButton('Revoke invite');

  expect(api.findRequests('DELETE /invites/invite')).toHaveLength(1);
});

test('a staff member is removed after a confirmation', async () => {
  const api = await openStaffManagement({ 'DELETE /staff/tiago': '' });

  await pressButton(/Tiago/);
  await pressButton('Remove from staff');
  await pressButton('Yes, remove them');

  expect(api.findRequests('DELETE /staff/tiago')).toHaveLength(1);
});

test('ownership is transferred to the chosen staff member', async () => {
  const api = await openStaffManagement({ 'POST /staff/tiago/ownership': '' });

  await pressButton(/Transfer ownership/);
  await pressButton(/tiago@riverhouse/);
  await pressButton('Make them the owner');

  expect(api.findRequests('POST /staff/tiago/ownership')).toHaveLength(1);
});

test('a wrong hostel name does not close the hostel', async () => {
  const api = await openStaffManagement();

  await pressButton(/Close the hostel/);
  await fillField('Hostel name', 'River');
  await pressButton('Close and erase everything');

  expect(screen.getByText('That doesn’t match the hostel’s name')).toBeOnTheScreen();
  expect(api.findRequests(`DELETE /hostels/${HOSTEL.id}`)).toEqual([]);
});

test('Insights charts the chosen metric', async () => {
  await openInsights();

  await pressButton('Extra nights: 3, reported by guests');

  expect(screen.getByLabelText('Extra nights by day. Best day: 3 on Thu 8 Jul')).toBeOnTheScreen();
});

test('Insights loads the chosen period', async () => {
  const api = await openInsights();

  await pressButton('Last 30 days');

  expect(api.findRequests('GET /insights').at(-1).params).toEqual({ days: 30 });
});
