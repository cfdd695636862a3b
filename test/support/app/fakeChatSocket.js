// Replaces the global WebSocket with an in-memory emitter that speaks the protocol of docs/api/chat.md.
import { act } from '@testing-library/react-native';

const READY_STATES = { connecting: 0, open: 1, closed: 3 };

function createDefaults() {
  return {
    sockets: [],
    receivedFrames: [],
    /** When false, new connections fail. */
    isReachable: true,
    /** Maps the type of a client frame to a function that returns the frames to answer with. */
    responders: { auth: ({ after }) => [{ type: 'ready', seq: after ?? 0 }], ping: () => [{ type: 'pong' }] },
  };
}

export const fakeChatServer = {
  ...createDefaults(),
  findFrames: (type) => fakeChatServer.receivedFrames.filter((frame) => frame.type === type),
  listOpenSockets: () => fakeChatServer.sockets.filter(({ readyState }) => readyState === READY_STATES.open),

  /** Runs the timer on which the app opens its socket. */
  waitForConnection: () => act(() => jest.advanceTimersByTimeAsync(0)),

  async emitFrames(...frames) {
    await fakeChatServer.waitForConnection();
    await act(async () => fakeChatServer.listOpenSockets().forEach((socket) => socket.deliverFrames(frames)));
  },

  async dropConnections() {
    await act(async () => fakeChatServer.listOpenSockets().forEach((socket) => socket.close()));
  },
};

class FakeWebSocket extends EventTarget {
  readyState = READY_STATES.connecting;

  constructor(url) {
    super();
    this.url = url;
    fakeChatServer.sockets.push(this);
    Promise.resolve().then(() => (fakeChatServer.isReachable ? this.open() : this.close()));
  }

  open() {
    if (this.readyState !== READY_STATES.connecting) return;
    this.readyState = READY_STATES.open;
    this.dispatchEvent(new Event('open'));
  }

  close() {
    this.readyState = READY_STATES.closed;
    this.dispatchEvent(new Event('close'));
  }

  send(text) {
    const frame = JSON.parse(text);
    fakeChatServer.receivedFrames.push(frame);
    Promise.resolve(fakeChatServer.responders[frame.type]?.(frame) ?? []).then((frames) =>
      this.deliverFrames(frames),
    );
  }

  deliverFrames(frames) {
    for (const frame of frames) {
      this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(frame) }));
    }
  }
}

globalThis.WebSocket = FakeWebSocket;
// Node defines this global and React Native does not.
delete globalThis.MessageEvent;

beforeEach(() => {
  Object.assign(fakeChatServer, createDefaults());
});
