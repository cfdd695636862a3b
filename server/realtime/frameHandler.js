import { replaySchema } from '@bunkside/rules/chat.js';
import { convertToHttpError } from '../http/errorHandler.js';
import { HttpError } from '../http/errors.js';
import { parseInput } from '../http/input.js';
import { findAccessError } from '../sessions/accessRules.js';
import { createDraft } from './drafts.js';

const FLOOD_ERROR = { code: 'rate_limited', message: 'Too much was sent at once.' };

function createUnreadableFrameError() {
  return new HttpError(400, 'invalid', 'That could not be read.');
}

function parseFrame(data) {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
}

/** Returns the "message" listener that all connections share. ws calls it with the Connection as `this`. */
export function createFrameHandler({ tokens, clock, log }, { openRoom, sendQueue }) {
  function reportError(error) {
    const httpError = convertToHttpError(error);
    if (httpError.status === 500) log.error({ err: error }, 'socket frame failed');
    return httpError;
  }

  async function authenticateConnection(connection, frame) {
    const claims = frame.type === 'auth' ? tokens.verify(frame.token) : null;
    if (!claims) throw findAccessError(null, 'member');
    if (!claims.hostelId) throw findAccessError({ kind: 'account' }, 'member');
    const { after } = parseInput(replaySchema, frame);
    connection.claims = claims;
    connection.room = openRoom(claims.hostelId);
    await connection.room.join(connection, after);
  }

  async function handleAuthenticatedFrame(connection, frame) {
    await connection.authentication;
    if (frame.type === 'ping') connection.sendFrame({ type: 'pong' });
    else if (frame.type === 'send') sendQueue.enqueue(createDraft(connection, frame));
    else throw createUnreadableFrameError();
  }

  return function handleFrame(data) {
    this.isResponsive = true;
    if (!this.admitFrame(clock.now().getTime())) {
      this.sendError(FLOOD_ERROR);
      this.terminate();
      return;
    }
    const frame = parseFrame(data);
    if (!this.authentication) {
      this.authentication = authenticateConnection(this, frame).catch((error) =>
        this.closeWithError(reportError(error)),
      );
      return;
    }
    handleAuthenticatedFrame(this, frame).catch((error) => {
      this.sendError(reportError(error), typeof frame.clientId === 'string' ? frame.clientId : null);
    });
  };
}
