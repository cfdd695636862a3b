import { extensionSchema, linkOpenSchema } from '@bunkside/rules/extension.js';
import { hostelSchema, hostelUpdateOptionsSchema, newHostelSchema } from '@bunkside/rules/hostels.js';
import { parseChanges, parseInput } from '../http/input.js';
import { createRateLimit } from '../http/rateLimit.js';
import { allowAccess } from '../sessions/accessRules.js';
import { createHostel } from './createHostel.js';
import { extendStay, recordLinkOpen } from './extensions.js';
import { findHostel, findSetupProgress } from './findHostel.js';
import { updateHostel } from './updateHostel.js';

export function registerHostelRoutes(server, context) {
  // Each change of the link by staff emails the owner.
  const linkChangeLimit = createRateLimit(context, {
    name: 'reservation_link_change',
    points: 20,
    durationSeconds: 3600,
    message: 'The reservation link can be changed 20 times an hour. Please try again later.',
  });

  server.post('/hostels', allowAccess('staffAccount'), async ({ session, body }, reply) => {
    const hostelId = await createHostel(context, session, parseInput(newHostelSchema, body));
    return reply.status(201).send({
      hostel: await findHostel(context, hostelId),
      token: context.tokens.sign({ ...session, role: 'owner', hostelId }),
    });
  });

  server.get('/hostels/:hostelId', allowAccess('member'), ({ session }) =>
    findHostel(context, session.hostelId),
  );

  server.put('/hostels/:hostelId', allowAccess('staff'), async ({ session, body }) => {
    const changes = parseChanges(hostelSchema, body);
    const { listsVersion } = parseInput(hostelUpdateOptionsSchema, body);
    if (changes.reservationUrl && session.role !== 'owner') await linkChangeLimit.consume(session.hostelId);
    await updateHostel(context, session, { changes, listsVersion });
    return findHostel(context, session.hostelId);
  });

  server.get('/hostels/:hostelId/setup', allowAccess('owner'), ({ session }) =>
    findSetupProgress(context, session.hostelId),
  );

  server.post('/me/link-opens', allowAccess('guest'), async ({ session, body }, reply) => {
    await recordLinkOpen(context, session, parseInput(linkOpenSchema, body));
    return reply.status(204).send();
  });

  server.post('/me/extension', allowAccess('guest'), async (request, reply) => {
    await extendStay(context, request, parseInput(extensionSchema, request.body));
    return reply.status(204).send();
  });
}
