import { buildEventFrame, isPersonalEvent, readEvents } from '../chat/eventLog.js';
import { loadRoomPolicy } from '../chat/roomPolicy.js';
import { queryRow } from '../database/queries.js';
import { findAccessError } from '../sessions/accessRules.js';
import { loadSessions } from '../sessions/loadSessions.js';
import { encodeFrames } from './Connection.js';

const MAX_EVENTS_PER_READ = 1000;
const SELECT_COUNTERS = {
  name: 'select_chat_counters',
  text: 'SELECT last_seq, policy_seq FROM chat_rooms WHERE hostel_id = $1',
};

/**
 * One hostel's sockets in this process. It delivers events in seq order. Changes of access are events
 * too, so a session is rechecked before any later message is delivered.
 */
export class Room {
  connections = new Set();
  policy = null;
  policySeq = null;
  /** True after a failure that may have left events undelivered. */
  isBehind = false;
  #context;
  #lastSeq = null;
  #nextExpiryMs = Infinity;
  #lastTask = Promise.resolve();
  #queuedCatchUp = null;

  constructor(context, hostelId) {
    this.#context = context;
    this.hostelId = hostelId;
  }

  /** Checks the connection's session, replays the events after `afterSeq`, and starts live delivery. */
  join(connection, afterSeq) {
    this.connections.add(connection);
    return this.#runSerially(async () => {
      await this.#readNewEvents();
      const [session] = await loadSessions(this.#context, [connection.claims]);
      if (!this.#applySession(connection, session)) return;
      if (session.kind === 'waitingGuest') {
        connection.sendFrame({ type: 'waiting' });
        return;
      }
      await this.#replayEvents(connection, afterSeq ?? this.#lastSeq);
      this.#markReady(connection);
    });
  }

  /** Delivers the events that were committed elsewhere. Calls made before it starts share one read. */
  catchUp() {
    this.#queuedCatchUp ??= this.#runSerially(() => {
      this.#queuedCatchUp = null;
      return this.#readNewEvents();
    });
    return this.#queuedCatchUp;
  }

  /** Delivers consecutive events that this process committed, without reading them back if they are next. */
  publish(events) {
    return this.#runSerially(() =>
      events[0].event_seq === this.#lastSeq + 1 ? this.#deliverEvents(events) : this.#readNewEvents(),
    );
  }

  /** Confirms a repeated send: `connection` receives the event `seq`, whether or not it has before. */
  resendEvent(connection, seq) {
    return this.#runSerially(async () => {
      if (seq > this.#lastSeq) {
        await this.#readNewEvents();
        return;
      }
      const events = await readEvents(this.#context.pool, this.hostelId, seq - 1, seq);
      connection.sendEncodedFrames(this.#encodeEvents(events, connection.session.id));
    });
  }

  isExpiryCheckDue(now) {
    return this.#nextExpiryMs <= now.getTime();
  }

  waitUntilIdle() {
    return this.#lastTask;
  }

  /** Callers may ignore the result: a failure is logged here, and the gateway retries while `isBehind`. */
  #runSerially(task) {
    const result = this.#lastTask.then(task);
    this.#lastTask = result.catch((error) => {
      this.isBehind = true;
      this.#context.log.warn({ err: error, hostelId: this.hostelId }, 'chat room task failed');
    });
    return result;
  }

  async #readNewEvents() {
    const { pool } = this.#context;
    this.isBehind = false;
    const counters = await queryRow(pool, SELECT_COUNTERS, [this.hostelId]);
    if (!counters) {
      for (const connection of this.connections) this.#applySession(connection, null);
      return;
    }
    if (counters.policy_seq !== this.policySeq) this.policy = await loadRoomPolicy(pool, this.hostelId);

    this.#lastSeq ??= counters.last_seq;
    while (this.#lastSeq < counters.last_seq) {
      const untilSeq = Math.min(counters.last_seq, this.#lastSeq + MAX_EVENTS_PER_READ);
      await this.#deliverEvents(await readEvents(pool, this.hostelId, this.#lastSeq, untilSeq));
      this.#lastSeq = untilSeq;
    }
    await this.#recheckSessions(new Set());
    this.policySeq = counters.policy_seq;
  }

  async #deliverEvents(events) {
    const changes = events.filter((event) => event.event_type !== 'new');
    await this.#recheckSessions(new Set(changes.map((event) => event.subject_id)));

    const isPersonal = events.some(isPersonalEvent);
    const sharedFrames = this.#encodeEvents(events, null);
    for (const connection of this.connections) {
      if (!connection.isReady) continue;
      const { id } = connection.session;
      connection.sendEncodedFrames(
        isPersonal || this.policy.hasBlocks(id) ? this.#encodeEvents(events, id) : sharedFrames,
      );
    }
    this.#lastSeq = events.at(-1)?.event_seq ?? this.#lastSeq;
  }

  #encodeEvents(events, viewerId) {
    const viewer = this.policy.getViewer(viewerId);
    return encodeFrames(events.map((event) => buildEventFrame(event, viewer)).filter(Boolean));
  }

  async #replayEvents(connection, afterSeq) {
    const missedCount = this.#lastSeq - afterSeq;
    if (missedCount < 0 || missedCount > MAX_EVENTS_PER_READ) {
      connection.sendFrame({ type: 'resync', seq: this.#lastSeq });
    } else if (missedCount > 0) {
      const events = await readEvents(this.#context.pool, this.hostelId, afterSeq, this.#lastSeq);
      connection.sendEncodedFrames(this.#encodeEvents(events, connection.session.id));
    }
  }

  /** Reloads the sessions of `changedIds` and of stays that have run out. */
  async #recheckSessions(changedIds) {
    const now = this.#context.clock.now();
    if (changedIds.size === 0 && !this.isExpiryCheckDue(now)) return;

    const affected = [...this.connections].filter(
      (connection) => changedIds.has(connection.session?.id) || getExpiryMs(connection) <= now.getTime(),
    );
    const claimsList = affected.map(({ claims }) => claims);
    const sessions = affected.length > 0 ? await loadSessions(this.#context, claimsList) : [];
    affected.forEach((connection, index) => {
      const isAdmitted =
        this.#applySession(connection, sessions[index]) && sessions[index].kind !== 'waitingGuest';
      if (isAdmitted && !connection.isReady) this.#markReady(connection);
    });
    this.#nextExpiryMs = Math.min(...[...this.connections].map(getExpiryMs));
  }

  /** Stores `session` and returns true, or closes the connection when it has no access. */
  #applySession(connection, session) {
    const accessError = findAccessError(session, 'openSession');
    if (accessError) {
      connection.isReady = false;
      this.connections.delete(connection);
      connection.closeWithError(accessError);
      return false;
    }
    connection.session = session;
    this.#nextExpiryMs = Math.min(this.#nextExpiryMs, getExpiryMs(connection));
    return true;
  }

  #markReady(connection) {
    connection.isReady = true;
    connection.sendFrame({ type: 'ready', seq: this.#lastSeq });
  }
}

function getExpiryMs({ session }) {
  return session?.accessEndsAt?.getTime() ?? Infinity;
}
