import { createSelector } from '@reduxjs/toolkit';
import { selectSession } from '../sessionSlice';
import { applyReaction } from './reactions';
import { buildChatRows } from './rows';

const selectMessages = (state) => state.chat.messages;
const selectViewerId = (state) => selectSession(state).id;

export const selectIsLive = (state) => state.chat.isLive;
export const selectIsLoadingHistory = (state) => state.chat.request !== null;

export const selectUnreadCount = createSelector(
  [selectMessages, (state) => state.chat.readSeq ?? Infinity, selectViewerId],
  (messages, readSeq, viewerId) =>
    messages.filter(({ seq, authorId }) => seq > readSeq && authorId !== viewerId).length,
);

/** Selects the stored messages with the viewer's pending reactions applied. */
export const selectDisplayedMessages = createSelector(
  [selectMessages, (state) => state.chat.pendingReactions],
  (messages, pendingReactions) =>
    messages.map((message) => {
      const reaction = pendingReactions[message.id];
      return reaction ? applyReaction(message, reaction) : message;
    }),
);

export const selectChatRows = createSelector(
  [
    selectDisplayedMessages,
    (state) => state.chat.outbox,
    (state) => state.chat.hasOlder,
    (state) => state.chat.pageStartSeq,
    (state) => state.chat.dividerSeq,
    selectViewerId,
  ],
  (messages, outbox, hasOlder, pageStartSeq, dividerSeq, viewerId) =>
    buildChatRows({ messages, outbox, hasOlder, pageStartSeq, dividerSeq, viewerId }),
);
