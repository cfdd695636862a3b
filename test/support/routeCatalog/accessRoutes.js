import { randomUUID } from 'node:crypto';
import { GUEST_PASSWORD, STAFF_PASSWORD } from '../factories.js';
import { EVERYONE, OPEN_STAYS, OWNER, STAFF, STAFF_ACCOUNTS } from './audiences.js';

export const ACCESS_ROUTES = {
  'GET /hostels': { allowed: EVERYONE, buildRequest: () => ({ query: { query: 'river' } }) },
  'POST /guest/scan': {
    allowed: EVERYONE,
    buildRequest: ({ hostel }) => ({ body: { joinKey: hostel.join_key } }),
  },
  'POST /guest/join': {
    allowed: EVERYONE,
    buildRequest: ({ hostel, futureDate }) => ({
      body: {
        hostelId: hostel.id,
        password: GUEST_PASSWORD,
        displayName: 'Ana',
        email: 'ana@guest.example',
        deviceUserId: randomUUID(),
        departureDate: futureDate,
      },
    }),
  },
  'POST /me/scan': {
    allowed: OPEN_STAYS,
    buildRequest: ({ hostel }) => ({ body: { joinKey: hostel.join_key }, namesRecord: true }),
  },
  'POST /me/leave': { allowed: OPEN_STAYS },
  'POST /guests/:id/approve': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({ params: [await records.createGuestId({ status: 'waiting' })] }),
  },
  'GET /guests/:id/checkout-preview': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({ params: [await records.createGuestId()] }),
  },
  'POST /guests/:id/checkout': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({ params: [await records.createGuestId()] }),
  },
  'POST /guests/:id/remove': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({ params: [await records.createGuestId()] }),
  },
  'PUT /guests/:id': {
    allowed: STAFF,
    buildRequest: async ({ records, futureDate }) => ({
      params: [await records.createGuestId()],
      body: { departureDate: futureDate },
    }),
  },
  'GET /bars': { allowed: STAFF },
  'DELETE /bars/:id': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({ params: [await records.createBarId()] }),
  },
  'GET /hostels/:hostelId/access': {
    allowed: OWNER,
    buildRequest: ({ hostel }) => ({ params: [hostel.id] }),
  },
  'PUT /hostels/:hostelId/access': {
    allowed: OWNER,
    buildRequest: ({ hostel }) => ({ params: [hostel.id], body: { approvalRequired: false } }),
  },
  'PUT /hostels/:hostelId/password': {
    allowed: OWNER,
    buildRequest: ({ hostel }) => ({
      params: [hostel.id],
      body: { password: randomUUID().slice(0, 8), signOutGuests: false },
    }),
  },
  'POST /hostels/:hostelId/join-key': {
    allowed: OWNER,
    buildRequest: ({ hostel }) => ({ params: [hostel.id] }),
  },
  'POST /session/refresh': { allowed: STAFF_ACCOUNTS },
  'POST /staff/signup': {
    allowed: EVERYONE,
    buildRequest: () => ({
      body: {
        name: 'Sam',
        email: `${randomUUID()}@hostel.example`,
        password: STAFF_PASSWORD,
        inviteCode: null,
      },
    }),
  },
  'POST /staff/signin': {
    allowed: EVERYONE,
    buildRequest: ({ hostel }) => ({ body: { email: hostel.owner.row.email, password: STAFF_PASSWORD } }),
  },
  'POST /staff/forgot-password': {
    allowed: EVERYONE,
    buildRequest: async ({ records }) => ({ body: { email: await records.createAccountEmail() } }),
  },
  'POST /staff/check-reset-link': {
    allowed: EVERYONE,
    buildRequest: async ({ records }) => ({ body: { token: await records.createResetToken() } }),
  },
  'POST /staff/reset-password': {
    allowed: EVERYONE,
    buildRequest: async ({ records }) => ({
      body: { token: await records.createResetToken(), password: 'another-password' },
    }),
  },
  'PUT /me/password': {
    allowed: STAFF_ACCOUNTS,
    buildRequest: () => ({ body: { currentPassword: STAFF_PASSWORD, password: 'another-password' } }),
  },
  'GET /invites': { allowed: OWNER },
  'DELETE /invites/:id': {
    allowed: OWNER,
    buildRequest: async ({ records }) => ({ params: [(await records.createInvite()).id] }),
  },
  'POST /invites/redeem': {
    allowed: ['account'],
    conflicting: STAFF,
    buildRequest: async ({ records }) => ({ body: { inviteCode: (await records.createInvite()).code } }),
  },
  'POST /invites': { allowed: OWNER },
  'GET /staff': { allowed: OWNER },
  'DELETE /staff/:userId': {
    allowed: OWNER,
    buildRequest: async ({ records }) => ({ params: [await records.createStaffId()] }),
  },
  'POST /staff/:userId/ownership': {
    allowed: OWNER,
    buildRequest: async ({ records }) => ({ params: [await records.createStaffId()] }),
  },
};
