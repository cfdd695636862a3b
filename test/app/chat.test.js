import { screen } from '@testing-library/react-native';
import { fakeChatServer } from '../support/app/fakeChatSocket';
import { GUEST } from '../support/app/meFixtures';
import { renderApp } from '../support/app/renderApp';

test('a changed frame reloads its topic', async () => {
  const api = await renderApp({ me: GUEST });
  await screen.findByLabelText('Chat');
  await fakeChatServer.waitForConnection();
  const requestCount = api.findRequests('GET /places').length;
  await fakeChatServer.emitFrames({ type: 'changed', topic: 'places' });
  expect(api.findRequests('GET /places')).toHaveLength(requestCount + 1);
});
