import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../app/App';
import { storeSession } from '../../../app/store/sessionPersistence';
import { installFakeApi } from './fakeApi';
import { HOSTEL } from './hostelFixture';
import { createFakeToken } from './meFixtures';

/** Renders the whole app for `me` (signed out when omitted), opened by a link to `path`. Returns the fake API. */
export async function renderApp({ me, path, hostel = HOSTEL, routes } = {}) {
  const api = installFakeApi({
    'GET /health': { status: 'ok' },
    'GET /me': me,
    [`GET /hostels/${hostel.id}`]: hostel,
    'GET /activities': [],
    'GET /places': [],
    'GET /guests': [],
    'GET /messages': [],
    'GET /messages/pinned': [],
    ...routes,
  });
  await AsyncStorage.clear();
  await storeSession({ token: me && createFakeToken(me), stayStatus: me?.status });
  Linking.getInitialURL.mockResolvedValue(path ? `bunkside://app/${path}` : null);
  render(<App />);
  await act(async () => {});
  return api;
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

/** Opens the date or time field `label` and confirms `date` in the platform's picker. */
export async function pickDateTime(label, date) {
  await pressButton(label);
  await act(async () => {
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date);
  });
}
