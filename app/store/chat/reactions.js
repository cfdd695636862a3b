import { createAsyncThunk } from '@reduxjs/toolkit';
import { callChatEndpoint } from '../../services/api/messageApi';

/** Saves the reaction `{ messageId, personId, emoji }`, which shows as pending meanwhile. A null `emoji` removes it. */
export const saveReaction = createAsyncThunk(
  'chat/saveReaction',
  async ({ messageId, emoji }, { dispatch }) => {
    await dispatch(callChatEndpoint('setReaction', { id: messageId, emoji }));
  },
);

/** Returns a copy of `message` with the reaction of `personId` set to `emoji`. */
export function applyReaction(message, { personId, emoji }) {
  const reactions = { ...message.reactions, [personId]: emoji };
  if (emoji === null) delete reactions[personId];
  return { ...message, reactions };
}

export function addPendingReaction(state, { meta: { arg: reaction, requestId } }) {
  state.pendingReactions[reaction.messageId] = { ...reaction, requestId };
}

/** Keeps the pending reaction when a later request for the same message has replaced it. */
export function removePendingReaction(state, { meta: { arg: reaction, requestId } }) {
  const isLatestRequest = state.pendingReactions[reaction.messageId]?.requestId === requestId;
  if (isLatestRequest) delete state.pendingReactions[reaction.messageId];
}

/** Stores the reaction, because the response can arrive before the socket's event. */
export function confirmReaction(state, action) {
  const reaction = action.meta.arg;
  const index = state.messages.findLastIndex(({ id }) => id === reaction.messageId);
  if (index !== -1) state.messages[index] = applyReaction(state.messages[index], reaction);
  removePendingReaction(state, action);
}
