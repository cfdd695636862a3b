import { render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { AccessibilityInfo, Modal, Platform, ScrollView, View } from 'react-native';
import { pickCoverDrawing } from '../../app/components/art/coverDrawings';
import DateTimeInput from '../../app/components/form/DateTimeInput';
import { showToast } from '../../app/services/toast';
import { fakeChatServer } from '../support/app/fakeChatSocket';
import { HOSTEL } from '../support/app/hostelFixture';
import { createFakeToken, STAFF } from '../support/app/meFixtures';
import { fillField, pressButton, renderApp } from '../support/app/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('../../app/assets/covers/sunset.svg', () => 'sunset');

const { announceForAccessibilityWithOptions } = AccessibilityInfo;

describe('the date picker', () => {
  async function openPicker(props) {
    render(<DateTimeInput label="Date" mode="date" {...props} />);
    await pressButton('Date');
    return screen.getByTestId('date-time-picker').props;
  }

  test('opens on the current time when it has no value', async () => {
    jest.setSystemTime(new Date(2027, 6, 8, 9));
    const { date } = await openPicker({ value: null });
    expect(date.toDateString()).toBe('Thu Jul 08 2027');
  });

  test.each([
    ['2027-07-01', 'Thu Jul 08 2027'],
    ['2027-09-01', 'Sat Aug 07 2027'],
  ])('opens the out-of-range value %s on %s', async (value, expectedDate) => {
    const { date } = await openPicker({ value, minDate: '2027-07-08', maxDate: '2027-08-07' });
    expect(date.toDateString()).toBe(expectedDate);
  });
});

describe('a confirmation inside a sheet', () => {
  async function openConfirmation() {
    await renderApp({ me: STAFF, path: 'profile', routes: { 'GET /reports': [] } });
    await pressButton('Change password');
    await fillField('Current password', 'unsaved');
    await pressButton('Close');
    await screen.findByText('Discard changes?');
  }

  test('is a second modal only on Android', async () => {
    await openConfirmation();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.select({ ios: 1, android: 2 }));
  });

  test('closes together with the sheet', async () => {
    await openConfirmation();
    await pressButton('Discard');
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  test('closes when the session ends', async () => {
    await openConfirmation();
    await fakeChatServer.emitFrames({ type: 'error', code: 'session_ended' });
    await screen.findByText('Staff sign-in');
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });
});

describe('screen readers', () => {
  test('a toast is announced by the app only on iOS', () => {
    showToast('Saved');
    expect(announceForAccessibilityWithOptions).toHaveBeenCalledTimes(
      Platform.select({ ios: 1, android: 0 }),
    );
  });

  test('a field error is announced', async () => {
    await renderApp({ path: 'staff-sign-in' });
    await pressButton('Sign in');
    expect(announceForAccessibilityWithOptions).toHaveBeenCalledWith('Email is required', { queue: true });
  });
});

describe('a link', () => {
  test('opens over the tab that its screen belongs to', async () => {
    await renderApp({ me: STAFF, path: 'edit-profile', routes: { 'GET /reports': [] } });
    await screen.findByRole('button', { name: 'Save' });
    await pressButton('Back');
    expect(await screen.findByText('Change password')).toBeOnTheScreen();
  });

  test('that needs a session opens after signing in', async () => {
    await renderApp({
      path: 'edit-profile',
      routes: {
        'POST /staff/signin': { token: createFakeToken(STAFF) },
        'GET /me': STAFF,
        'GET /reports': [],
      },
    });
    await pressButton('Staff sign-in');
    await fillField('Email', STAFF.email);
    await fillField('Password', 'a good password');
    await pressButton('Sign in');
    expect(await screen.findByRole('heading', { name: 'Edit profile' })).toBeOnTheScreen();
  });
});

test('a refused submit scrolls to the topmost invalid field', async () => {
  await renderApp({ path: 'staff-sign-in' });
  for (const top of [900, 580]) {
    View.prototype.measureLayout.mockImplementationOnce((ancestor, onSuccess) => onSuccess(0, top));
  }
  await pressButton('Sign in');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 500 });
});

test('the crash screen restarts the app', async () => {
  // React logs the errors that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ me: STAFF, hostel: { ...HOSTEL, phones: null } });
  await pressButton('Restart');
  consoleError.mockRestore();
  expect(reloadAppAsync).toHaveBeenCalled();
});

test('the earliest keyword of a title picks its cover drawing', () => {
  expect(pickCoverDrawing('Sunset hike with beers')).toBe('sunset');
});
