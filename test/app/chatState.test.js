import { isShortEmojiText, splitLinks } from '../../app/components/chat/textSegments';
import { loadLatestMessages, loadOlderMessages } from '../../app/store/chat/history';
import { buildChatRows } from '../../app/store/chat/rows';
import {
  chatSlice,
  enqueueMessage,
  markDisconnected,
  markLive,
  markOutOfSync,
  pickPersistedChat,
  receiveChatEvents,
  resetDivider,
  setReading,
  startGreeting,
  updateDraft,
} from '../../app/store/chatSlice';
import {
  BEN,
  createMessage,
  createMessageRange,
  createNewMessageEvent,
  PINNED_FIELDS,
} from '../support/app/chatFixtures';

const QUOTE = { id: 'message-1', authorId: BEN.authorId, authorName: 'Ben', body: 'Message 1' };
const REMOVED_QUOTE = { id: 'message-1', authorId: null, authorName: null, body: null };
const REPLY = createMessage(2, { authorId: 'cleo', authorName: 'Cleo', replyTo: QUOTE });
const FORMER_GUEST = { authorId: null, authorName: 'Former guest', authorPhotoUrl: null };
const OUTBOX_ENTRY = { clientId: 'client-1', body: 'Hello', broadcast: false, replyTo: null };

const reduceActions = (state, ...actions) => actions.reduce(chatSlice.reducer, state);
const listSeqs = (messages) => messages.map(({ seq }) => seq);
const receiveEvents = (...events) => receiveChatEvents(events);
const receiveMessage = (seq, fields) => receiveEvents(createNewMessageEvent(seq, fields));
const receiveDeletion = (seq, id) => receiveEvents({ type: 'message:delete', seq, id });
const requestLatest = (requestId = 'latest') => loadLatestMessages.pending(requestId);
const resolveLatest = (messages, requestId = 'latest') =>
  loadLatestMessages.fulfilled(
    { messages, pinned: messages.filter(({ pinnedUntil }) => pinnedUntil) },
    requestId,
  );
const requestOlder = () => loadOlderMessages.pending('older');
const resolveOlder = (messages) => loadOlderMessages.fulfilled({ messages }, 'older');

function createLiveState(messages) {
  return reduceActions(
    undefined,
    markLive(messages.at(-1)?.seq ?? 0),
    requestLatest(),
    resolveLatest(messages),
  );
}

describe('events', () => {
  test('a repeated event adds no second message', () => {
    const state = reduceActions(createLiveState([]), receiveMessage(1), receiveMessage(2), receiveMessage(1));
    expect(listSeqs(state.messages)).toEqual([1, 2]);
  });

  test('a repeated event does not lower the replay position', () => {
    expect(reduceActions(createLiveState([]), receiveMessage(5), receiveMessage(1)).seq).toBe(5);
  });

  test('a message of an unloaded page is left out, so that the history has no gap', () => {
    const state = reduceActions(createLiveState(createMessageRange(101, 300)), receiveMessage(7));
    expect(state.messages[0].seq).toBe(101);
  });

  test('a replayed message that was deleted since is not added', () => {
    const state = reduceActions(createLiveState([]), receiveMessage(1, { deleted: true, body: '' }));
    expect(state.messages).toEqual([]);
  });

  test('a deletion removes the message, its pin and its quotes', () => {
    const state = reduceActions(
      createLiveState([createMessage(1, PINNED_FIELDS), REPLY]),
      updateDraft({ body: 'Agreed', replyTo: QUOTE }),
      receiveDeletion(3, 'message-1'),
    );
    expect(state).toMatchObject({
      messages: [{ seq: 2, replyTo: REMOVED_QUOTE }],
      pinned: [],
      draft: { body: 'Agreed', replyTo: null },
    });
  });

  test('a deletion reaches a quote that arrived in the same replay', () => {
    const state = reduceActions(
      createLiveState([createMessage(1)]),
      receiveEvents(createNewMessageEvent(2, REPLY), { type: 'message:delete', seq: 3, id: 'message-1' }),
    );
    expect(state.messages).toMatchObject([{ replyTo: REMOVED_QUOTE }]);
  });

  test('an author update renames messages and quotes', () => {
    const event = { type: 'author:update', seq: 3, id: BEN.authorId, author: FORMER_GUEST, erased: false };
    const state = reduceActions(createLiveState([createMessage(1), REPLY]), receiveEvents(event));
    expect(state.messages).toMatchObject([FORMER_GUEST, { replyTo: { authorName: 'Former guest' } }]);
  });

  test('an erased author leaves no trace in the state', () => {
    const event = { type: 'author:update', seq: 3, id: BEN.authorId, author: FORMER_GUEST, erased: true };
    const messages = [createMessage(1), { ...REPLY, reactions: { [BEN.authorId]: '👍' } }];
    const state = reduceActions(createLiveState(messages), receiveEvents(event));
    expect(JSON.stringify(state)).not.toMatch(/ben|Message 1/i);
  });

  test('pinning a message of an unloaded page adds only the pin', () => {
    const event = { type: 'broadcast:pin', seq: 301, message: createMessage(7, PINNED_FIELDS) };
    const state = reduceActions(createLiveState(createMessageRange(101, 300)), receiveEvents(event));
    expect([listSeqs(state.pinned), state.messages.length]).toEqual([[7], 200]);
  });

  test('an unpinned broadcast stays in the history', () => {
    const event = { type: 'message:update', seq: 2, message: createMessage(1, { broadcast: true }) };
    const state = reduceActions(createLiveState([createMessage(1, PINNED_FIELDS)]), receiveEvents(event));
    expect(state).toMatchObject({ pinned: [], messages: [{ broadcast: true }] });
  });

  test('a confirmed message leaves the outbox', () => {
    const confirmation = receiveMessage(1, { clientId: OUTBOX_ENTRY.clientId });
    expect(reduceActions(createLiveState([]), enqueueMessage(OUTBOX_ENTRY), confirmation).outbox).toEqual([]);
  });
});

