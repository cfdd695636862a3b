import { blockedWordSchema, muteSchema } from '@bunkside/rules/safety.js';
import { HOUR_MS } from '@bunkside/rules/time.js';
import { parseInput } from '../http/input.js';
import { allowAccess } from '../sessions/accessRules.js';
import { addBlockedWord, listBlockedWords, removeBlockedWord } from './blockedWords.js';
import { blockGuest, listBlockedGuests, unblockGuest } from './blocks.js';
import { setMute } from './mutes.js';

function registerBlockRoutes(server, { pool }) {
  server.get('/blocks', allowAccess('guest'), ({ session }) => listBlockedGuests(pool, session));

  server.put('/guests/:id/block', allowAccess('guest'), async ({ session, params }, reply) => {
    await blockGuest(pool, session, params.id);
    return reply.status(204).send();
  });

  server.delete('/guests/:id/block', allowAccess('guest'), async ({ session, params }, reply) => {
    await unblockGuest(pool, session, params.id);
    return reply.status(204).send();
  });
}

function registerMuteRoutes(server, { pool, clock }) {
  server.put('/guests/:id/mute', allowAccess('staff'), async ({ session, params, body }, reply) => {
    const { hours } = parseInput(muteSchema, body);
    const mutedUntil = new Date(clock.now().getTime() + hours * HOUR_MS);
    await setMute(pool, { hostelId: session.hostelId, guestId: params.id, mutedUntil });
    return reply.status(204).send();
  });

  server.delete('/guests/:id/mute', allowAccess('staff'), async ({ session, params }, reply) => {
    await setMute(pool, { hostelId: session.hostelId, guestId: params.id, mutedUntil: null });
    return reply.status(204).send();
  });
}

function registerBlockedWordRoutes(server, { pool }) {
  server.get('/blocked-words', allowAccess('staff'), ({ session }) =>
    listBlockedWords(pool, session.hostelId),
  );

  server.post('/blocked-words', allowAccess('staff'), async ({ session, body }, reply) => {
    const { word } = parseInput(blockedWordSchema, body);
    return reply.status(201).send(await addBlockedWord(pool, session.hostelId, word));
  });

  server.delete('/blocked-words', allowAccess('staff'), ({ session, body }) => {
    const { word } = parseInput(blockedWordSchema, body);
    return removeBlockedWord(pool, session.hostelId, word);
  });
}

export function registerSafetyRoutes(server, context) {
  registerBlockRoutes(server, context);
  registerMuteRoutes(server, context);
  registerBlockedWordRoutes(server, context);
}
