import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { applyEvents, removeConfirmedFromOutbox } from './chat/events';
import { loadLatestMessages, loadOlderMessages, mergeLatestPage, mergeOlderPage } from './chat/history';
import { addPendingReaction, confirmReaction, removePendingReaction, saveReaction } from './chat/reactions';
import { findUnreadBoundary, updateReadPosition } from './chat/readPosition';

const MAX_PERSISTED_MESSAGES = 100;
const MAX_PERSISTED_OUTBOX_ENTRIES = 50;
const EMPTY_DRAFT = { body: '', broadcast: false, replyTo: null };

const initialState = {
  /** Contiguous messages, oldest first, that end with the latest one. */
  messages: [],
  pinned: [],
  /** Own messages that the server has not confirmed. A refused one has an `error`. */
  outbox: [],
  /** Own reactions that the server has not confirmed, by message id. */
  pendingReactions: {},
  /** After "Say hi" it also has `greeting`: the generated text, which the next greeting may replace. */
  draft: EMPTY_DRAFT,
  /** The replay position: the last event received, sent as `after` on reconnecting. */
  seq: null,
  isLive: false,
  isLoaded: false,
  /** True when `messages` and `pinned` reflect every event up to `seq`. */
  isSynced: false,
  hasOlder: false,
  /** The message that was the oldest before the last older page loaded. */
  pageStartSeq: null,
  /** The history request in flight, with the events received since it began. */
  request: null,
  historyError: null,
  /** True while the end of the list is on screen. */
  isReading: false,
  readSeq: null,
  /** The "New messages" divider follows this `seq`. */
  dividerSeq: null,
};

function receiveEvents(state, { payload: events }) {
  applyEvents(state, events);
  state.request &&= { ...state.request, events: [...state.request.events, ...events] };
  for (const { seq } of events) state.seq = Math.max(state.seq, seq);
  updateReadPosition(state, { isBacklog: !state.isLive });
}

function createPageReducer(mergePage) {
  return (state, { payload, meta }) => {
    if (state.request?.id !== meta.requestId) return;
    const { events } = original(state.request);
    mergePage(state, payload);
    removeConfirmedFromOutbox(state, payload.messages);
    // The server may have read the page before or after each of these events.
    applyEvents(state, events);
    state.request = null;
    state.historyError = null;
    updateReadPosition(state, { isBacklog: true });
  };
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    receiveChatEvents: receiveEvents,
    markLive(state, { payload: seq }) {
      state.isLive = true;
      state.seq = seq;
      // That request's page may predate `seq`, and no replay will cover the difference.
      if (state.request?.hasReplayPosition === false) state.request = null;
    },
    markDisconnected(state) {
      state.isLive = false;
    },
    markOutOfSync(state, { payload: seq }) {
      state.isSynced = false;
      state.seq = seq;
      state.request = null;
    },
    setReading(state, { payload: isReading }) {
      state.isReading = isReading;
      updateReadPosition(state);
    },
    resetDivider(state) {
      state.dividerSeq = findUnreadBoundary(state);
    },
    updateDraft(state, { payload: changes }) {
      Object.assign(state.draft, changes);
    },
    startGreeting({ draft }, { payload: greeting }) {
      const hasTypedText = draft.body.trim() !== '' && draft.body !== draft.greeting;
      if (!hasTypedText) draft.body = greeting;
      draft.greeting = greeting;
    },
    enqueueMessage(state, { payload: entry }) {
      state.outbox.push({ ...entry, error: null });
      state.draft = EMPTY_DRAFT;
      state.dividerSeq = null;
    },
    failMessage(state, { payload: { clientId, error } }) {
      const entry = state.outbox.find((candidate) => candidate.clientId === clientId);
      if (entry) entry.error = error;
    },
    retryMessage(state, { payload: { clientId } }) {
      const entry = state.outbox.find((candidate) => candidate.clientId === clientId);
      if (entry) entry.error = null;
    },
    discardMessage(state, { payload: { clientId } }) {
      state.outbox = state.outbox.filter((entry) => entry.clientId !== clientId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(loadLatestMessages.fulfilled, createPageReducer(mergeLatestPage))
      .addCase(loadOlderMessages.fulfilled, createPageReducer(mergeOlderPage))
      .addCase(saveReaction.pending, addPendingReaction)
      .addCase(saveReaction.fulfilled, confirmReaction)
      .addCase(saveReaction.rejected, removePendingReaction)
      .addMatcher(isAnyOf(loadLatestMessages.pending, loadOlderMessages.pending), (state, { meta }) => {
        state.request = { id: meta.requestId, hasReplayPosition: state.seq !== null, events: [] };
      })
      .addMatcher(
        isAnyOf(loadLatestMessages.rejected, loadOlderMessages.rejected),
        (state, { meta, error }) => {
          if (state.request?.id !== meta.requestId) return;
          state.request = null;
          state.historyError = error;
        },
      ),
});

export const {
  receiveChatEvents,
  markLive,
  markDisconnected,
  markOutOfSync,
  setReading,
  resetDivider,
  updateDraft,
  startGreeting,
  enqueueMessage,
  failMessage,
  retryMessage,
  discardMessage,
} = chatSlice.actions;

/** Returns the bounded part of the slice that is stored. It is merged over the initial state at start-up. */
export function pickPersistedChat(state) {
  const { messages, pinned, outbox, draft, seq, isLoaded, isSynced, hasOlder, readSeq } = state;
  return {
    messages: messages.slice(-MAX_PERSISTED_MESSAGES),
    hasOlder: hasOlder || messages.length > MAX_PERSISTED_MESSAGES,
    outbox: outbox.slice(-MAX_PERSISTED_OUTBOX_ENTRIES),
    seq: isSynced ? seq : null,
    dividerSeq: findUnreadBoundary(state),
    pinned,
    draft,
    isLoaded,
    isSynced,
    readSeq,
  };
}
