import { HOSTEL } from './hostelFixture';

export const GUEST = {
  id: '00000000-0000-4000-8000-000000000002',
  role: 'guest',
  hostelId: HOSTEL.id,
  hostelName: HOSTEL.name,
  status: 'active',
  active: true,
  displayName: 'Ana',
  email: null,
  photoUrl: null,
  country: null,
  interests: [],
  destinations: [],
  hidden: false,
  departureDate: '2027-07-12',
  joinedAt: '2027-07-07T15:00:00+01:00',
  accessEndsAt: '2027-07-14T00:00:00+01:00',
  maxDepartureDate: '2027-08-06',
  mutedUntil: null,
};

export const STAFF = {
  id: '00000000-0000-4000-8000-000000000003',
  role: 'staff',
  hostelId: HOSTEL.id,
  name: 'Sam',
  email: 'sam@riverhouse.example',
  photoUrl: null,
};

export const OWNER = { ...STAFF, role: 'owner' };
export const ACCOUNT = { ...STAFF, hostelId: null };

/** Returns an unsigned JWT. The app only decodes tokens. */
export function createFakeToken({ id, role, hostelId }) {
  return `header.${Buffer.from(JSON.stringify({ sub: id, role, hostelId })).toString('base64url')}.signature`;
}
