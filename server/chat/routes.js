import { historyQuerySchema, reactionSchema, SEND_LIMIT } from '@bunkside/rules/chat.js';
import { runTransaction } from '../database/queries.js';
import { parseInput } from '../http/input.js';
import { createRateLimit } from '../http/rateLimit.js';
import { allowAccess, assertAccess } from '../sessions/accessRules.js';
import { pinMessage, unpinMessage } from './broadcasts.js';
import { findMessage, listMessages, listPinnedMessages } from './history.js';
import { deleteMessage } from './moderation.js';
import { setReaction } from './reactions.js';

export function registerChatRoutes(server, context) {
  const { pool, clock } = context;
  const reactionLimit = createRateLimit(context, {
    name: 'reaction',
    points: SEND_LIMIT.messageCount,
    durationSeconds: SEND_LIMIT.windowMs / 1000,
    message: 'That’s a lot of reactions. Please wait a few seconds.',
  });

  /** Runs `applyChange` on a message that the session can see, and returns the changed message. */
  function changeMessage({ session, params }, applyChange) {
    return runTransaction(pool, async (transaction) => {
      await findMessage(transaction, session, params.id);
      await applyChange(transaction, { hostelId: session.hostelId, messageId: params.id, now: clock.now() });
      return findMessage(transaction, session, params.id);
    });
  }

  server.get('/messages', allowAccess('member'), ({ session, query }) =>
    listMessages(pool, session, parseInput(historyQuerySchema, query).before),
  );
  server.get('/messages/pinned', allowAccess('member'), ({ session }) =>
    listPinnedMessages(pool, session, clock.now()),
  );
  server.post('/messages/:id/broadcast', allowAccess('staff'), (request) =>
    changeMessage(request, pinMessage),
  );
  server.delete('/messages/:id/pin', allowAccess('staff'), (request) => changeMessage(request, unpinMessage));

  server.put('/messages/:id/reaction', allowAccess('member'), async (request) => {
    const { emoji } = parseInput(reactionSchema, request.body);
    await reactionLimit.consume(request.session.id);
    return changeMessage(request, (transaction, target) =>
      setReaction(transaction, request.session, { ...target, emoji }),
    );
  });

  server.delete('/messages/:id', allowAccess('member'), async ({ session, params }, reply) => {
    const message = await findMessage(pool, session, params.id);
    if (message.authorId !== session.id) assertAccess(session, 'staff');
    await runTransaction(pool, (transaction) =>
      deleteMessage(transaction, { hostelId: session.hostelId, messageId: message.id }),
    );
    return reply.status(204).send();
  });
}
