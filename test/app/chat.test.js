import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as WebBrowser from 'expo-web-browser';
import { AccessibilityInfo, AppState } from 'react-native';
import MessageBubble from '../../app/components/chat/MessageBubble';
import {
  createMessage,
  createMessageRange,
  createNewMessageEvent,
  PINNED_FIELDS,
} from '../support/app/chatFixtures';
import { fakeChatServer } from '../support/app/fakeChatSocket';
import { ACCOUNT, createFakeToken, GUEST, STAFF } from '../support/app/meFixtures';
import { fillField, pressButton, renderApp } from '../support/app/renderApp';

// Wraps the real component, to count its renders.
jest.mock('../../app/components/chat/MessageBubble', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../app/components/chat/MessageBubble').default),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const listRenderedBodies = () => [...new Set(MessageBubble.mock.calls.map(([{ message }]) => message.body))];

async function renderChat({ me = GUEST, path = 'chat', messages = [createMessage(1)], routes } = {}) {
  const pinned = messages.filter(({ pinnedUntil }) => pinnedUntil);
  const api = await renderApp({
    me,
    path,
    routes: { 'GET /messages': messages, 'GET /messages/pinned': pinned, ...routes },
  });
  await advanceTime(100);
  await advanceTime(1000);
  return api;
}

async function sendMessage(body) {
  await fillField('Message', body);
  await pressButton('Send');
  return fakeChatServer.findFrames('send').at(-1);
}

async function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(appState)));
}