describe('history', () => {
  test('events that arrive during a request are applied over its page', () => {
    const state = reduceActions(
      undefined,
      markLive(2),
      requestLatest(),
      receiveMessage(3),
      receiveDeletion(4, 'message-1'),
      receiveMessage(5),
      resolveLatest(createMessageRange(1, 3)),
    );
    expect(listSeqs(state.messages)).toEqual([2, 3, 5]);
  });

  test('a deletion that arrives while an older page loads is applied to that page', () => {
    const state = reduceActions(
      createLiveState(createMessageRange(4, 203)),
      requestOlder(),
      receiveDeletion(204, 'message-2'),
      resolveOlder(createMessageRange(1, 3)),
    );
    expect(listSeqs(state.messages).slice(0, 3)).toEqual([1, 3, 4]);
  });

  test('a page requested before a resync is ignored', () => {
    const actions = [
      requestLatest('stale'),
      markOutOfSync(9),
      requestLatest(),
      resolveLatest([createMessage(1)], 'stale'),
    ];
    expect(reduceActions(createLiveState([]), ...actions)).toMatchObject({ messages: [], isSynced: false });
  });

  test('the page loaded after a resync replaces all stored messages', () => {
    const actions = [markOutOfSync(250), requestLatest(), resolveLatest(createMessageRange(51, 250))];
    const state = reduceActions(createLiveState(createMessageRange(1, 100)), ...actions);
    expect([state.messages[0].seq, state.hasOlder]).toEqual([51, true]);
  });

  test.each([
    ['keeps the stored messages that it overlaps', 51, 1],
    ['drops the stored messages that it does not reach', 151, 151],
  ])('a page loaded while disconnected %s', (_, firstSeq, expectedOldestSeq) => {
    const actions = [
      markDisconnected(),
      requestLatest(),
      resolveLatest(createMessageRange(firstSeq, firstSeq + 199)),
    ];
    const state = reduceActions(createLiveState(createMessageRange(1, 100)), ...actions);
    expect(listSeqs(state.messages)).toEqual(listSeqs(createMessageRange(expectedOldestSeq, firstSeq + 199)));
  });

  test('a page confirms a message whose event was lost', () => {
    const page = resolveLatest([createMessage(1, { clientId: OUTBOX_ENTRY.clientId })]);
    expect(
      reduceActions(createLiveState([]), enqueueMessage(OUTBOX_ENTRY), requestLatest(), page).outbox,
    ).toEqual([]);
  });
});

describe('read position', () => {
  const createReadingState = () => reduceActions(createLiveState([createMessage(1)]), setReading(true));

  test('the first page counts as read', () => {
    expect(createLiveState(createMessageRange(1, 3))).toMatchObject({ readSeq: 3, dividerSeq: null });
  });

  test('a message that arrives on screen is read, with no divider', () => {
    expect(reduceActions(createReadingState(), receiveMessage(2))).toMatchObject({
      readSeq: 2,
      dividerSeq: null,
    });
  });

  test('a replayed message gets the divider even on screen', () => {
    expect(reduceActions(createReadingState(), markDisconnected(), receiveMessage(2)).dividerSeq).toBe(1);
  });

  test('the divider stays after reading, until it is reset', () => {
    const state = reduceActions(createLiveState([createMessage(1)]), receiveMessage(2), setReading(true));
    expect([state.dividerSeq, reduceActions(state, resetDivider()).dividerSeq]).toEqual([1, null]);
  });
});

