const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEATS_PER_PING = 4;

/** A "pong" listener. ws calls it with the Connection as `this`. */
export function markResponsive() {
  this.isResponsive = true;
}

function checkConnection(connection) {
  connection.heartbeatCount += 1;
  if (!connection.authentication && connection.heartbeatCount > 1) {
    connection.terminate();
    return;
  }
  if (connection.heartbeatCount % HEARTBEATS_PER_PING !== 0) return;
  if (!connection.isResponsive) {
    connection.terminate();
    return;
  }
  connection.isResponsive = false;
  connection.ping();
}

/** Drops sockets that never authenticate or stop answering. Returns the timer. */
export function startHeartbeat(connections) {
  return setInterval(() => connections.forEach(checkConnection), HEARTBEAT_INTERVAL_MS);
}