describe('live connection', () => {
  test('the token travels in the first frame and not in the URL', async () => {
    await renderChat();
    expect(fakeChatServer.sockets.map(({ url }) => url)).toEqual(['wss://bunkside.example/chat']);
    expect(fakeChatServer.receivedFrames).toEqual([{ type: 'auth', token: createFakeToken(GUEST) }]);
  });

  test('an account with no hostel opens no socket', async () => {
    await renderChat({ me: ACCOUNT, path: null });
    expect(fakeChatServer.sockets).toEqual([]);
  });

  test('a changed frame reloads only its topic', async () => {
    const api = await renderChat();
    api.requests.length = 0;
    await fakeChatServer.emitFrames({ type: 'changed', topic: 'places' });
    expect(api.requests.map(({ route }) => route)).toEqual(['GET /places']);
  });

  test('the first ready frame reloads what was read before it', async () => {
    fakeChatServer.responders.auth = () => [];
    const api = await renderChat();
    api.requests.length = 0;
    await fakeChatServer.emitFrames({ type: 'ready', seq: 1 });
    expect(api.findRequests('GET /activities')).toHaveLength(1);
  });

  test('returning to the foreground reconnects after the last event', async () => {
    await renderChat();
    await fakeChatServer.emitFrames(createNewMessageEvent(7));
    await changeAppState('background');
    await changeAppState('active');
    await fakeChatServer.waitForConnection();
    expect(fakeChatServer.findFrames('auth').map(({ after }) => after)).toEqual([undefined, 7]);
  });

  test('an unanswered heartbeat checks the connection and reconnects', async () => {
    fakeChatServer.responders.ping = () => [];
    const api = await renderChat();
    api.requests.length = 0;
    await advanceTime(30_000);
    expect(api.findRequests('GET /health')).toHaveLength(1);
    expect(fakeChatServer.findFrames('auth')).toHaveLength(2);
  });

  test('failed connections are retried with backoff', async () => {
    fakeChatServer.isReachable = false;
    await renderChat();
    await advanceTime(30_000);
    expect(fakeChatServer.sockets.length).toBeGreaterThan(3);
    expect(fakeChatServer.sockets.length).toBeLessThan(10);
  });

  test('a resync frame loads the history again', async () => {
    const api = await renderChat();
    api.routes['GET /messages'] = [];
    await fakeChatServer.emitFrames({ type: 'resync', seq: 2 });
    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  test('a stay_ended frame removes the chat', async () => {
    await renderChat();
    await fakeChatServer.emitFrames({ type: 'error', code: 'stay_ended', message: 'Your stay has ended' });
    await advanceTime(1000);
    expect(screen.queryByText('Message 1')).toBeNull();
  });
});

describe('sending', () => {
  test('a message shows at once and settles when confirmed', async () => {
    await renderChat();
    const { clientId, body } = await sendMessage(' Hello ');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    await fakeChatServer.emitFrames(createNewMessageEvent(2, { authorId: GUEST.id, clientId, body }));
    expect(screen.getAllByText('Hello')).toHaveLength(1);
    expect(screen.queryByText('Sending…')).toBeNull();
  });

  test('a refused message is retried with the same clientId', async () => {
    await renderChat();
    const frame = await sendMessage('Hello');
    await fakeChatServer.emitFrames({
      type: 'error',
      code: 'rate_limited',
      message: 'Too fast',
      clientId: frame.clientId,
    });
    await pressButton('Try again');
    expect(fakeChatServer.findFrames('send')).toEqual([frame, frame]);
  });

  test('a refused message can be moved back to the composer', async () => {
    await renderChat();
    const { clientId } = await sendMessage('Hello');
    await fakeChatServer.emitFrames({
      type: 'error',
      code: 'blocked_word',
      message: 'Not allowed',
      clientId,
    });
    await pressButton('Edit message');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
    expect(screen.queryByText('Not allowed')).toBeNull();
  });

  test('an unconfirmed message is sent again after a reconnection', async () => {
    await renderChat();
    const frame = await sendMessage('Hello');
    await fakeChatServer.dropConnections();
    await advanceTime(2000);
    expect(fakeChatServer.findFrames('send')).toEqual([frame, frame]);
  });

  test('without a socket, history comes over HTTP and sending is disabled', async () => {
    fakeChatServer.isReachable = false;
    await renderChat();
    await fillField('Message', 'Hello');
    expect(screen.getByText('Message 1')).toBeOnTheScreen();
    expect(screen.getByText('You can send once the chat reconnects.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a muted guest is told until when', async () => {
    await renderChat({ me: { ...GUEST, mutedUntil: '2027-07-09T09:30:00+01:00' } });
    await fillField('Message', 'Hello');
    expect(screen.getByText('Staff have muted you until 09:30 on Fri 9 Jul.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a long press offers a reply that carries the quoted id', async () => {
    await renderChat();
    await act(async () => fireEvent(screen.getByText('Message 1'), 'longPress'));
    await pressButton('Reply');
    expect(await sendMessage('Me too')).toMatchObject({ replyToId: 'message-1' });
  });
});

describe('messages', () => {
  test('a link opens in the in-app browser', async () => {
    await renderChat({ messages: [createMessage(1, { body: 'See https://tram.example/28' })] });
    await act(async () => fireEvent.press(screen.getByRole('link', { name: 'https://tram.example/28' })));
    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://tram.example/28', expect.anything());
  });

  test('Copy puts the text on the clipboard', async () => {
    await renderChat();
    await pressButton('Options for Ben’s message');
    await pressButton('Copy');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Message 1');
  });

  test('staff unpin a broadcast from the list of pins', async () => {
    const routes = { 'DELETE /messages/message-1/pin': {} };
    const api = await renderChat({ me: STAFF, messages: [createMessage(1, PINNED_FIELDS)], routes });
    await pressButton('Pinned broadcast');
    await pressButton('Unpin');
    expect(api.findRequests('DELETE /messages/message-1/pin')).toHaveLength(1);
  });

  test('an expired pin is not shown', async () => {
    const expiredPin = createMessage(1, { broadcast: true, pinnedUntil: '2027-07-08T11:59:00+01:00' });
    await renderChat({ messages: [expiredPin] });
    expect(screen.getByText('Broadcast')).toBeOnTheScreen();
    expect(screen.queryByText('Pinned broadcast')).toBeNull();
  });
});

describe('reactions', () => {
  const REACTION_ROUTE = 'PUT /messages/message-1/reaction';
  const createPendingResponse = () => new Promise(() => {});

  async function reactToMessage(response) {
    const api = await renderChat({ routes: { [REACTION_ROUTE]: response } });
    await pressButton('Options for Ben’s message');
    await pressButton('React with 👍');
    return api;
  }

  test('a reaction shows before the server answers', async () => {
    await reactToMessage(createPendingResponse);
    expect(screen.getByText('👍 1')).toBeOnTheScreen();
  });

  test('a pending reaction adds to one that arrives meanwhile', async () => {
    await reactToMessage(createPendingResponse);
    const message = createMessage(1, { reactions: { cleo: '👍' } });
    await fakeChatServer.emitFrames({ type: 'message:update', seq: 2, message });
    expect(screen.getByText('👍 2')).toBeOnTheScreen();
  });

  test('a saved reaction stays until its event arrives', async () => {
    await reactToMessage({});
    await advanceTime(1000);
    expect(screen.getByText('👍 1')).toBeOnTheScreen();
  });

  test('a refused reaction is removed', async () => {
    await reactToMessage(() => Promise.reject({ status: 403, code: 'muted', message: 'You are muted' }));
    await advanceTime(1000);
    expect(screen.queryByText('👍 1')).toBeNull();
  });

  test('pressing an own reaction removes it', async () => {
    const api = await reactToMessage({});
    await pressButton('👍 1 reaction');
    expect(api.findRequests(REACTION_ROUTE).map(({ body }) => body.emoji)).toEqual(['👍', null]);
  });
});

describe('screen readers', () => {
  const { announceForAccessibilityWithOptions } = AccessibilityInfo;

  test('a new message is announced with its author', async () => {
    await renderChat();
    await fakeChatServer.emitFrames(createNewMessageEvent(2));
    expect(announceForAccessibilityWithOptions).toHaveBeenCalledWith('Ben: Message 2', { queue: true });
  });

  test('an own message is not announced', async () => {
    await renderChat();
    await fakeChatServer.emitFrames(createNewMessageEvent(2, { authorId: GUEST.id }));
    expect(announceForAccessibilityWithOptions).not.toHaveBeenCalled();
  });

  test('nothing is announced on another tab', async () => {
    await renderChat();
    await act(async () => fireEvent.press(screen.getByLabelText('Info')));
    await fakeChatServer.emitFrames(createNewMessageEvent(2));
    expect(announceForAccessibilityWithOptions).not.toHaveBeenCalled();
  });
});

describe('rendering', () => {
  test('a new message re-renders no other row', async () => {
    await renderChat({ messages: createMessageRange(1, 4) });
    MessageBubble.mockClear();
    await fakeChatServer.emitFrames(createNewMessageEvent(5));
    await advanceTime(1000);
    expect(listRenderedBodies()).toEqual(['Message 5']);
  });

  test('a keystroke re-renders no row', async () => {
    await renderChat({ messages: createMessageRange(1, 4) });
    expect(listRenderedBodies()).toHaveLength(4);
    MessageBubble.mockClear();
    await fillField('Message', 'H');
    expect(listRenderedBodies()).toEqual([]);
  });
});
