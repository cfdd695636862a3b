import { act, screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { AppState } from 'react-native';
import { HOSTEL } from '../support/app/hostelFixture';
import { GUEST } from '../support/app/meFixtures';
import { pressButton, renderApp } from '../support/app/renderApp';

function renderUndatedStay() {
  return renderApp({
    me: { ...GUEST, departureDate: null, accessEndsAt: '2027-07-21T15:00:00+01:00' },
    hostel: { ...HOSTEL, reservationUrl: 'https://book.example/?ref=app&checkin={checkin}&nights={nights}' },
  });
}

function returnToApp() {
  const changeListeners = AppState.addEventListener.mock.calls.filter(
    ([eventName]) => eventName === 'change',
  );
  return act(async () => changeListeners.forEach(([, listener]) => listener('active')));
}

describe('with no departure date', () => {
  test('Info has no stepper', async () => {
    await renderUndatedStay();
    await screen.findByText('No departure date');
    expect(screen.queryByRole('button', { name: 'More nights' })).toBeNull();
  });

  test('check 12: one tap opens the reservation link, without dates', async () => {
    await renderUndatedStay();
    await pressButton('Extend your stay');
    expect(WebBrowser.openBrowserAsync.mock.lastCall[0]).toBe('https://book.example/?ref=app');
  });

  test('the guest must choose the new date', async () => {
    await renderUndatedStay();
    await pressButton('Extend your stay');
    await returnToApp();
    await pressButton('Yes, I extended');
    await pressButton('Confirm new date');
    expect(screen.getByText('Departure date is required')).toBeOnTheScreen();
  });
});
