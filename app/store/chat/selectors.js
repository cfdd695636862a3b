import { createSelector } from '@reduxjs/toolkit';
import { selectSession } from '../sessionSlice';

export const selectUnreadCount = createSelector(
  [(state) => state.chat.messages, (state) => state.chat.readSeq, (state) => selectSession(state).id],
  (messages, readSeq, viewerId) =>
    readSeq === null
      ? 0
      : messages.filter(({ seq, authorId }) => seq > readSeq && authorId !== viewerId).length,
);
