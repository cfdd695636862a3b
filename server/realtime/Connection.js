import { Sender, WebSocket } from 'ws';

// Above the size of the largest replay: 1,000 messages of 1,000 four-byte characters.
const MAX_BUFFERED_BYTES = 6_000_000;
const FLOOD_LIMIT = { frameCount: 200, windowMs: 10_000 };
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const TEXT_FRAME_OPTIONS = { fin: true, opcode: 1 };

/** Returns the WebSocket wire bytes of `frames`, which any number of connections can then share. */
export function encodeFrames(frames) {
  return Buffer.concat(
    frames.flatMap((frame) => Sender.frame(Buffer.from(JSON.stringify(frame)), TEXT_FRAME_OPTIONS)),
  );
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

  /**
   * Writes the result of encodeFrames with one system call. A client that has stopped reading is dropped.
   * Without compression ws queues nothing, so this cannot overtake its pings or its close frame.
   */
  sendEncodedFrames(bytes) {
    if (this.readyState !== WebSocket.OPEN || bytes.length === 0) return;
    if (this.bufferedAmount > MAX_BUFFERED_BYTES) this.terminate();
    else this.tcpSocket.write(bytes);
  }

  sendFrame(frame) {
    this.sendEncodedFrames(encodeFrames([frame]));
  }

  sendError({ code, message }, clientId) {
    this.sendFrame({ type: 'error', code, message, clientId: clientId ?? undefined });
  }

  closeWithError(error) {
    this.sendError(error);
    this.close(POLICY_VIOLATION_CLOSE_CODE);
  }
}
