import { act, fireEvent, screen } from '@testing-library/react-native';
import Toast from 'react-native-simple-toast';
import { fakeChatServer } from '../support/app/fakeChatSocket';
import { GUEST } from '../support/app/meFixtures';
import { pressButton, renderApp } from '../support/app/renderApp';

test('Leave hostel shows no toast when the socket ends the stay before the response', async () => {
  const api = await renderApp({
    me: GUEST,
    path: 'profile',
    routes: { 'POST /me/leave': () => new Promise(() => {}) },
  });
  await pressButton('Leave hostel');
  const [confirmButton] = screen.getAllByRole('button', { name: 'Leave hostel' });
  await act(async () => {
    fireEvent.press(confirmButton);
  });
  expect(api.findRequests('POST /me/leave')).toHaveLength(1);

  await fakeChatServer.emitFrames({ type: 'error', code: 'stay_ended' });

  await screen.findByText('Your stay has ended');
  expect(Toast.show).not.toHaveBeenCalled();
});
