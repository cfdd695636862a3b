import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Toast from 'react-native-simple-toast';
import { ACTIVITY as BASE_ACTIVITY } from '../support/app/activityFixture';
import { fakeChatServer } from '../support/app/fakeChatSocket';
import { GUEST, STAFF } from '../support/app/meFixtures';
import { fillField, pressButton, renderApp } from '../support/app/renderApp';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ACTIVITY = { ...BASE_ACTIVITY, capacity: 2, signupCount: 1 };
const SIGNUP = {
  id: '00000000-0000-4000-8000-000000000011',
  activityId: ACTIVITY.id,
  membershipId: null,
  name: 'Ben',
  email: 'ben@mail.example',
  paid: false,
  amountPaid: '0.00',
  note: null,
  arrived: false,
  stayEnded: false,
  confirmationSentAt: null,
  confirmationError: null,
};
const LIST = {
  activity: ACTIVITY,
  signups: [SIGNUP],
  refunds: [],
  waitlist: [],
  paidTotal: '0.00',
  refundsDueTotal: '0.00',
  keptTotal: '0.00',
};
const SIGN_UP_ROUTE = `POST /activities/${ACTIVITY.id}/signup`;
const UPDATE_ROUTE = `PUT /signups/${SIGNUP.id}`;

function readSharedFile() {
  return new File(shareAsync.mock.lastCall[0]).text();
}

describe('the Sign-ups screen', () => {
  function renderList(routes) {
    return renderApp({
      me: STAFF,
      path: `activities/${ACTIVITY.id}/signups`,
      routes: { 'GET /signups': LIST, 'POST /signups': SIGNUP, [UPDATE_ROUTE]: SIGNUP, ...routes },
    });
  }

  test('updates the paid total before the server answers', async () => {
    await renderList({ [UPDATE_ROUTE]: () => new Promise(() => {}) });
    const paidSwitch = await screen.findByRole('switch', { name: 'Paid: Ben' });
    await act(async () => {
      fireEvent.press(paidSwitch);
    });
    expect(await screen.findByLabelText('Paid total: €10.00')).toBeOnTheScreen();
  });

  test('sends only the edited field', async () => {
    const api = await renderList();
    await pressButton(/^Ben/);
    await fillField('Note (optional)', 'Room 4');
    await pressButton('Save');
    expect(api.findRequests(UPDATE_ROUTE)[0].body).toEqual({ note: 'Room 4' });
  });

  test('turns Paid on when an amount is typed', async () => {
    const api = await renderList();
    await pressButton(/^Ben/);
    await fillField('Amount paid (EUR)', '8,50');
    await pressButton('Save');
    expect(api.findRequests(UPDATE_ROUTE)[0].body).toEqual({ paid: true, amountPaid: '8.50' });
  });

  test('turns Paid off again when the typed amount is cleared', async () => {
    await renderList();
    await pressButton(/^Ben/);
    await fillField('Amount paid (EUR)', '8');
    await fillField('Amount paid (EUR)', '');
    expect(screen.getByRole('switch', { name: 'Paid' })).not.toBeChecked();
  });

  test('offers no confirmations once the activity has ended', async () => {
    const activity = {
      ...ACTIVITY,
      startAt: '2027-07-01T20:00:00+01:00',
      endAt: '2027-07-01T22:00:00+01:00',
    };
    await renderList({ 'GET /signups': { ...LIST, activity } });
    await screen.findByRole('button', { name: 'Add entry' });
    expect(screen.queryByRole('button', { name: 'Send confirmations' })).toBeNull();
  });

  test('warns before adding an entry to a full activity', async () => {
    const api = await renderList({ 'GET /signups': { ...LIST, activity: { ...ACTIVITY, capacity: 1 } } });
    await pressButton('Add entry');
    await fillField('Name', 'Cleo');
    expect(screen.getByText('One more makes 2 people for 1 seat.')).toBeOnTheScreen();
    await pressButton('Add anyway');
    expect(api.findRequests('POST /signups')[0].body).toMatchObject({
      name: 'Cleo',
      activityId: ACTIVITY.id,
    });
  });

  test('hides paid entries under the Unpaid filter', async () => {
    await renderList({ 'GET /signups': { ...LIST, signups: [{ ...SIGNUP, paid: true }] } });
    await pressButton('Unpaid 0');
    expect(await screen.findByText('Everyone has paid')).toBeOnTheScreen();
  });

  test('hides entries that do not match the search', async () => {
    await renderList();
    await fillField('Search sign-ups', 'cleo');
    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('shares the CSV as a file', async () => {
    await renderList({ 'GET /signups/export': 'Name\r\nBen\r\n' });
    await pressButton('More options');
    await pressButton(/Export as CSV/);
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/pub-crawl-2027-07-10\.csv$/), {
      mimeType: 'text/csv',
    });
    expect(await readSharedFile()).toContain('Name\r\nBen\r\n');
  });

  test('deletes the exported CSV when the session ends', async () => {
    await renderList({ 'GET /signups/export': 'Name\r\nBen\r\n' });
    await pressButton('More options');
    await pressButton(/Export as CSV/);
    await fakeChatServer.emitFrames({ type: 'error', code: 'session_ended' });
    await screen.findByText('Staff sign-in');
    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });
});

