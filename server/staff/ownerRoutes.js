import { allowAccess } from '../sessions/accessRules.js';
import { createTokenResponse } from './accounts.js';
import { createInvite, listOpenInvites, revokeInvite } from './invites.js';
import { listStaffMembers, removeStaffMember } from './members.js';
import { closeHostel, transferOwnership } from './ownership.js';

export function registerOwnerRoutes(server, context) {
  server.get('/invites', allowAccess('owner'), ({ session }) => listOpenInvites(context, session));

  server.post('/invites', allowAccess('owner'), async ({ session }, reply) =>
    reply.status(201).send(await createInvite(context, session)),
  );

  server.delete('/invites/:id', allowAccess('owner'), async ({ session, params }, reply) => {
    await revokeInvite(context, session, params.id);
    return reply.status(204).send();
  });

  server.get('/staff', allowAccess('owner'), ({ session }) => listStaffMembers(context, session));

  server.delete('/staff/:userId', allowAccess('owner'), async ({ session, params }, reply) => {
    await removeStaffMember(context, session, params.userId);
    return reply.status(204).send();
  });

  server.post('/staff/:userId/ownership', allowAccess('owner'), async ({ session, params }, reply) => {
    await transferOwnership(context, session, params.userId);
    return reply.status(204).send();
  });

  server.delete('/hostels/:hostelId', allowAccess('owner'), async ({ session, body }) =>
    createTokenResponse(context, await closeHostel(context, session, body)),
  );
}
