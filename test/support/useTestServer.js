import { after, afterEach } from 'node:test';
import { startTestServer } from './testServer.js';

/** Starts one server for a node:test file. Tests isolate themselves by creating their own hostel. */
export async function useTestServer(overrides) {
  const server = await startTestServer(overrides);
  afterEach(() => {
    server.clock.reset();
    server.mailbox.isAvailable = true;
  });
  after(() => server.stop());
  return server;
}