describe('refunds on the board', () => {
  const REFUND = {
    id: '00000000-0000-4000-8000-000000000012',
    name: 'Ben',
    amount: '8.50',
    currency: 'EUR',
    reason: 'activity_cancelled',
    status: 'due',
    activity: { title: ACTIVITY.title, startAt: ACTIVITY.startAt },
  };
  const SETTLE_ROUTE = `PUT /refunds/${REFUND.id}`;

  function renderBoard(refunds) {
    return renderApp({
      me: STAFF,
      path: 'activities',
      routes: { 'GET /refunds': refunds, [SETTLE_ROUTE]: REFUND },
    });
  }

  test('are totalled per currency', async () => {
    await renderBoard([REFUND, REFUND, { ...REFUND, amount: '1500', currency: 'JPY' }]);
    expect(await screen.findByText('Refunds due: €17.00 + ¥1,500')).toBeOnTheScreen();
  });

  test('count only while they are due', async () => {
    await renderBoard([REFUND, { ...REFUND, status: 'refunded' }]);
    expect(await screen.findByText('Refunds due: €8.50')).toBeOnTheScreen();
  });

  test('lead to a list where staff settle them', async () => {
    const api = await renderBoard([REFUND]);
    await pressButton(/Refunds due/);
    await pressButton('Refunded');
    expect(api.findRequests(SETTLE_ROUTE)[0].body).toEqual({ status: 'refunded' });
  });
});

describe('a guest on the activity detail', () => {
  function renderDetail(activity, routes) {
    return renderApp({
      me: GUEST,
      path: `activities/${activity.id}`,
      routes: { [`GET /activities/${activity.id}`]: () => ({ ...activity }), ...routes },
    });
  }

  test('keeps the seat after a double tap on Sign up', async () => {
    const activity = { ...ACTIVITY };
    const api = await renderDetail(activity, {
      [SIGN_UP_ROUTE]: () => ({ ...Object.assign(activity, { signedUp: true }) }),
    });
    await pressButton('Sign up');
    await pressButton('Cancel');
    expect(api.findRequests(`DELETE /activities/${ACTIVITY.id}/signup`)).toEqual([]);
  });

  test('sees why a sign-up was refused', async () => {
    const conflict = { status: 409, code: 'activity_full', message: 'Activity full' };
    await renderDetail(ACTIVITY, { [SIGN_UP_ROUTE]: () => Promise.reject(conflict) });
    await pressButton('Sign up');
    expect(Toast.show).toHaveBeenCalledWith('Activity full', Toast.LONG);
  });

  async function pressAddToCalendar(systemVersion) {
    await renderDetail({ ...ACTIVITY, signedUp: true });
    const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);
    await pressButton('Add to calendar');
    versionSpy.mockRestore();
  }

  test('Add to calendar opens the system’s event form without asking for a permission', async () => {
    await pressAddToCalendar('17.0');
    expect(createEventInCalendarAsync.mock.lastCall[0]).toMatchObject({
      title: 'Pub crawl',
      startDate: new Date('2027-07-10T21:00:00Z'),
      endDate: new Date('2027-07-10T23:00:00Z'),
      location: 'Reception',
    });
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  });

  test('only iOS 16 offers Settings when the calendar permission is denied', async () => {
    await pressAddToCalendar('16.4');
    expect(screen.queryAllByText('Allow calendar access')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});
