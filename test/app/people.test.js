import { act, fireEvent, screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import Toast from 'react-native-simple-toast';
import { GUEST, OWNER, STAFF } from '../support/app/meFixtures';
import { fillField, pickDateTime, pressButton, renderApp } from '../support/app/renderApp';

const BEN = {
  id: '00000000-0000-4000-8000-0000000000b1',
  displayName: 'Ben',
  photoUrl: null,
  country: 'DE',
  interests: ['Hiking'],
  destinations: [],
};
const REPORT = {
  id: '00000000-0000-4000-8000-0000000000c1',
  reason: 'spam',
  note: null,
  createdAt: '2027-07-08T11:00:00+01:00',
  reporterName: 'Ana',
  subject: { id: BEN.id, role: 'guest', displayName: 'Ben', photoUrl: null, isCurrentGuest: true },
  message: {
    id: '00000000-0000-4000-8000-0000000000d1',
    body: 'Cheap watches',
    deleted: false,
    sentAt: '2027-07-08T10:00:00+01:00',
  },
};

function listRequestBodies(api, route) {
  return api.findRequests(route).map(({ body }) => body);
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

describe('the Profile tab', () => {
  test('a guest changes their departure date', async () => {
    const api = await renderApp({ me: GUEST, path: 'profile', routes: { 'PUT /me': GUEST } });
    await pressButton(/Mon 12 Jul/);
    await pickDateTime('Departure date', new Date(2027, 6, 15));
    await pressButton('Save');
    expect(listRequestBodies(api, 'PUT /me')).toEqual([{ departureDate: '2027-07-15' }]);
  });

  test('Delete my data keeps messages by default', async () => {
    const api = await renderApp({ me: GUEST, path: 'profile', routes: { 'DELETE /me': null } });
    await pressButton('Delete my data');
    await pressButton('Delete for good');
    expect(listRequestBodies(api, 'DELETE /me')).toEqual([{ eraseMessages: false }]);
  });

  test('Delete my data erases messages when asked to', async () => {
    const api = await renderApp({ me: GUEST, path: 'profile', routes: { 'DELETE /me': null } });
    await pressButton('Delete my data');
    await pressControl('switch', 'Erase my messages too');
    await pressButton('Delete for good');
    expect(listRequestBodies(api, 'DELETE /me')).toEqual([{ eraseMessages: true }]);
  });

  test('a failed Delete my data keeps the session', async () => {
    const api = await renderApp({ me: GUEST, path: 'profile' });
    await pressButton('Delete my data');
    api.isOffline = true;
    await pressButton('Delete for good');
    expect(Toast.show).toHaveBeenCalledWith("You're offline", Toast.LONG);
    expect(screen.getByText('Delete your data?')).toBeOnTheScreen();
  });

  test('Privacy opens the served page in the in-app browser', async () => {
    await renderApp({ me: GUEST, path: 'profile' });
    await pressButton('Privacy');
    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(
      'https://bunkside.example/privacy',
      expect.anything(),
    );
  });

  test('the tab badge adds open reports and waiting guests', async () => {
    const routes = { 'GET /reports': [REPORT], 'GET /guests': [{ ...BEN, status: 'waiting' }] };
    await renderApp({ me: OWNER, path: 'profile', routes });
    expect(await screen.findByLabelText('Profile, 2 new')).toBeOnTheScreen();
  });

  test('staff do not see the owner’s rows', async () => {
    await renderApp({ me: STAFF, path: 'profile' });
    await screen.findByText('Blocked words');
    expect(screen.queryByText('Guest access')).toBeNull();
  });
});

describe('the profile editor', () => {
  const renderEditor = (me) => renderApp({ me, path: 'edit-profile', routes: { 'PUT /me': me } });

  test('it sends only the changed fields', async () => {
    const api = await renderEditor(GUEST);
    await pressButton('Hiking');
    await pressButton('Save');
    expect(listRequestBodies(api, 'PUT /me')).toEqual([{ interests: ['Hiking'] }]);
  });

  test('it sends an empty list after the last interest is removed', async () => {
    const api = await renderEditor({ ...GUEST, interests: ['Hiking'] });
    await pressButton('Hiking');
    await pressButton('Save');
    expect(listRequestBodies(api, 'PUT /me')).toEqual([{ interests: [] }]);
  });

  test('it saves a destination that was typed but not added', async () => {
    const api = await renderEditor(GUEST);
    await fillField('Add a destination', ' Porto ');
    await pressButton('Save');
    expect(listRequestBodies(api, 'PUT /me')).toEqual([{ destinations: ['Porto'] }]);
  });

  test('it refuses a sixth destination beside the field', async () => {
    await renderEditor({ ...GUEST, destinations: ['Porto', 'Faro', 'Lagos', 'Braga', 'Évora'] });
    await fillField('Add a destination', 'Sintra');
    await pressButton('Add to next destinations');
    expect(await screen.findByText('You can have up to 5. Remove one first.')).toBeOnTheScreen();
  });

  test('staff change their name', async () => {
    const api = await renderEditor(STAFF);
    await fillField('Name', 'Samira');
    await pressButton('Save');
    expect(listRequestBodies(api, 'PUT /me')).toEqual([{ name: 'Samira' }]);
  });
});

describe('Who’s here', () => {
  const renderWhosHere = (routes) =>
    renderApp({
      me: GUEST,
      path: 'whos-here',
      routes: { 'GET /guests': [BEN], [`GET /guests/${BEN.id}`]: BEN, ...routes },
    });

  test('the nudge for an empty profile can be dismissed', async () => {
    await renderWhosHere();
    await pressButton('Not now');
    expect(screen.queryByText('Add interests')).toBeNull();
  });

  test('"Say hi" opens the chat with a greeting in the composer', async () => {
    await renderWhosHere();
    await pressButton(/Ben/);
    await pressButton('Say hi in the chat');
    expect(await screen.findByLabelText('Message')).toHaveProp('value', 'Hi Ben! ');
  });

  test('a guest reports a profile from its preview', async () => {
    const api = await renderWhosHere({ 'POST /reports': { id: REPORT.id } });
    await pressButton(/Ben/);
    await pressButton('Report');
    await pressControl('radio', 'Spam or a scam');
    await pressButton('Send report');
    expect(listRequestBodies(api, 'POST /reports')).toEqual([
      { guestId: BEN.id, reason: 'spam', note: null },
    ]);
  });
});

describe('safety screens', () => {
  test('a guest unblocks another', async () => {
    const route = `DELETE /guests/${BEN.id}/block`;
    const api = await renderApp({
      me: GUEST,
      path: 'blocked-guests',
      routes: { 'GET /blocks': [BEN], [route]: null },
    });
    await pressButton('Unblock Ben');
    expect(api.findRequests(route)).toHaveLength(1);
  });

  test('a guest reports someone whom they have blocked', async () => {
    const api = await renderApp({
      me: GUEST,
      path: 'blocked-guests',
      routes: { 'GET /blocks': [BEN], 'POST /reports': {} },
    });
    await pressButton('Report Ben');
    fireEvent.press(await screen.findByRole('radio', { name: 'Spam or a scam' }));
    await pressButton('Send report');
    expect(listRequestBodies(api, 'POST /reports')).toMatchObject([{ guestId: BEN.id, reason: 'spam' }]);
  });

  test('deleting a reported message resolves the report', async () => {
    const route = `POST /reports/${REPORT.id}/resolve`;
    const api = await renderApp({
      me: STAFF,
      path: 'reports',
      routes: { 'GET /reports': [REPORT], [route]: null },
    });
    await pressButton('Delete message');
    await pressButton('Delete for everyone');
    expect(listRequestBodies(api, route)).toEqual([{ deleteMessage: true }]);
  });

  test('a cancelled mute leaves the report open', async () => {
    const api = await renderApp({ me: STAFF, path: 'reports', routes: { 'GET /reports': [REPORT] } });
    await pressButton('Mute');
    await pressButton('Cancel');
    expect(api.findRequests(`POST /reports/${REPORT.id}/resolve`)).toEqual([]);
  });

  test('staff add a blocked word', async () => {
    const routes = { 'GET /blocked-words': [], 'POST /blocked-words': ['rat'] };
    const api = await renderApp({ me: STAFF, path: 'blocked-words', routes });
    await fillField('Word or phrase', 'rat');
    await pressButton('Block this word');
    expect(listRequestBodies(api, 'POST /blocked-words')).toEqual([{ word: 'rat' }]);
  });
});
