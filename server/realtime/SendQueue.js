import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { SEND_LIMIT } from '@bunkside/rules/chat.js';
import { convertToHttpError } from '../http/errorHandler.js';
import { commitDrafts } from './commitDrafts.js';
import { authorizeDraft, convertDraftToEvent } from './drafts.js';

const MAX_BATCH_SIZE = 1000;
const RATE_LIMIT_ERROR = {
  code: 'rate_limited',
  message: `You can send ${SEND_LIMIT.messageCount} messages in ${SEND_LIMIT.windowMs / 1000} seconds. Please wait a moment.`,
};

/** Group commit: one batch is in flight, and the drafts that arrive meanwhile form the next one. */
export class SendQueue {
  #context;
  #processId;
  #drafts = [];
  #batchInFlight = [];
  #draining = null;

  constructor(context, processId) {
    this.#context = context;
    this.#processId = processId;
  }

  enqueue(draft) {
    this.#drafts.push(draft);
    this.#draining ??= this.#drainQueue();
  }

  hasDraftsFor(room) {
    const isForRoom = ({ connection }) => connection.room === room;
    return this.#batchInFlight.some(isForRoom) || this.#drafts.some(isForRoom);
  }

  waitUntilEmpty() {
    return this.#draining;
  }

  async #drainQueue() {
    while (this.#drafts.length > 0) {
      // Lets the frames that are already in socket buffers join this batch.
      await yieldToEventLoop();
      const now = this.#context.clock.now();
      this.#batchInFlight = this.#takeBatch().filter((draft) => this.#admitDraft(draft, now));
      if (this.#batchInFlight.length > 0) await this.#sendBatch(this.#batchInFlight, now);
    }
    this.#batchInFlight = [];
    this.#draining = null;
  }

  /** A broadcast is committed alone, after the drafts before it. */
  #takeBatch() {
    const broadcastIndex = this.#drafts.findIndex((draft) => draft.isBroadcast);
    const draftCount = broadcastIndex === -1 ? this.#drafts.length : Math.max(broadcastIndex, 1);
    return this.#drafts.splice(0, Math.min(draftCount, MAX_BATCH_SIZE));
  }

  #admitDraft(draft, now) {
    try {
      authorizeDraft(draft, now);
      return true;
    } catch (error) {
      this.#rejectDrafts([draft], error);
      return false;
    }
  }

  async #sendBatch(batch, now) {
    let draftsByRoom;
    try {
      draftsByRoom = await commitDrafts(this.#context.pool, batch, { now, processId: this.#processId });
    } catch (error) {
      // The commit may have succeeded although its answer was lost.
      for (const { connection } of batch) connection.room.isBehind = true;
      this.#rejectDrafts(batch, error);
      return;
    }
    for (const [room, drafts] of draftsByRoom) {
      if (drafts[0].outcome === 'stale') await this.#retryDrafts(room, drafts);
      else deliverOutcomes(room, drafts, now);
    }
  }

  /** Requeues at the front, which keeps each sender's messages in order. */
  async #retryDrafts(room, drafts) {
    try {
      await room.catchUp();
      this.#drafts.unshift(...drafts.filter(({ connection }) => room.connections.has(connection)));
    } catch (error) {
      this.#rejectDrafts(drafts, error);
    }
  }

  #rejectDrafts(drafts, error) {
    const httpError = convertToHttpError(error);
    if (httpError.status >= 500) this.#context.log.error({ err: error }, 'chat commit failed');
    for (const { connection, columns } of drafts) connection.sendError(httpError, columns.client_id);
  }
}

function deliverOutcomes(room, drafts, now) {
  const inserted = drafts.filter((draft) => draft.outcome === 'inserted');
  const needsDatabaseRead = inserted.some((draft) => draft.isBroadcast || draft.columns.reply_to_id);
  if (needsDatabaseRead) room.catchUp();
  else if (inserted.length > 0) room.publish(inserted.map((draft) => convertDraftToEvent(draft, now)));

  for (const { connection, columns, outcome, seq } of drafts) {
    if (outcome === 'duplicate') room.resendEvent(connection, seq);
    if (outcome === 'rate_limited') connection.sendError(RATE_LIMIT_ERROR, columns.client_id);
  }
}
