import { createAdapters } from './adapters.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';
import { exitWithError } from './StartupError.js';

try {
  const settings = readSettings(process.env);
  const server = await startServer({ settings, ...createAdapters(settings) });
  process.once('SIGTERM', server.stop);
  process.once('SIGINT', server.stop);
} catch (error) {
  exitWithError(error);
}
