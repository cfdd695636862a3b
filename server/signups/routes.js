import {
  activityReferenceSchema,
  confirmationSchema,
  refundSchema,
  removalSchema,
} from '@bunkside/rules/signups.js';
import { requireRecord } from '../http/errors.js';
import { parseInput } from '../http/input.js';
import { allowAccess } from '../sessions/accessRules.js';
import { findActivitySummary } from './activitySummary.js';
import { buildCalendarFile, CALENDAR_CONTENT_TYPE, findActivityWithHostel } from './calendar.js';
import { sendConfirmations } from './confirmations.js';
import { buildSignupCsv } from './csv.js';
import { cancelGuestSignup, signUpGuest } from './guestSignup.js';
import { listHostelRefunds, updateRefundStatus } from './refunds.js';
import { loadSignupList } from './signupList.js';
import { addSignup, removeSignup, updateSignup } from './staffEntries.js';
import { joinWaitlist, leaveWaitlist, promoteWaitingGuest } from './waitlist.js';

function registerGuestRoutes(server, context) {
  const guestOnly = allowAccess('guest');

  server.post('/activities/:id/signup', guestOnly, async ({ session, params }, reply) => {
    reply.status(201);
    return signUpGuest(context, session, params.id);
  });

  server.delete('/activities/:id/signup', guestOnly, async ({ session, params }, reply) => {
    await cancelGuestSignup(context, session, params.id);
    return reply.status(204).send();
  });

  server.post('/activities/:id/waitlist', guestOnly, async ({ session, params }, reply) => {
    reply.status(201);
    return joinWaitlist(context, session, params.id);
  });

  server.delete('/activities/:id/waitlist', guestOnly, async ({ session, params }, reply) => {
    await leaveWaitlist(context, session, params.id);
    return reply.status(204).send();
  });
}

function registerStaffRoutes(server, context) {
  const staffOnly = allowAccess('staff');

  server.get('/signups', staffOnly, async ({ session, query }) => {
    const { activityId } = parseInput(activityReferenceSchema, query);
    return loadSignupList(context, session, activityId);
  });

  server.post('/signups', staffOnly, async ({ session, body }, reply) => {
    reply.status(201);
    return addSignup(context, session, body);
  });

  server.put('/signups/:id', staffOnly, async ({ session, params, body }) =>
    updateSignup(context, session, { signupId: params.id, body }),
  );

  server.delete('/signups/:id', staffOnly, async ({ session, params, query }, reply) => {
    const { refundStatus } = parseInput(removalSchema, query);
    await removeSignup(context, session, { signupId: params.id, refundStatus: refundStatus ?? 'due' });
    return reply.status(204).send();
  });

  server.get('/refunds', staffOnly, async ({ session }) => listHostelRefunds(context, session));

  server.put('/refunds/:id', staffOnly, async ({ session, params, body }) => {
    const { status } = parseInput(refundSchema, body);
    return updateRefundStatus(context, session, { refundId: params.id, status });
  });

  server.post('/activities/:id/waitlist/:guestId/promote', staffOnly, async ({ session, params }, reply) => {
    await promoteWaitingGuest(context, session, { activityId: params.id, membershipId: params.guestId });
    return reply.status(204).send();
  });

  server.post('/activities/:id/confirmations', staffOnly, async ({ session, params, body }) =>
    sendConfirmations(context, session, { activityId: params.id, ...parseInput(confirmationSchema, body) }),
  );
}

function sendAttachment(reply, { filename, contentType, content }) {
  return reply
    .type(contentType)
    .header('Content-Disposition', `attachment; filename="${filename}"`)
    .send(content);
}

function registerFileRoutes(server, context) {
  const { pool, clock } = context;

  server.get('/signups/export', allowAccess('staff'), async ({ session, query }, reply) => {
    const { activityId } = parseInput(activityReferenceSchema, query);
    const content = buildSignupCsv(await loadSignupList(context, session, activityId));
    return sendAttachment(reply, {
      filename: 'sign-ups.csv',
      contentType: 'text/csv; charset=utf-8',
      content,
    });
  });

  server.get('/activities/:id/calendar', allowAccess('member'), async ({ session, params }, reply) => {
    const { id } = await findActivitySummary(pool, session, params.id);
    const content = buildCalendarFile(requireRecord(await findActivityWithHostel(pool, id)), clock.now());
    return sendAttachment(reply, { filename: 'activity.ics', contentType: CALENDAR_CONTENT_TYPE, content });
  });
}

export function registerSignupRoutes(server, context) {
  registerGuestRoutes(server, context);
  registerStaffRoutes(server, context);
  registerFileRoutes(server, context);
}
