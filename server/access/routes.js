import {
  accessSettingsSchema,
  guestJoinSchema,
  hostelSearchSchema,
  scanSchema,
} from '@bunkside/rules/guestJoin.js';
import { guestPasswordChangeSchema } from '@bunkside/rules/guestPassword.js';
import { departureDateSchema } from '@bunkside/rules/stays.js';
import { runTransaction } from '../database/queries.js';
import { parseChanges, parseInput } from '../http/input.js';
import { allowAccess } from '../sessions/accessRules.js';
import {
  changeGuestPassword,
  findAccessSettings,
  replaceJoinKey,
  setApprovalRequired,
} from './accessSettings.js';
import { loadCheckoutPreview } from './checkoutPreview.js';
import { removeBar, listBars } from './deviceRestrictions.js';
import { endStay } from './endStay.js';
import { findHostelByJoinKey, searchHostels } from './hostelDirectory.js';
import { joinHostel, recordOwnScan } from './join.js';
import { approveGuest, checkOutGuest, removeGuest, setGuestDeparture } from './staffActions.js';

const STAFF_ACTIONS = { approve: approveGuest, checkout: checkOutGuest, remove: removeGuest };

export function registerAccessRoutes(server, context) {
  registerGuestRoutes(server, context);
  registerStaffRoutes(server, context);
  registerOwnerRoutes(server, context);
}

function registerGuestRoutes(server, context) {
  const { pool, clock } = context;

  server.get('/hostels', allowAccess('public'), async (request) => {
    const { query } = parseInput(hostelSearchSchema, request.query);
    return searchHostels(pool, query ?? '');
  });

  // A POST, so that the key travels in the body and not in a URL.
  server.post('/guest/scan', allowAccess('public'), async ({ body }) =>
    findHostelByJoinKey(pool, parseInput(scanSchema, body).joinKey),
  );

  server.post('/guest/join', allowAccess('public'), async ({ body, ip }, reply) =>
    reply.status(201).send(await joinHostel(context, parseInput(guestJoinSchema, body), ip)),
  );

  server.post('/me/scan', allowAccess('openStay'), async ({ session, body }, reply) => {
    await recordOwnScan(context, session, parseInput(scanSchema, body).joinKey);
    return reply.status(204).send();
  });

  server.post('/me/leave', allowAccess('openStay'), async ({ session }, reply) => {
    await runTransaction(pool, (transaction) =>
      endStay(transaction, { membershipId: session.id, reason: 'left', now: clock.now() }),
    );
    return reply.status(204).send();
  });
}

function registerStaffRoutes(server, { pool, clock }) {
  const getActionArguments = ({ session, params }) => ({
    session,
    membershipId: params.id,
    now: clock.now(),
  });

  for (const [actionName, runAction] of Object.entries(STAFF_ACTIONS)) {
    server.post(`/guests/:id/${actionName}`, allowAccess('staff'), async (request, reply) => {
      await runTransaction(pool, (transaction) => runAction(transaction, getActionArguments(request)));
      return reply.status(204).send();
    });
  }

  server.get('/guests/:id/checkout-preview', allowAccess('staff'), async (request) =>
    loadCheckoutPreview(pool, getActionArguments(request)),
  );

  server.put('/guests/:id', allowAccess('staff'), async (request) => {
    const changes = parseChanges(departureDateSchema, request.body);
    return runTransaction(pool, (transaction) =>
      setGuestDeparture(transaction, getActionArguments(request), changes),
    );
  });

  server.get('/bars', allowAccess('staff'), async ({ session }) => listBars(pool, session));

  server.delete('/bars/:id', allowAccess('staff'), async ({ session, params }, reply) => {
    await removeBar(pool, { hostelId: session.hostelId, barId: params.id });
    return reply.status(204).send();
  });
}

function registerOwnerRoutes(server, context) {
  server.get('/hostels/:hostelId/access', allowAccess('owner'), async ({ session }) =>
    findAccessSettings(context, session),
  );

  server.put('/hostels/:hostelId/access', allowAccess('owner'), async ({ session, body }) => {
    const { approvalRequired } = parseChanges(accessSettingsSchema, body);
    if (approvalRequired !== undefined) await setApprovalRequired(context, session, approvalRequired);
    return findAccessSettings(context, session);
  });

  server.put('/hostels/:hostelId/password', allowAccess('owner'), async ({ session, body }) => {
    await changeGuestPassword(context, session.hostelId, parseInput(guestPasswordChangeSchema, body));
    return findAccessSettings(context, session);
  });

  server.post('/hostels/:hostelId/join-key', allowAccess('owner'), async ({ session }) => {
    await replaceJoinKey(context.pool, session.hostelId);
    return findAccessSettings(context, session);
  });
}
