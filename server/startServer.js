import { buildServer } from './buildServer.js';
import { migrateDatabase } from './database/migrate.js';
import { startWorker } from './jobs/worker.js';
import { StartupError } from './StartupError.js';

/** Migrates the database, listens and starts the job worker. `stop` drains both and closes the pool. */
export async function startServer(dependencies) {
  const { pool, settings } = dependencies;
  await migrateDatabase(settings.databaseUrl);
  const { server, context } = await buildServer(dependencies);
  const url = await server.listen({ host: settings.host, port: settings.port }).catch((error) => {
    throw new StartupError(`Cannot listen on HOST=${settings.host} PORT=${settings.port} (${error.code}).`);
  });
  const stopWorker = await startWorker(context);

  async function stop() {
    // close() ends only idle connections. A busy one would otherwise stay open for the keep-alive time.
    server.server.keepAliveTimeout = 1;
    await Promise.all([server.close(), stopWorker()]);
    await pool.end();
  }
  return { url, context, routes: server.registeredRoutes, stop };
}
