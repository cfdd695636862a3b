import { fork } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import getPort from 'get-port';
import { createPool } from '../../server/database/pool.js';
import { createTokenService } from '../../server/sessions/tokens.js';
import { readSettings } from '../../server/settings.js';
import { createEnvironment } from './environment.js';
import { waitUntil } from './waitUntil.js';

const SERVER_ENTRY_URL = new URL('../../server/main.js', import.meta.url);
const START_TIMEOUT_MS = 60_000;

async function isHealthy(url) {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok;
}

/**
 * Creates a database on which production server processes can be started. The result is also a `server`
 * for the factories, whose people then call the process that listens on the default port.
 */
export async function createDeployment() {
  const environment = await createEnvironment();
  const settings = readSettings(environment.variables);
  const pool = createPool(settings.databaseUrl);
  const clock = { now: () => new Date() };
  const processes = [];

  async function startProcess({
    port = settings.port,
    entryUrl = SERVER_ENTRY_URL,
    execArgv = [],
    variables,
  } = {}) {
    const logPath = join(environment.temporaryDirectory, `${port}.log`);
    const child = fork(entryUrl, {
      execArgv,
      env: {
        ...process.env,
        NODE_TEST_CONTEXT: undefined,
        ...environment.variables,
        ...variables,
        PORT: port,
      },
      stdio: ['ignore', openSync(logPath, 'w'), 'inherit', 'ipc'],
    });
    const exited = once(child, 'exit');
    const serverProcess = {
      child,
      url: `http://127.0.0.1:${port}`,
      readLog: () => readFile(logPath, 'utf8'),
      /** Resolves with the exit code. */
      async kill(signal) {
        child.kill(signal);
        const [exitCode] = await exited;
        return exitCode;
      },
    };
    processes.push(serverProcess);
    await waitUntil(() => isHealthy(serverProcess.url), START_TIMEOUT_MS);
    return serverProcess;
  }

  return {
    url: settings.publicUrl,
    pool,
    clock,
    context: { settings, tokens: createTokenService({ settings, clock }) },
    mailbox: environment.mailbox,
    databaseName: environment.databaseName,
    variables: environment.variables,
    startProcess,
    startExtraProcess: async () => startProcess({ port: await getPort() }),
    async destroy() {
      await Promise.all(processes.map((serverProcess) => serverProcess.kill('SIGKILL')));
      await pool.end();
      await environment.destroy();
    },
  };
}
