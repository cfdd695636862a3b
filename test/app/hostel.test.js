import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as WebBrowser from 'expo-web-browser';
import { AppState, Linking, Platform } from 'react-native';
import Toast from 'react-native-simple-toast';
import { HOSTEL } from '../support/app/hostelFixture';
import { ACCOUNT, createFakeToken, GUEST, OWNER, STAFF } from '../support/app/meFixtures';
import { fillField, pickDateTime, pressButton, renderApp } from '../support/app/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const UPDATE_ROUTE = `PUT /hostels/${HOSTEL.id}`;
const SETUP_ROUTE = `GET /hostels/${HOSTEL.id}/setup`;
const QUESTION = 'Did you extend your stay?';
const REVIEW_URL = 'https://reviews.example/river';

function listOpenedUrls() {
  return WebBrowser.openBrowserAsync.mock.calls.map(([url]) => url);
}

function emitAppState(appState) {
  const changeListeners = AppState.addEventListener.mock.calls.filter(
    ([eventName]) => eventName === 'change',
  );
  changeListeners.forEach(([, listener]) => listener(appState));
}

/** Makes the next in-app browser report as it does on the platform. Returns the function that closes it. */
function mockBrowserSession() {
  if (Platform.OS === 'android') return () => ['background', 'active'].forEach(emitAppState);
  let resolveSession;
  WebBrowser.openBrowserAsync.mockReturnValueOnce(
    new Promise((resolve) => {
      resolveSession = resolve;
    }),
  );
  return () => resolveSession({ type: 'cancel' });
}

async function reportExtension() {
  const closeBrowser = mockBrowserSession();
  await pressButton('Extend your stay');
  await act(async () => closeBrowser());
  await pressButton('Yes, I extended');
}

