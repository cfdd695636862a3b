import { deleteDataSchema, guestProfileSchema, staffProfileSchema } from '@bunkside/rules/profiles.js';
import { departureSchema } from '@bunkside/rules/stays.js';
import { authorizeOwnDeparture } from '../access/departure.js';
import { parseChanges, parseInput } from '../http/input.js';
import { assertNoBlockedWords } from '../safety/blockedWords.js';
import { allowAccess } from '../sessions/accessRules.js';
import { deleteStaffAccount } from '../staff/deleteAccount.js';
import { deleteGuestData } from './erasure.js';
import { findGuest, listGuests } from './guests.js';
import { findOwnRecord } from './ownRecord.js';
import { updateProfile } from './updateProfile.js';

async function applyGuestChanges(context, request) {
  const { session, body } = request;
  const changes = parseChanges(guestProfileSchema, body);
  const departureInput = parseChanges(departureSchema, body);
  const { displayName, interests, destinations } = changes;
  await assertNoBlockedWords(context.pool, session.hostelId, { displayName, interests, destinations });
  if ('departureDate' in departureInput) {
    changes.departure = await authorizeOwnDeparture(context, request, departureInput);
  }
  await updateProfile(context, session, changes);
}

export function registerProfileRoutes(server, context) {
  const { pool, clock } = context;

  server.get('/me', allowAccess('openSession'), ({ session }) => findOwnRecord(pool, session, clock.now()));

  server.put('/me', allowAccess('openSession'), async (request) => {
    const { session, body } = request;
    if (session.role === 'guest') await applyGuestChanges(context, request);
    else await updateProfile(context, session, parseChanges(staffProfileSchema, body));
    return findOwnRecord(pool, session, clock.now());
  });

  server.delete('/me', allowAccess('anySession'), async ({ session, body }, reply) => {
    if (session.role === 'guest') await deleteGuestData(context, session, parseInput(deleteDataSchema, body));
    else await deleteStaffAccount(context, session, body);
    return reply.status(204).send();
  });

  server.get('/guests', allowAccess('member'), ({ session }) => listGuests(pool, session, clock.now()));

  server.get('/guests/:id', allowAccess('member'), ({ session, params }) =>
    findGuest(pool, session, { guestId: params.id, now: clock.now() }),
  );
}
