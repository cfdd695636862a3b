import { buildServer } from '../../server/buildServer.js';
import { queryRow } from '../../server/database/queries.js';
import { TOWN_PLACES } from '../town/places.js';
import { createApiClient } from './apiClient.js';
import { NEIGHBOURS, RECEPTIONIST, RIVER_HOUSE, STAFF_PASSWORD } from './hostels.js';
import { seedWeek } from './seedWeek.js';

async function ensureAccount(api, { name, email }) {
  const account = await queryRow(
    api.context.pool,
    `SELECT id, coalesce(role, 'staff') AS role, hostel_id AS "hostelId", session_version AS "sessionVersion"
       FROM users LEFT JOIN staff_members ON user_id = id WHERE email = $1`,
    [email],
  );
  if (account) return createApiClient(api, api.context.tokens.sign(account));
  const { token } = await createApiClient(api).post('/staff/signup', {
    name,
    email,
    password: STAFF_PASSWORD,
  });
  return createApiClient(api, token);
}

/** Returns the owner's client. */
async function ensureHostel(api, { owner: ownerAccount, details }, places = []) {
  const account = await ensureAccount(api, ownerAccount);
  if (account.hostelId) return account;
  const owner = createApiClient(api, (await account.post('/hostels', details)).token);
  for (const place of places) await owner.post('/places', place);
  return owner;
}

async function ensureReceptionist(api, owner) {
  const account = await ensureAccount(api, RECEPTIONIST);
  if (account.hostelId) return account;
  const { code } = await owner.post('/invites');
  return createApiClient(api, (await account.post('/invites/redeem', { inviteCode: code })).token);
}

/** Adds what is missing to a migrated database. A new week is added only when the board is empty. */
export async function seedDatabase(dependencies) {
  const clock = { offsetMs: 0, now: () => new Date(Date.now() + clock.offsetMs) };
  const api = await buildServer({ ...dependencies, clock, logOptions: { level: 'warn' } });
  try {
    for (const neighbour of NEIGHBOURS) await ensureHostel(api, neighbour);
    const owner = await ensureHostel(api, RIVER_HOUSE, TOWN_PLACES);
    const board = await owner.get('/activities');
    if (board.length === 0)
      await seedWeek(api, { owner, receptionist: await ensureReceptionist(api, owner) });
  } finally {
    await api.server.close();
  }
}