describe('Extend your stay', () => {
  test('check 12: passes a plain link to expo-web-browser unchanged', async () => {
    await renderApp({ me: GUEST });
    await pressButton('Extend your stay');
    expect(listOpenedUrls()).toEqual([HOSTEL.reservationUrl]);
  });

  test('fills in the dates for the nights on the stepper', async () => {
    const reservationUrl = 'https://book.example/?ref=app&checkin={checkin}&checkout={checkout}#rooms';
    await renderApp({ me: { ...GUEST, departureDate: '2027-12-31' }, hostel: { ...HOSTEL, reservationUrl } });
    await pressButton('More nights');
    await pressButton('Extend your stay');
    expect(listOpenedUrls()).toEqual([
      'https://book.example/?ref=app&checkin=2027-12-31&checkout=2028-01-02#rooms',
    ]);
  });

  test('asks about the extension only once the guest is back', async () => {
    await renderApp({ me: GUEST });
    const closeBrowser = mockBrowserSession();
    await pressButton('Extend your stay');
    expect(screen.queryByText(QUESTION)).toBeNull();
    await act(async () => closeBrowser());
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('sends the confirmed departure date', async () => {
    const api = await renderApp({ me: GUEST, routes: { 'POST /me/extension': '' } });
    await reportExtension();
    await pressButton('Confirm new date');
    expect(api.findRequests('POST /me/extension')[0].body).toEqual({ departureDate: '2027-07-13' });
  });

  test('asks for the hostel password past the 30-night cap', async () => {
    await renderApp({ me: { ...GUEST, maxDepartureDate: GUEST.departureDate } });
    await reportExtension();
    expect(await screen.findByLabelText('Hostel password')).toBeOnTheScreen();
  });

  test('refers a date more than 30 nights away to reception', async () => {
    await renderApp({ me: { ...GUEST, departureDate: '2027-08-07' } });
    const closeBrowser = mockBrowserSession();
    await pressButton('Extend your stay');
    await act(async () => closeBrowser());
    expect(screen.getByText(/ask reception to set your new date/)).toBeOnTheScreen();
  });

  test('asks nothing when the device has no browser', async () => {
    await renderApp({ me: GUEST });
    WebBrowser.openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));
    await pressButton('Extend your stay');
    await act(async () => emitAppState('active'));
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('says so and opens nothing when offline', async () => {
    const api = await renderApp({ me: GUEST });
    await screen.findByText('4 nights left');
    api.isOffline = true;
    await act(async () =>
      NetInfo.addEventListener.mock.calls.forEach(([listener]) => listener({ isConnected: false })),
    );
    await pressButton('Extend your stay');
    expect(Toast.show).toHaveBeenCalledWith("You're offline", Toast.LONG);
    expect(listOpenedUrls()).toEqual([]);
  });
});

describe('Info', () => {
  test('does not ask for a review before the last day', async () => {
    await renderApp({
      me: { ...GUEST, departureDate: '2027-07-09' },
      hostel: { ...HOSTEL, reviewUrl: REVIEW_URL },
    });
    await screen.findByText('1 night left');
    expect(screen.queryByText('Leave a review')).toBeNull();
  });

  test('opens and counts the review link on the last day', async () => {
    const api = await renderApp({
      me: { ...GUEST, departureDate: '2027-07-08' },
      hostel: { ...HOSTEL, reviewUrl: REVIEW_URL },
    });
    await pressButton('Leave a review');
    expect(listOpenedUrls()).toEqual([REVIEW_URL]);
    expect(api.findRequests('POST /me/link-opens')[0].body).toEqual({ link: 'review' });
  });

  test('copies the promo code', async () => {
    await renderApp({ me: GUEST, hostel: { ...HOSTEL, promoCode: 'STAY10' } });
    await pressButton('Copy promo code STAY10');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('STAY10');
  });

  test.each([
    [/\+351 210 000 000/, 'tel:+351210000000'],
    [/hello@riverhouse/, 'mailto:hello@riverhouse.example'],
    [
      'Directions',
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=38.71,-9.14',
        android: 'geo:0,0?q=38.71,-9.14(River%20House)',
      }),
    ],
  ])('the button %s opens %s', async (name, expectedUrl) => {
    await renderApp({ me: GUEST });
    await pressButton(name);
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('lets the owner hide the first steps', async () => {
    await renderApp({ me: OWNER, routes: { [SETUP_ROUTE]: { hasActivities: true, hasGuests: false } } });
    await pressButton('Hide these steps');
    expect(screen.queryByText('Get ready for guests')).toBeNull();
  });
});

describe('the hostel editor sends only what changed', () => {
  function renderEditor(path, hostel) {
    return renderApp({ me: STAFF, path, hostel, routes: { [UPDATE_ROUTE]: HOSTEL } });
  }

  async function saveChanges(api) {
    await pressButton('Save');
    return api.findRequests(UPDATE_ROUTE)[0].body;
  }

  test('for a new name', async () => {
    const api = await renderEditor('hostel');
    await pressButton(/Name and address/);
    await fillField('Hostel name', 'Harbour House');
    expect(await saveChanges(api)).toEqual({ name: 'Harbour House' });
  });

  test('for reordered phones', async () => {
    const api = await renderEditor('hostel/contacts', { ...HOSTEL, phones: ['111', '222'] });
    await pressButton('Move phone 2 up');
    expect(await saveChanges(api)).toEqual({ phones: ['222', '111'] });
  });

  test('for a link pasted without a scheme', async () => {
    const api = await renderEditor('hostel/links');
    await fillField('Reservation link', ' Book.example/{checkin} ');
    expect(await saveChanges(api)).toEqual({ reservationUrl: 'https://book.example/{checkin}' });
  });

  test('for a check-out time beside unchanged sections', async () => {
    const api = await renderEditor('hostel/guide', {
      ...HOSTEL,
      guideSections: [{ body: 'From 8.', title: 'Breakfast' }],
    });
    await pickDateTime('Check-out time', new Date(2027, 6, 8, 10, 30));
    expect(await saveChanges(api)).toEqual({ checkoutTime: '10:30' });
  });
});

test('Create hostel starts the owner’s session on Info', async () => {
  await renderApp({
    me: ACCOUNT,
    routes: {
      'GET /geocode': [{ label: '12 Harbour Street', lat: 38.71, lng: -9.14, city: 'Lisbon' }],
      'POST /hostels': { hostel: HOSTEL, token: createFakeToken(OWNER) },
      [SETUP_ROUTE]: { hasActivities: false, hasGuests: false },
    },
  });
  await fillField('Hostel name', 'River House');
  await fillField('Address', '12 Harbour');
  await pressButton(/12 Harbour Street/);
  await pressButton(/^Time zone:/);
  await fillField('Search', 'Reykjavik');
  await pressButton(/^Reykjavik, Iceland/);
  await pressButton(/^Currency:/);
  await fillField('Search', 'Iceland');
  await pressButton(/^ISK/);
  await fillField('Guest password', 'river42');
  await fillField('Reservation link', 'book.example');
  await pressButton('Create hostel');
  expect(await screen.findByText('Get ready for guests')).toBeOnTheScreen();
});
