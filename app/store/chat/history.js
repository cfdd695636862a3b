import { MESSAGE_PAGE_SIZE } from '@bunkside/rules/chat.js';
import { createAsyncThunk } from '@reduxjs/toolkit';
import { callChatEndpoint } from '../../services/api/messageApi';

/** Loads the latest page and the pins. It supersedes a history request that is in flight. */
export const loadLatestMessages = createAsyncThunk('chat/loadLatestMessages', async (_, { dispatch }) => {
  const [messages, pinned] = await Promise.all([
    dispatch(callChatEndpoint('fetchMessages')),
    dispatch(callChatEndpoint('fetchPinnedMessages')),
  ]);
  return { messages, pinned };
});

export const loadOlderMessages = createAsyncThunk(
  'chat/loadOlderMessages',
  async (_, { dispatch, getState }) => ({
    messages: await dispatch(callChatEndpoint('fetchMessages', getState().chat.messages[0]?.id)),
  }),
  { condition: (_, { getState }) => getState().chat.hasOlder && !getState().chat.request },
);

/** Thunk that loads the latest page unless the socket keeps the history current or a request is in flight. */
export function refreshStaleHistory() {
  return (dispatch, getState) => {
    const { isLive, isSynced, request } = getState().chat;
    if (!(isLive && isSynced) && !request) dispatch(loadLatestMessages());
  };
}

export function mergeLatestPage(state, { messages, pinned }) {
  const isFullPage = messages.length === MESSAGE_PAGE_SIZE;
  const overlapsStoredMessages = isFullPage && state.messages.at(-1)?.seq >= messages[0].seq;
  // Messages stored while out of sync may have missed a deletion that will never be replayed.
  const isRegainingSync = state.request.hasReplayPosition && !state.isSynced;

  if (overlapsStoredMessages && !isRegainingSync) {
    state.messages = [...state.messages.filter(({ seq }) => seq < messages[0].seq), ...messages];
  } else {
    state.messages = messages;
    state.hasOlder = isFullPage;
  }
  state.pinned = pinned;
  state.isLoaded = true;
  state.isSynced = state.request.hasReplayPosition;
}

export function mergeOlderPage(state, { messages }) {
  state.pageStartSeq = state.messages[0]?.seq ?? null;
  const oldestStoredSeq = state.pageStartSeq ?? Infinity;
  state.messages = [...messages.filter(({ seq }) => seq < oldestStoredSeq), ...state.messages];
  state.hasOlder = messages.length === MESSAGE_PAGE_SIZE;
}
