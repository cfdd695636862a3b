import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { readFreePorts } from '../../dev/ports.js';

test('a busy port is reported with the variable that changes it', async (context) => {
  const server = createServer().listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  await assert.rejects(readFreePorts({ APP_PORT: String(port) }), {
    message: new RegExp(`APP_PORT=${port}`),
  });
});