describe('persistence', () => {
  test('the latest 100 messages are stored with their replay position', () => {
    const persisted = pickPersistedChat(createLiveState(createMessageRange(1, 150)));
    expect(persisted).toMatchObject({ messages: createMessageRange(51, 150), hasOlder: true, seq: 150 });
  });

  test.each([
    ['before the first page', [markLive(5)]],
    ['for a page requested before the socket was ready', [requestLatest(), resolveLatest([]), markLive(5)]],
    ['after a resync', [markLive(5), requestLatest(), resolveLatest([]), markOutOfSync(9)]],
  ])('no replay position is stored %s', (_, actions) => {
    expect(pickPersistedChat(reduceActions(undefined, ...actions)).seq).toBeNull();
  });

  test('the draft and the outbox are stored', () => {
    const state = reduceActions(
      createLiveState([]),
      enqueueMessage(OUTBOX_ENTRY),
      updateDraft({ body: 'Next' }),
    );
    expect(pickPersistedChat(state)).toMatchObject({ outbox: [OUTBOX_ENTRY], draft: { body: 'Next' } });
  });
});

describe('rows', () => {
  const buildRows = (fields) =>
    buildChatRows({
      messages: [],
      outbox: [],
      hasOlder: false,
      dividerSeq: null,
      viewerId: 'ana',
      ...fields,
    });

  test('a day pill starts each date in hostel time', () => {
    const messages = [
      createMessage(1, { sentAt: '2027-07-07T23:59:00+01:00' }),
      createMessage(2, { sentAt: '2027-07-08T00:01:00+01:00' }),
    ];
    expect(buildRows({ messages }).map(({ type }) => type)).toEqual(['day', 'message', 'day', 'message']);
  });

  test('the divider precedes the first unread message of another author', () => {
    const messages = [createMessage(1, { authorId: 'ana' }), createMessage(2)];
    expect(buildRows({ messages, dividerSeq: 0 }).map(({ type }) => type)).toEqual([
      'day',
      'message',
      'divider',
      'message',
    ]);
  });

  test.each([
    ['the same author continues a group', {}, {}, false],
    ['a pause starts a group', {}, { sentAt: '2027-07-08T11:06:00+01:00' }, true],
    ['each former guest’s message starts a group', FORMER_GUEST, FORMER_GUEST, true],
  ])('%s', (_, firstFields, secondFields, expected) => {
    const messages = [createMessage(1, firstFields), createMessage(2, secondFields)];
    expect(buildRows({ messages }).at(-1).startsGroup).toBe(expected);
  });

  test('an own message keeps its key when it is confirmed', () => {
    const messages = [createMessage(1, { authorId: 'ana', clientId: OUTBOX_ENTRY.clientId })];
    expect(buildRows({ messages }).at(-1).key).toBe(buildRows({ outbox: [OUTBOX_ENTRY] }).at(-1).key);
  });
});

describe('text', () => {
  test('a web address becomes a link without the punctuation around it', () => {
    expect(splitLinks('Tickets (Https://tram.example/28?a=1).')).toEqual([
      { text: 'Tickets (' },
      { text: 'Https://tram.example/28?a=1', url: 'https://tram.example/28?a=1' },
      { text: ').' },
    ]);
  });

  test.each([
    'javascript:alert(1)',
    'ftp://files.example.com',
    'example.com',
    'ana@example.com',
    'bunkside://app',
  ])('%s stays text', (text) => expect(splitLinks(text)).toEqual([{ text }]));

  test('a www address becomes an https link', () => {
    expect(splitLinks('www.example.com')).toEqual([
      { text: 'www.example.com', url: 'https://www.example.com' },
    ]);
  });

  test.each([
    ['🎉', true],
    ['❤️ 👍🏽 🇵🇹', true],
    ['👨‍👩‍👧', true],
    ['😂😂😂😂', false],
    ['12', false],
    ['Hi 👋', false],
  ])('isShortEmojiText(%s) is %s', (text, expected) => expect(isShortEmojiText(text)).toBe(expected));
});

describe('greetings', () => {
  test('a greeting replaces an unedited greeting', () => {
    const state = reduceActions(undefined, startGreeting('Hi Ben! '), startGreeting('Hi Cleo! '));
    expect(state.draft.body).toBe('Hi Cleo! ');
  });

  test('a greeting keeps typed text', () => {
    const state = reduceActions(undefined, updateDraft({ body: 'Dinner?' }), startGreeting('Hi Cleo! '));
    expect(state.draft.body).toBe('Dinner?');
  });
});
