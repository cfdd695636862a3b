import { createAccount, createActivity, createGuest, createHostel, insertMessage } from './factories.js';
import { addPlaces, CITY_MUSEUM } from './places.js';

const VIEWER_FACTORIES_BY_ROLE = {
  visitor: () => null,
  account: (server) => createAccount(server),
  'waiting-guest': (server, hostel) => createGuest(server, hostel, { status: 'waiting' }),
  'ended-guest': (server, hostel) => createGuest(server, hostel, { status: 'ended' }),
  guest: (server, hostel) => createGuest(server, hostel),
  owner: (server, hostel) => hostel.owner,
};

/** Creates a hostel with no records, and a `viewer` with `role`. `parameters` are the values for path templates. */
export async function createEmptyFixture(server, role) {
  const hostel = await createHostel(server);
  const viewer = await VIEWER_FACTORIES_BY_ROLE[role](server, hostel);
  return { hostel, viewer, parameters: { hostelId: hostel.id, joinKey: hostel.join_key } };
}

/** Like createEmptyFixture, with at least one record for each list of the app. */
export async function createPopulatedFixture(server, role) {
  const { hostel, viewer, parameters } = await createEmptyFixture(server, role);
  const { owner } = hostel;
  const kenji = await createGuest(server, hostel, { display_name: 'Kenji', interests: ['Cycling'] });
  const noah = await createGuest(server, hostel, { display_name: 'Noah' });
  const victor = await createGuest(server, hostel, { display_name: 'Victor' });
  const activity = await createActivity(server, hostel);
  const [place] = await addPlaces(hostel, [CITY_MUSEUM]);

  await createActivity(server, hostel, { title: 'Surf lesson', status: 'draft' });
  await insertMessage(server, hostel, kenji, { body: 'Anyone up for dinner?' });
  await kenji.post(`/activities/${activity.id}/signup`);
  await kenji.post('/reports', { guestId: noah.id, reason: 'spam' });
  await owner.post('/blocked-words', { word: 'crypto' });
  if (role === 'guest') await viewer.put(`/guests/${noah.id}/block`);

  // Removing a guest with a paid seat creates a bar and a refund.
  const { body: signup } = await victor.post(`/activities/${activity.id}/signup`);
  await owner.put(`/signups/${signup.id}`, { paid: true });
  await owner.post(`/guests/${victor.id}/remove`);

  return {
    hostel,
    viewer,
    parameters: { ...parameters, activityId: activity.id, placeId: place.id, guestId: kenji.id },
  };
}
