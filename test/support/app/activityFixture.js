import { HOSTEL } from './hostelFixture';
import { STAFF } from './meFixtures';

export const ACTIVITY = {
  id: '00000000-0000-4000-8000-000000000010',
  hostelId: HOSTEL.id,
  seriesId: null,
  title: 'Pub crawl',
  description: '',
  photos: [],
  startAt: '2027-07-10T22:00:00+01:00',
  endAt: '2027-07-11T00:00:00+01:00',
  meetingPoint: { label: 'Reception', lat: HOSTEL.lat, lng: HOSTEL.lng },
  price: '10.00',
  currency: 'EUR',
  capacity: 12,
  signupOpen: true,
  status: 'published',
  signupCount: 3,
  lastMinute: false,
  signedUp: false,
  amountPaid: null,
  othersWaiting: false,
  waitlistPosition: null,
  createdBy: STAFF.id,
  createdAt: '2027-07-01T09:00:00+01:00',
};
