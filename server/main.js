import { createAdapters } from './adapters.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';
import { exitWithError } from './StartupError.js';
import { waitForStopSignal } from './stopSignal.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const settings = readSettings(process.env);
  const server = await startServer({ settings, ...createAdapters(settings) });
  const { log } = server.context;

  const signal = await waitForStopSignal();
  log.info({ signal }, 'shutting down');
  setTimeout(() => {
    log.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
} catch (error) {
  exitWithError(error);
}
