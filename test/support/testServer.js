import { createTownGeocoder } from '../../dev/town/geocoder.js';
import { createTownMapConfig } from '../../dev/town/mapConfig.js';
import { createAdapters } from '../../server/adapters.js';
import { readSettings } from '../../server/settings.js';
import { startServer } from '../../server/startServer.js';
import { createEnvironment } from './environment.js';
import { createHttpClient } from './httpClient.js';
import { createTestClock } from './testClock.js';

// Unlike production logs, these include error messages.
const LOG_OPTIONS = { level: 'error', serializers: { err: (error) => error.stack } };

/** Starts the real server in this process, on its own database. `overrides` replace adapters. */
export async function startTestServer(overrides = {}) {
  const environment = await createEnvironment();
  const settings = readSettings(environment.variables);
  const server = await startServer({
    settings,
    ...createAdapters(settings),
    clock: createTestClock(),
    geocoder: createTownGeocoder(),
    mapConfig: createTownMapConfig(),
    logOptions: LOG_OPTIONS,
    ...overrides,
  });
  return {
    ...server,
    pool: server.context.pool,
    clock: server.context.clock,
    mailbox: environment.mailbox,
    anonymous: createHttpClient(server.url),
    async stop() {
      await server.stop();
      await environment.destroy();
    },
  };
}
