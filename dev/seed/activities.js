import { locateHouse } from '../town/grid.js';

function createMeetingPoint(label, houseNumber, streetName) {
  const { lat, lng } = locateHouse(houseNumber, streetName);
  return { label, lat, lng };
}

/** `covers` name drawings in app/assets/covers. The first `guestCount` guests who are still staying sign up. */
export const WEEK_ACTIVITIES = [
  {
    dayOffset: -1,
    time: '19:30',
    title: 'Tapas evening',
    price: '10',
    capacity: 12,
    covers: ['food'],
    guestCount: 8,
  },
  {
    dayOffset: 1,
    time: '10:30',
    title: 'Old town walking tour',
    description:
      'Two easy hours of tiles, trams and back streets with Tomás, ending at the best custard tarts in town.',
    covers: ['town', 'food'],
    guestCount: 7,
  },
  {
    dayOffset: 1,
    time: '22:00',
    title: 'Harbour pub crawl',
    description: 'Four bars and a club, with a welcome drink in each. Bring your ID and pay at reception.',
    price: '15',
    capacity: 20,
    covers: ['night', 'lounge', 'town'],
    guestCount: 9,
  },
  {
    dayOffset: 2,
    time: '09:00',
    title: 'Surf lesson for beginners',
    description: 'Board, wetsuit and a patient teacher included. You need to be able to swim.',
    price: '35',
    capacity: 4,
    meetingPoint: createMeetingPoint('Surf hut, The Promenade', 2, 'The Promenade'),
    covers: ['beach'],
    guestCount: 4,
  },
  {
    dayOffset: 2,
    time: '19:30',
    title: 'Family pizza dinner',
    description: 'We make the dough, you pick the toppings. Tell us if you’re vegan or gluten-free.',
    price: '8.50',
    capacity: 16,
    covers: ['food', 'lounge'],
    guestCount: 6,
  },
  {
    dayOffset: 3,
    time: '08:30',
    title: 'Clifftop hike',
    description: 'Twelve kilometres along the coast, with a swim halfway. Bring water and proper shoes.',
    price: '5',
    capacity: 12,
    meetingPoint: createMeetingPoint('Central Station', 12, 'Station Road'),
    covers: ['hike', 'beach'],
    guestCount: 5,
  },
  {
    dayOffset: 4,
    time: '18:00',
    title: 'Rooftop yoga',
    description: 'A slow hour for tired backs. Mats are provided.',
    capacity: 10,
    covers: ['sunset'],
    guestCount: 3,
  },
  {
    dayOffset: 5,
    time: '21:00',
    title: 'Open mic night',
    description: 'The house guitar is tuned. Poems and bad jokes are welcome too.',
    covers: ['lounge'],
    guestCount: 2,
  },
  {
    dayOffset: 6,
    time: '11:00',
    title: 'Market tour',
    description: 'Meet the stallholders we buy from, and taste as you go.',
    price: '12',
    capacity: 8,
    covers: ['town'],
    guestCount: 1,
  },
  {
    dayOffset: 7,
    time: '15:00',
    title: 'Boat trip to the islands',
    status: 'draft',
    price: '28',
    covers: ['beach'],
    guestCount: 0,
  },
];

export const LAST_MINUTE_ACTIVITY = {
  title: 'Board games in the lounge',
  description: 'Cards, dice and free popcorn.',
  covers: ['lounge'],
  guestCount: 4,
};
