import {
  activitySchema,
  deleteQuerySchema,
  listQuerySchema,
  updateOptionsSchema,
} from '@bunkside/rules/activities.js';
import { runTransaction } from '../database/queries.js';
import { parseChanges, parseInput } from '../http/input.js';
import { deleteUnusedPhotos } from '../photos/cleanup.js';
import { allowAccess, assertAccess } from '../sessions/accessRules.js';
import { hasPayments } from '../signups/activityLifecycle.js';
import { createBoardReader } from './board.js';
import { createActivity } from './createActivity.js';
import { deleteOccurrences } from './deleteActivity.js';
import { findActivity } from './findActivity.js';
import { listActivitiesByStatus } from './listActivities.js';
import { lockOccurrences } from './lockOccurrences.js';
import { updateActivity } from './updateActivity.js';

export function registerActivityRoutes(server, context) {
  const { pool, clock } = context;
  const readBoard = createBoardReader(context);

  server.get('/activities', allowAccess('member'), async ({ session, query }, reply) => {
    const now = clock.now();
    if (query.status === undefined) {
      return reply.type('application/json').send(await readBoard(session));
    }
    assertAccess(session, 'staff');
    const { status, page } = parseInput(listQuerySchema, query);
    return listActivitiesByStatus(pool, session, { status, page: page ?? 1, now });
  });

  server.get('/activities/:id', allowAccess('member'), async ({ session, params }) => {
    const activity = await findActivity(pool, session, { activityId: params.id, now: clock.now() });
    if (session.role === 'guest') return activity;
    return { ...activity, hasPayments: await hasPayments(pool, activity.id) };
  });

  server.post('/activities', allowAccess('staff'), async ({ session, body }, reply) => {
    const activity = await runTransaction(pool, (transaction) =>
      createActivity(transaction, session, { body, now: clock.now() }),
    );
    return reply.status(201).send(activity);
  });

  server.put('/activities/:id', allowAccess('staff'), async ({ session, params, body }) => {
    const { scope, emailSigners } = parseInput(updateOptionsSchema, body);
    const activityId = params.id;
    const now = clock.now();
    const { warning, previousPhotos } = await runTransaction(pool, async (transaction) => {
      const occurrences = await lockOccurrences(transaction, session, { activityId, scope, now });
      const changes = parseChanges(activitySchema, body, { currency: occurrences[0].currency });
      return updateActivity(transaction, session, { occurrences, changes, emailSigners, now });
    });
    await deleteUnusedPhotos(context, { urls: previousPhotos });
    return { ...(await findActivity(pool, session, { activityId, now })), warning };
  });

  server.delete('/activities/:id', allowAccess('staff'), async ({ session, params, query }, reply) => {
    const { scope } = parseInput(deleteQuerySchema, query);
    const now = clock.now();
    const photoUrls = await runTransaction(pool, async (transaction) => {
      const occurrences = await lockOccurrences(transaction, session, { activityId: params.id, scope, now });
      await deleteOccurrences(transaction, occurrences, now);
      return occurrences.flatMap(({ photos }) => photos);
    });
    await deleteUnusedPhotos(context, { urls: photoUrls });
    return reply.status(204).send();
  });
}
