import { queryRows } from '../../server/database/queries.js';
import { createGuest, createHostel } from './factories.js';

/** Sets the clock to `now`, a Thursday noon by default, and creates a Lisbon hostel with one guest. */
export async function createBoardFixture(
  server,
  { now = '2027-07-08T12:00:00+01:00', ...hostelColumns } = {},
) {
  server.clock.set(now);
  const hostel = await createHostel(server, hostelColumns);
  return { hostel, staff: hostel.owner, guest: await createGuest(server, hostel) };
}

/** Posts a pub crawl on Saturday 10 July 2027 at 22:00. `fields` override the request body. */
export function postActivity(staff, fields) {
  return staff.post('/activities', { title: 'Pub crawl', startAt: '2027-07-10T22:00', ...fields });
}

/** Like postActivity, but returns the record and throws unless the status is 201. */
export async function addActivity(staff, fields) {
  const { status, body } = await postActivity(staff, fields);
  if (status !== 201) throw new Error(`POST /activities returned status ${status}: ${body.message}`);
  return body;
}

export function putActivity(staff, activity, changes) {
  return staff.put(`/activities/${activity.id}`, changes);
}

export async function getBoard(person) {
  return (await person.get('/activities')).body;
}

/** Creates `count` guests, signs them up for `activity`, and returns them. */
export async function signUpNewGuests(server, activity, count) {
  const guests = [];
  for (let index = 0; index < count; index += 1) {
    const guest = await createGuest(server, { id: activity.hostelId });
    await guest.post(`/activities/${activity.id}/signup`);
    guests.push(guest);
  }
  return guests;
}

export async function addPaidSignup(staff, activity) {
  const { body: signup } = await staff.post('/signups', { activityId: activity.id, name: 'Walk-in' });
  await staff.put(`/signups/${signup.id}`, { paid: true, amountPaid: '10' });
}

export async function getNotices(person) {
  return (await person.get('/messages')).body.filter((message) => message.notice);
}

/** Returns the stored start instants of the hostel's activities, in UTC and in order. */
export async function getStoredStartTimes(server, hostel) {
  const rows = await queryRows(
    server.pool,
    'SELECT start_at FROM activities WHERE hostel_id = $1 ORDER BY start_at',
    [hostel.id],
  );
  return rows.map((row) => row.start_at.toISOString());
}
