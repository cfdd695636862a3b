// Applies the socket's numbered events to an Immer draft of the chat state. Applying an event again has no
// further effect, which lets events be replayed over a page of history that may already include them.
import { createNextState, current } from '@reduxjs/toolkit';

const REMOVED_QUOTE_FIELDS = { authorId: null, authorName: null, body: null };

function listStoredMessages(state) {
  return [...state.messages, ...state.pinned];
}

function listQuotes(state) {
  return [...listStoredMessages(state), ...state.outbox, state.draft].flatMap(({ replyTo }) => replyTo ?? []);
}

/** `isRemoved` is tested on messages and on quotes, which both have `id` and `authorId`. */
function removeMessages(state, isRemoved) {
  state.messages = state.messages.filter((message) => !isRemoved(message));
  state.pinned = state.pinned.filter((message) => !isRemoved(message));
  if (state.draft.replyTo && isRemoved(state.draft.replyTo)) state.draft.replyTo = null;
  for (const quote of listQuotes(state).filter(isRemoved)) Object.assign(quote, REMOVED_QUOTE_FIELDS);
}

function comparePins(first, second) {
  return Date.parse(second.pinnedUntil) - Date.parse(first.pinnedUntil) || second.seq - first.seq;
}

/** Also drops the pins that expired before `message` was sent, which keeps the list bounded. */
function updatePins(state, message) {
  if (!message.broadcast) return;
  const otherPins = state.pinned.filter(
    ({ id, pinnedUntil }) => id !== message.id && Date.parse(pinnedUntil) > Date.parse(message.sentAt),
  );
  state.pinned = message.pinnedUntil ? [...otherPins, message].sort(comparePins) : otherPins;
}

function addMessage(state, message) {
  const previousIndex = state.messages.findLastIndex(({ seq }) => seq <= message.seq);
  const isStored = state.messages[previousIndex]?.id === message.id;
  const isInUnloadedPage = previousIndex === -1 && state.messages.length > 0 && state.hasOlder;
  if (isStored) state.messages[previousIndex] = message;
  else if (!isInUnloadedPage) state.messages.splice(previousIndex + 1, 0, message);
}

function replaceMessage(state, message) {
  const index = state.messages.findLastIndex(({ id }) => id === message.id);
  if (index !== -1) state.messages[index] = message;
}

function applyDeletion(state, { id }) {
  removeMessages(state, (message) => message.id === id);
}

function applyMessage(state, { type, message }) {
  removeConfirmedFromOutbox(state, [message]);
  updatePins(state, message);
  if (message.deleted) applyDeletion(state, message);
  else if (type === 'message:new') addMessage(state, message);
  else replaceMessage(state, message);
}

function applyAuthorUpdate(state, { id, author, erased }) {
  const isByAuthor = ({ authorId }) => authorId === id;
  if (erased) removeMessages(state, isByAuthor);
  for (const message of listStoredMessages(state).filter(isByAuthor)) Object.assign(message, author);
  for (const quote of listQuotes(state).filter(isByAuthor)) {
    Object.assign(quote, { authorId: author.authorId, authorName: author.authorName });
  }
  if (erased || author.authorId === null) {
    for (const { reactions } of listStoredMessages(state)) delete reactions[id];
  }
}

const HANDLERS_BY_EVENT_TYPE = {
  'message:new': applyMessage,
  'message:update': applyMessage,
  'broadcast:pin': applyMessage,
  'message:delete': applyDeletion,
  'author:update': applyAuthorUpdate,
};

export function isChatEvent(frame) {
  return frame.type in HANDLERS_BY_EVENT_TYPE;
}

export function applyEvents(state, events) {
  // Immer does not draft an object added in the same draft, so each event gets a draft of its own.
  let nextState = current(state);
  for (const event of events) {
    nextState = createNextState(nextState, (draft) => HANDLERS_BY_EVENT_TYPE[event.type](draft, event));
  }
  Object.assign(state, nextState);
}

export function removeConfirmedFromOutbox(state, messages) {
  const isConfirmed = (entry) => messages.some(({ clientId }) => clientId === entry.clientId);
  if (state.outbox.some(isConfirmed)) state.outbox = state.outbox.filter((entry) => !isConfirmed(entry));
}
