import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Starts a TCP proxy in front of the PostgreSQL server of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const upstreamAddress = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isStalled = false;

  function relayData(source, destination) {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    if (!isStalled) source.pipe(destination);
  }

  const server = createServer((client) => {
    const upstream = connect(upstreamAddress);
    relayData(client, upstream);
    relayData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.search = '';

  return {
    url: url.href,
    /** Stops relaying without closing any connection, as a firewall that drops packets does. */
    stallConnections() {
      isStalled = true;
      for (const socket of sockets) socket.unpipe();
    },
    /** Connections that were stalled stay stalled. */
    relayNewConnections() {
      isStalled = false;
    },
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
