import { STAFF_PASSWORD } from '../factories.js';
import { ALL_SESSIONS, GUESTS, MEMBERS, OPEN_SESSIONS, STAFF } from './audiences.js';

export const PEOPLE_ROUTES = {
  'GET /me': { allowed: OPEN_SESSIONS },
  'PUT /me': {
    allowed: OPEN_SESSIONS,
    buildRequest: ({ futureDate }) => ({
      body: {
        name: 'Samuel',
        displayName: 'Anabela',
        email: 'ana@guest.example',
        photoUrl: null,
        country: 'PT',
        interests: ['Hiking'],
        destinations: ['Porto'],
        hidden: false,
        departureDate: futureDate,
      },
    }),
  },
  'DELETE /me': {
    allowed: ALL_SESSIONS,
    conflicting: ['owner'],
    buildRequest: () => ({ body: { password: STAFF_PASSWORD, eraseMessages: false } }),
  },
  'GET /guests': { allowed: MEMBERS },
  'GET /guests/:id': {
    allowed: MEMBERS,
    buildRequest: async ({ records }) => ({ params: [await records.createGuestId()] }),
  },
  'GET /blocks': { allowed: GUESTS },
  'PUT /guests/:id/block': {
    allowed: GUESTS,
    buildRequest: async ({ records }) => ({ params: [await records.createGuestId()] }),
  },
  'DELETE /guests/:id/block': {
    allowed: GUESTS,
    async buildRequest({ records, caller }) {
      const guestId = await records.createGuestId();
      await caller.put(`/guests/${guestId}/block`);
      return { params: [guestId] };
    },
  },
  'PUT /guests/:id/mute': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({ params: [await records.createGuestId()], body: { hours: 1 } }),
  },
  'DELETE /guests/:id/mute': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({ params: [await records.createGuestId()] }),
  },
  'GET /blocked-words': { allowed: STAFF },
  'POST /blocked-words': { allowed: STAFF, buildRequest: () => ({ body: { word: 'spam' } }) },
  'DELETE /blocked-words': { allowed: STAFF, buildRequest: () => ({ body: { word: 'spam' } }) },
  'GET /reports': { allowed: STAFF },
  'POST /reports': {
    allowed: GUESTS,
    buildRequest: async ({ records }) => ({
      body: { guestId: await records.createGuestId(), messageId: null, reason: 'spam', note: 'Adverts' },
      namesRecord: true,
    }),
  },
  'POST /reports/:id/resolve': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({
      params: [await records.createReportId()],
      body: { deleteMessage: false },
    }),
  },
  'GET /messages': { allowed: MEMBERS, buildRequest: () => ({ query: { before: '' } }) },
  'GET /messages/pinned': { allowed: MEMBERS },
  'DELETE /messages/:id': {
    allowed: MEMBERS,
    buildRequest: async ({ records, caller }) => ({ params: [await records.createMessageId(caller.id)] }),
  },
  'PUT /messages/:id/reaction': {
    allowed: MEMBERS,
    buildRequest: async ({ records, caller }) => ({
      params: [await records.createMessageId(caller.id)],
      body: { emoji: '👍' },
    }),
  },
  'POST /messages/:id/broadcast': {
    allowed: STAFF,
    buildRequest: async ({ records, caller }) => ({ params: [await records.createMessageId(caller.id)] }),
  },
  'DELETE /messages/:id/pin': {
    allowed: STAFF,
    buildRequest: async ({ records, caller }) => ({ params: [await records.createMessageId(caller.id)] }),
  },
};
