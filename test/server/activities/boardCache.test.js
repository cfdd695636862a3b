import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@bunkside/rules/time.js';
import { createActivity, createGuest, createHostel } from '../../support/factories.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

async function readBoard(person) {
  return (await person.get('/activities')).body;
}

async function createCachedBoard() {
  const hostel = await createHostel(server);
  const activity = await createActivity(server, hostel);
  const guest = await createGuest(server, hostel);
  await readBoard(guest);
  return { hostel, activity, guest };
}

test('a row that another process changed is served at once', async () => {
  const { activity, guest } = await createCachedBoard();

  await server.pool.query("UPDATE activities SET title = 'Quiz' WHERE id = $1", [activity.id]);

  assert.equal((await readBoard(guest))[0].title, 'Quiz');
});

test('a cached activity leaves the board when it ends', async () => {
  const { guest } = await createCachedBoard();

  server.clock.advance(3 * DAY_MS);

  assert.deepEqual(await readBoard(guest), []);
});

test('a new time zone changes the cached times', async () => {
  const { hostel, guest } = await createCachedBoard();

  await hostel.owner.put(`/hostels/${hostel.id}`, { timezone: 'Asia/Tokyo' });

  assert.match((await readBoard(guest))[0].startAt, /\+09:00$/);
});

test('a guest’s own sign-up does not show on another guest’s board', async () => {
  const { hostel, activity, guest } = await createCachedBoard();
  const otherGuest = await createGuest(server, hostel);
  await guest.post(`/activities/${activity.id}/signup`);

  const boards = await Promise.all([guest, otherGuest].map(readBoard));

  assert.deepEqual(
    boards.map(([{ signedUp }]) => signedUp),
    [true, false],
  );
});
