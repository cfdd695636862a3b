import { WebSocket } from 'ws';

// Above the size of the largest replay: 1,000 messages of 1,000 four-byte characters.
const MAX_BUFFERED_BYTES = 6_000_000;
const FLOOD_LIMIT = { frameCount: 200, windowMs: 10_000 };
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const TEXT_FRAME_OPTIONS = { binary: false };

export function encodeFrame(frame) {
  return Buffer.from(JSON.stringify(frame));
}

/** A client's socket. Its state is kept in fields, not closures, to keep idle sockets small. */
export class Connection extends WebSocket {
  tcpSocket = null;
  room = null;
  claims = null;
  session = null;
  /** Settles when the auth frame has been processed. */
  authentication = null;
  isReady = false;
  isResponsive = true;
  heartbeatCount = 0;
  #frameCount = 0;
  #windowStartMs = 0;

  /** Counts an incoming frame. Returns false when the client is flooding. */
  admitFrame(nowMs) {
    if (nowMs - this.#windowStartMs >= FLOOD_LIMIT.windowMs) {
      this.#windowStartMs = nowMs;
      this.#frameCount = 0;
    }
    this.#frameCount += 1;
    return this.#frameCount <= FLOOD_LIMIT.frameCount;
  }

  /** Writes the encoded `frames` with one system call. A client that has stopped reading is dropped. */
  sendEncodedFrames(frames) {
    if (this.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.terminate();
      return;
    }
    this.tcpSocket.cork();
    for (const frame of frames) this.send(frame, TEXT_FRAME_OPTIONS);
    this.tcpSocket.uncork();
  }

  sendFrame(frame) {
    this.sendEncodedFrames([encodeFrame(frame)]);
  }

  sendError({ code, message }, clientId) {
    this.sendFrame({ type: 'error', code, message, clientId: clientId ?? undefined });
  }

  closeWithError(error) {
    this.sendError(error);
    this.close(POLICY_VIOLATION_CLOSE_CODE);
  }
}
