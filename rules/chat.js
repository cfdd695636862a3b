import {
  createBooleanField,
  createEnumField,
  createIdField,
  createNumberField,
  createSchema,
  createTextField,
} from './fields.js';
import { HOUR_MS } from './time.js';

export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGE_PAGE_SIZE = 200;
export const PIN_DURATION_MS = 48 * HOUR_MS;
export const MAX_BROADCASTS_PER_HOUR = 5;
export const SEND_LIMIT = { messageCount: 20, windowMs: 10_000 };
export const REACTION_EMOJI = ['👍', '❤️', '😂', '🎉', '🙋'];

export const sendSchema = createSchema({
  body: createTextField({ label: 'Message', max: MAX_MESSAGE_LENGTH, required: true, multiline: true }),
  clientId: createTextField({ label: 'Message id', max: 64 }),
  broadcast: createBooleanField({ label: 'Broadcast' }),
  replyToId: createIdField({ label: 'Quoted message' }),
});

export const replaySchema = createSchema({
  after: createNumberField({ label: 'Last event', min: 0, max: Number.MAX_SAFE_INTEGER, integer: true }),
});

export const historyQuerySchema = createSchema({ before: createIdField({ label: 'Message' }) });

export const reactionSchema = createSchema({
  emoji: createEnumField({ label: 'Reaction', values: REACTION_EMOJI }),
});
