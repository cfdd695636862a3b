function getLatestMessageSeq(state) {
  return state.messages.at(-1)?.seq ?? 0;
}

/** Returns the `seq` after which the unread messages begin, or null when there are none. */
export function findUnreadBoundary(state) {
  return getLatestMessageSeq(state) > state.readSeq ? state.readSeq : null;
}

/**
 * Updates `readSeq` and `dividerSeq` after `messages` or `isReading` changed. `isBacklog` marks messages that
 * were sent while the socket was down, which get the divider even when the user is at the end of the list.
 */
export function updateReadPosition(state, { isBacklog = false } = {}) {
  if (!state.isLoaded) return;
  // Messages from before the session's first load count as read.
  state.readSeq ??= getLatestMessageSeq(state);
  if (isBacklog || !state.isReading) state.dividerSeq = findUnreadBoundary(state) ?? state.dividerSeq;
  if (state.isReading) state.readSeq = Math.max(state.readSeq, getLatestMessageSeq(state));
}
