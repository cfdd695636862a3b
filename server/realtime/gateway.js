import { randomUUID } from 'node:crypto';
import { MAX_SOCKET_FRAME_BYTES } from '@bunkside/rules/limits.js';
import { ALL_TOPICS } from '@bunkside/rules/topics.js';
import { WebSocketServer } from 'ws';
import { createChangeFanout } from './changeFanout.js';
import { startChangeListener } from './changeListener.js';
import { Connection } from './Connection.js';
import { createFrameHandler } from './frameHandler.js';
import { markResponsive, startHeartbeat } from './heartbeat.js';
import { Room } from './Room.js';
import { SendQueue } from './SendQueue.js';

const ROOM_SWEEP_INTERVAL_MS = 500;
const CLOSE_TIMEOUT_MS = 2000;
const SERVICE_RESTART_CLOSE_CODE = 1012;

// ws closes the socket after a protocol or network error. Without a listener the error would be thrown.
function ignoreSocketError() {}

/** Serves the WebSocket at /chat: chat events, change announcements and revocation. */
export async function registerGateway(server, context) {
  const processId = randomUUID();
  const rooms = new Map();
  const sendQueue = new SendQueue(context, processId);
  const announceChange = createChangeFanout();
  const handleFrame = createFrameHandler(context, { openRoom, sendQueue });
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/chat',
    maxPayload: MAX_SOCKET_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    WebSocket: Connection,
  });

  function openRoom(hostelId) {
    if (!rooms.has(hostelId)) rooms.set(hostelId, new Room(context, hostelId));
    return rooms.get(hostelId);
  }

  function leaveRoom() {
    this.room?.connections.delete(this);
  }

  /** Drops empty rooms, retries failed reads, and closes the sockets of stays that have run out. */
  function sweepRooms() {
    const now = context.clock.now();
    for (const room of rooms.values()) {
      // A draft is published to its own Room, so that Room must serve whoever connects before the commit.
      if (room.connections.size === 0 && !sendQueue.hasDraftsFor(room)) rooms.delete(room.hostelId);
      else if (room.isBehind || room.isExpiryCheckDue(now)) room.catchUp();
    }
  }

  const stopListener = await startChangeListener(context, {
    onChange(change) {
      const room = rooms.get(change.hostelId);
      if (!room || change.processId === processId) return;
      if (change.topic === 'chat') room.catchUp();
      else announceChange(room, change);
    },
    onReconnect() {
      for (const room of rooms.values()) {
        room.catchUp();
        for (const topic of ALL_TOPICS) announceChange(room, { topic });
      }
    },
  });
  const timers = [startHeartbeat(socketServer.clients), setInterval(sweepRooms, ROOM_SWEEP_INTERVAL_MS)];

  server.server.on('upgrade', (request, tcpSocket, head) => {
    socketServer.handleUpgrade(request, tcpSocket, head, (connection) => {
      connection.tcpSocket = tcpSocket;
      connection
        .on('message', handleFrame)
        .on('pong', markResponsive)
        .on('close', leaveRoom)
        .on('error', ignoreSocketError);
    });
  });

  server.addHook('preClose', async () => {
    timers.forEach(clearInterval);
    socketServer.close();
    for (const connection of socketServer.clients) connection.off('message', handleFrame);
    await sendQueue.waitUntilEmpty();
    await stopListener();
    await Promise.all([...rooms.values()].map((room) => room.waitUntilIdle()));
    for (const connection of socketServer.clients) connection.close(SERVICE_RESTART_CLOSE_CODE);
  });
}
