import { blockedWordSchema, muteSchema, reportSchema, resolutionSchema } from '@bunkside/rules/safety.js';
import { HOUR_MS } from '@bunkside/rules/time.js';
import { parseInput } from '../http/input.js';
import { createRateLimit } from '../http/rateLimit.js';
import { allowAccess } from '../sessions/accessRules.js';
import { addBlockedWord, listBlockedWords, removeBlockedWord } from './blockedWords.js';
import { blockGuest, listBlockedGuests, unblockGuest } from './blocks.js';
import { createReport } from './createReport.js';
import { setMute } from './mutes.js';
import { listReports, resolveReport } from './reportQueue.js';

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

function registerReportRoutes(server, context) {
  const { pool } = context;
  const reportLimit = createRateLimit(context, {
    name: 'report',
    points: 10,
    durationSeconds: 3600,
    message: 'That’s a lot of reports for one hour. Please talk to reception.',
  });

  server.post('/reports', allowAccess('guest'), async ({ session, body }, reply) => {
    const report = parseInput(reportSchema, body);
    await reportLimit.consume(session.deviceHash);
    return reply.status(201).send(await createReport(context, session, report));
  });

  server.get('/reports', allowAccess('staff'), ({ session }) => listReports(pool, session));

  server.post('/reports/:id/resolve', allowAccess('staff'), async ({ session, params, body }, reply) => {
    const { deleteMessage } = parseInput(resolutionSchema, body);
    await resolveReport(pool, session, { reportId: params.id, shouldDeleteMessage: deleteMessage });
    return reply.status(204).send();
  });
}

export function registerSafetyRoutes(server, context) {
  registerBlockRoutes(server, context);
  registerMuteRoutes(server, context);
  registerBlockedWordRoutes(server, context);
  registerReportRoutes(server, context);
}
