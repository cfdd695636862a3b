import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { createPhotoForm, createTestImage } from '../photos.js';
import { EVERYONE, GUESTS, MEMBERS, OPEN_SESSIONS, OWNER, STAFF, STAFF_ACCOUNTS } from './audiences.js';

const PLACE_BODY = {
  name: 'City Museum',
  category: 'museum',
  lat: 38.7,
  lng: -9.1,
  address: '1 Quay',
  note: 'Free',
  staffPick: true,
};

function createHostelBody() {
  return {
    name: `Hostel ${randomUUID()}`,
    city: 'Lisbon',
    address: '1 Quay',
    lat: 38.7,
    lng: -9.1,
    timezone: 'Europe/Lisbon',
    currency: 'EUR',
    reservationUrl: 'https://book.example',
    website: 'https://hostel.example',
    reviewUrl: 'https://reviews.example',
    phones: ['+351 210 000 000'],
    emails: ['hello@hostel.example'],
    offerText: 'Offer',
    promoCode: 'STAY',
    coverPhotoUrl: null,
    wifiName: 'Guests',
    wifiPassword: 'secret',
    checkoutTime: '11:00',
    guideSections: [{ title: 'Breakfast', body: 'At eight' }],
  };
}

export const HOSTEL_ROUTES = {
  'GET /': { allowed: EVERYONE },
  'GET /app': { allowed: EVERYONE },
  'GET /health': { allowed: EVERYONE },
  'GET /rules': { allowed: EVERYONE },
  'GET /privacy': { allowed: EVERYONE },
  'GET /delete-data': { allowed: EVERYONE },
  'GET /app/*': { allowed: EVERYONE, needsBuild: true, buildRequest: () => ({ params: ['welcome'] }) },
  'POST /photos': {
    allowed: MEMBERS,
    buildRequest: async () => ({ body: createPhotoForm(await createTestImage().jpeg().toBuffer()) }),
  },
  'GET /photos/:name': {
    allowed: EVERYONE,
    buildRequest: async ({ records }) => ({
      params: [basename(await records.createPhotoUrl())],
      query: { size: 'list' },
    }),
  },
  'POST /hostels': {
    allowed: ['account'],
    conflicting: STAFF,
    buildRequest: () => ({ body: { ...createHostelBody(), password: 'river42' } }),
  },
  'GET /hostels/:hostelId': { allowed: MEMBERS, buildRequest: ({ hostel }) => ({ params: [hostel.id] }) },
  'PUT /hostels/:hostelId': {
    allowed: STAFF,
    buildRequest: ({ hostel }) => ({ params: [hostel.id], body: createHostelBody() }),
  },
  'GET /hostels/:hostelId/setup': { allowed: OWNER, buildRequest: ({ hostel }) => ({ params: [hostel.id] }) },
  'DELETE /hostels/:hostelId': {
    allowed: OWNER,
    buildRequest: ({ hostel }) => ({ params: [hostel.id], body: { confirmation: hostel.name } }),
  },
  'POST /me/link-opens': { allowed: GUESTS, buildRequest: () => ({ body: { link: 'reservation' } }) },
  'POST /me/extension': {
    allowed: GUESTS,
    buildRequest: ({ futureDate }) => ({ body: { departureDate: futureDate, password: null } }),
  },
  'GET /insights': { allowed: OWNER, buildRequest: () => ({ query: { days: '30' } }) },
  'GET /map/config': { allowed: OPEN_SESSIONS },
  'GET /geocode': { allowed: STAFF_ACCOUNTS, buildRequest: () => ({ query: { q: 'harbour' } }) },
  'GET /geocode/reverse': {
    allowed: STAFF_ACCOUNTS,
    buildRequest: () => ({ query: { lat: '38.71', lng: '-9.14' } }),
  },
  'GET /places': { allowed: MEMBERS },
  'POST /places': {
    allowed: STAFF,
    buildRequest: () => ({ body: { ...PLACE_BODY, clientId: randomUUID() } }),
  },
  'PUT /places/:id': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({ params: [await records.createPlaceId()], body: PLACE_BODY }),
  },
  'DELETE /places/:id': {
    allowed: STAFF,
    buildRequest: async ({ records }) => ({ params: [await records.createPlaceId()] }),
  },
};
