import { ALL_TOPICS } from '@bunkside/rules/topics.js';
import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { baseApi } from '../services/api/baseApi';
import { openChatSocket } from '../services/chatSocket';
import { isChatEvent } from './chat/events';
import { refreshStaleHistory } from './chat/history';
import {
  enqueueMessage,
  failMessage,
  markDisconnected,
  markLive,
  markOutOfSync,
  receiveChatEvents,
  retryMessage,
} from './chatSlice';
import { checkConnection } from './checkConnection';
import { selectIsOffline } from './networkSlice';
import { applyAccessError, selectSession } from './sessionSlice';

/** Connects the store to the server's socket. Returns `{ reconnect, stop }`. */
export function startLiveConnection({ dispatch, getState }) {
  let authToken;
  // A replay is dispatched as one action, so that it renders once.
  let replayedEvents;

  const socket = openChatSocket({
    onOpen: sendAuthFrame,
    onFrame: handleFrame,
    onClose: handleClose,
    onTimeout: () => dispatch(checkConnection()),
  });

  const handlersByFrameType = {
    ready: handleReady,
    resync: handleResync,
    error: handleError,
    waiting: () => dispatch(baseApi.util.invalidateTags(['me'])),
    changed: ({ topic }) => dispatch(baseApi.util.invalidateTags([topic])),
    pong: retryHistory,
  };

  function sendAuthFrame() {
    const { session, chat } = getState();
    authToken = session.token;
    replayedEvents = [];
    socket.sendFrame({ type: 'auth', token: authToken, after: chat.seq ?? undefined });
  }

  function sendOutboxEntry({ body, clientId, broadcast, replyTo }) {
    socket.sendFrame({ type: 'send', body, clientId, broadcast, replyToId: replyTo?.id });
  }

  function retryHistory() {
    if (selectSession(getState()).isMember) dispatch(refreshStaleHistory());
  }

  function handleFrame(frame) {
    if (!isChatEvent(frame)) handlersByFrameType[frame.type]?.(frame);
    else if (getState().chat.isLive) dispatch(receiveChatEvents([frame]));
    else replayedEvents.push(frame);
  }

  function handleReady({ seq }) {
    dispatch(receiveChatEvents(replayedEvents.splice(0)));
    dispatch(markLive(seq));
    // "changed" frames are not replayed. That includes those between the first HTTP reads and the first "ready".
    dispatch(baseApi.util.invalidateTags(ALL_TOPICS));
    dispatch(refreshStaleHistory());
    const unconfirmedEntries = getState().chat.outbox.filter(({ error }) => !error);
    unconfirmedEntries.forEach(sendOutboxEntry);
  }

  function handleResync({ seq }) {
    dispatch(markOutOfSync(seq));
    dispatch(refreshStaleHistory());
  }

  function handleError({ code, message, clientId }) {
    if (clientId) dispatch(failMessage({ clientId, error: message }));
    dispatch(applyAccessError({ code, token: authToken }));
  }

  // Each failed attempt to connect loads the history over HTTP, so the backoff also paces that polling.
  function handleClose() {
    if (getState().chat.isLive) dispatch(markDisconnected());
    else retryHistory();
  }

  const removeOutboxListener = dispatch(
    addListener({
      matcher: isAnyOf(enqueueMessage, retryMessage),
      effect({ payload: entry }) {
        if (getState().chat.isLive) sendOutboxEntry(entry);
      },
    }),
  );
  const removeNetworkListener = dispatch(
    addListener({
      predicate: (action, state, previousState) => selectIsOffline(state) !== selectIsOffline(previousState),
      effect() {
        if (socket.isOpen()) socket.sendPing();
        else if (!selectIsOffline(getState())) socket.reconnect();
      },
    }),
  );

  return {
    reconnect: socket.reconnect,
    stop() {
      removeOutboxListener();
      removeNetworkListener();
      socket.close();
      dispatch(markDisconnected());
    },
  };
}
