import { randomUUID } from 'node:crypto';
import { addDays } from '@bunkside/rules/time.js';
import { GUESTS, MEMBERS, STAFF } from './audiences.js';

const SIGNUP_BODY = {
  name: 'Ben',
  email: 'ben@guest.example',
  paid: true,
  amountPaid: '10',
  note: 'Cash',
  arrived: true,
};

function createActivityBody(date) {
  return {
    title: 'Pub crawl',
    description: 'Four bars',
    photos: [],
    startAt: `${date}T20:00`,
    endAt: `${date}T23:00`,
    meetingPoint: { label: 'Reception', lat: 38.7, lng: -9.1 },
    price: '10',
    currency: 'EUR',
    capacity: 20,
    signupOpen: true,
    status: 'published',
  };
}

async function buildSignupListRequest({ records }) {
  return { query: { activityId: await records.createActivityId() }, namesRecord: true };
}

export const ACTIVITY_ROUTES = {
  'GET /activities': { allowed: MEMBERS },
  'GET /activities/:id': {
    allowed: MEMBERS,
    buildRequest: async ({ records }) => ({ params: [await records.createActivityId()] }),
  },
  'POST /activities': {
    allowed: STAFF,
    buildRequest: ({ futureDate }) => ({
      body: {
        ...createActivityBody(futureDate),
        clientId: randomUUID(),
        repeat: { weekdays: [1], until: addDays(futureDate, 7) },
      },
    }),
  },
  'PUT /activities/:id': {
    allowed: STAFF,
    buildRequest: async ({ records, futureDate }) => ({
      params: [await records.createActivityId()],
      body: { ...createActivityBody(futureDate), scope: 'following', emailSigners: true },
    }),
  },
  'DELETE /activities/:id': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({
      params: [await records.createActivityId()],
      query: { scope: 'following' },
    }),
  },
  'GET /activities/:id/calendar': {
    allowed: MEMBERS,
    buildRequest: async ({ records }) => ({ params: [await records.createActivityId()] }),
  },
  'POST /activities/:id/signup': {
    allowed: GUESTS,
    buildRequest: async ({ records }) => ({ params: [await records.createActivityId()] }),
  },
  'DELETE /activities/:id/signup': {
    allowed: GUESTS,
    buildRequest: async ({ records, caller, hostel }) => ({
      params: [
        (await records.createSignup(caller.row?.hostel_id === hostel.id ? caller.id : null)).activityId,
      ],
    }),
  },
  'POST /activities/:id/waitlist': {
    allowed: GUESTS,
    buildRequest: async ({ records }) => ({ params: [(await records.createWaitlistEntry()).activityId] }),
  },
  'DELETE /activities/:id/waitlist': {
    allowed: GUESTS,
    buildRequest: async ({ records }) => ({ params: [await records.createActivityId()] }),
  },
  'POST /activities/:id/waitlist/:guestId/promote': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({ params: Object.values(await records.createWaitlistEntry()) }),
  },
  'POST /activities/:id/confirmations': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({
      params: [(await records.createSignup()).activityId],
      body: { resend: false, signupId: null },
    }),
  },
  'GET /signups': { allowed: STAFF, buildRequest: buildSignupListRequest },
  'GET /signups/export': { allowed: STAFF, buildRequest: buildSignupListRequest },
  'POST /signups': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({
      body: { ...SIGNUP_BODY, activityId: await records.createActivityId(), clientId: randomUUID() },
      namesRecord: true,
    }),
  },
  'PUT /signups/:id': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({ params: [(await records.createSignup()).id], body: SIGNUP_BODY }),
  },
  'DELETE /signups/:id': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({
      params: [(await records.createSignup()).id],
      query: { refundStatus: 'due' },
    }),
  },
  'GET /refunds': { allowed: STAFF },
  'PUT /refunds/:id': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({
      params: [await records.createRefundId()],
      body: { status: 'refunded' },
    }),
  },
};
