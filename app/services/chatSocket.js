import ReconnectingWebSocket from 'partysocket/ws';
import { SERVER_URL } from './config';
import './messageEventPolyfill';

const SOCKET_URL = `${SERVER_URL.replace(/^http/, 'ws')}/chat`;
const HEARTBEAT_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 8000;

function createBackoffOptions() {
  // The jitter spreads out the reconnections that follow a server restart.
  const jitterFactor = 1 + Math.random();
  return {
    minReconnectionDelay: 500 * jitterFactor,
    maxReconnectionDelay: 6000 * jitterFactor,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: RESPONSE_TIMEOUT_MS,
  };
}

/**
 * Opens a socket of JSON frames that reconnects with backoff. The server answers every frame, so when none
 * arrives within RESPONSE_TIMEOUT_MS of a send, the socket calls `onTimeout` and reconnects.
 */
export function openChatSocket({ onOpen, onFrame, onClose, onTimeout }) {
  let socket;
  let heartbeatTimer = null;
  let responseTimer = null;

  function clearTimers() {
    clearTimeout(heartbeatTimer);
    clearTimeout(responseTimer);
    responseTimer = null;
  }

  function connect() {
    socket = new ReconnectingWebSocket(SOCKET_URL, null, createBackoffOptions());
    socket.onopen = onOpen;
    socket.onmessage = ({ data }) => {
      clearTimers();
      heartbeatTimer = setTimeout(sendPing, HEARTBEAT_INTERVAL_MS);
      onFrame(JSON.parse(data));
    };
    socket.onclose = () => {
      clearTimers();
      onClose();
    };
  }

  // partysocket's own reconnect() does not interrupt a backoff delay, so the instance is replaced.
  function reconnect() {
    close();
    onClose();
    connect();
  }

  function close() {
    clearTimers();
    socket.onclose = null;
    socket.close();
  }

  function isOpen() {
    return socket.readyState === socket.OPEN;
  }

  function sendFrame(frame) {
    if (!isOpen()) return;
    responseTimer ??= setTimeout(() => {
      onTimeout();
      reconnect();
    }, RESPONSE_TIMEOUT_MS);
    socket.send(JSON.stringify(frame));
  }

  function sendPing() {
    sendFrame({ type: 'ping' });
  }

  connect();
  return { isOpen, sendFrame, sendPing, reconnect, close };
}
