// Everything in dev/seed is invented: the town, the hostels and the people.
import { locateHouse, TOWN_NAME } from '../town/grid.js';

export const STAFF_PASSWORD = 'bunkside-dev';
export const RECEPTIONIST = { name: 'Tomás', email: 'reception@riverhouse.example' };

const TOWN_DEFAULTS = { city: TOWN_NAME, timezone: 'Europe/Lisbon', currency: 'EUR' };

export const RIVER_HOUSE = {
  owner: { name: 'Marta', email: 'owner@riverhouse.example' },
  details: {
    ...TOWN_DEFAULTS,
    ...locateHouse(12, 'Harbour Street'),
    name: 'River House',
    password: 'river42',
    phones: ['+351 210 000 000'],
    emails: ['hello@riverhouse.example'],
    website: 'https://riverhouse.example',
    reservationUrl: 'https://book.riverhouse.example/?checkin={checkin}&checkout={checkout}',
    reviewUrl: 'https://reviews.example/river-house',
    offerText: '10% off extra nights when you book direct',
    promoCode: 'STAY10',
    wifiName: 'RiverHouse-Guests',
    wifiPassword: 'sardines-at-sunset',
    checkoutTime: '11:00',
    guideSections: [
      { title: 'Breakfast', body: 'Free from 08:00 to 10:30 in the kitchen. Pancakes on Sundays.' },
      { title: 'Quiet hours', body: 'From 23:00 to 08:00 in the dorms. The lounge stays open all night.' },
      { title: 'Laundry', body: 'Leave a bag at reception before noon and it’s back by 19:00, for €6.' },
      {
        title: 'Luggage',
        body: 'We keep your bags for free after check-out, and you can still use the showers.',
      },
    ],
  },
};

export const NEIGHBOURS = [
  {
    owner: { name: 'Rui', email: 'owner@limoeiro.example' },
    details: {
      ...TOWN_DEFAULTS,
      ...locateHouse(7, 'Lemon Tree Lane'),
      name: 'Pensão Limoeiro',
      password: 'lemon42',
      reservationUrl: 'https://book.limoeiro.example',
    },
  },
  {
    owner: { name: 'Clara', email: 'owner@windmill.example' },
    details: {
      ...TOWN_DEFAULTS,
      ...locateHouse(18, 'Windmill Way'),
      name: 'Windmill Backpackers',
      password: 'breeze42',
      reservationUrl: 'https://book.windmill.example',
    },
  },
];
