import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

const FRAME_TIMEOUT_MS = 20_000;

/** Opens the socket without authenticating. `frames` collects everything that the server sends. */
export async function openSocket(server) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/chat`);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  socket.on('error', () => {});
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.setMaxListeners(0);

  /** Resolves with the first frame from `startIndex` that has the type, or satisfies the predicate, `matcher`. */
  async function waitForFrame(matcher, startIndex = 0) {
    const isMatch = typeof matcher === 'string' ? (frame) => frame.type === matcher : matcher;
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    for (let index = startIndex; ; index += 1) {
      if (index === frames.length) await Promise.race([once(socket, 'message', { signal }), closed]);
      if (index === frames.length) throw new Error(`Socket closed before a frame matched ${matcher}`);
      if (isMatch(frames[index])) return frames[index];
    }
  }

  const sendFrame = (frame) => socket.send(JSON.stringify(frame));
  return {
    socket,
    frames,
    closed,
    sendFrame,
    waitForFrame,
    getBodies: () =>
      frames.filter((frame) => frame.type === 'message:new').map((frame) => frame.message.body),
    waitForBody: (body) => waitForFrame((frame) => frame.message?.body === body),

    /** Resolves with the "message:new" or "error" frame that answers the send. */
    sendMessage(body, { clientId = randomUUID(), ...fields } = {}) {
      sendFrame({ type: 'send', body, clientId, ...fields });
      return waitForFrame((frame) => (frame.clientId ?? frame.message?.clientId) === clientId, frames.length);
    },
  };
}

/** Authenticates as `person`. `greeting` is the "ready", "waiting" or "error" frame that answered. */
export async function connectChat(server, person, { after } = {}) {
  const client = await openSocket(server);
  client.sendFrame({ type: 'auth', token: person.token, after });
  const greeting = await client.waitForFrame((frame) => ['ready', 'waiting', 'error'].includes(frame.type));
  return { ...client, greeting };
}
