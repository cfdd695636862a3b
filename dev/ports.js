import getPort from 'get-port';
import { StartupError } from '../server/StartupError.js';

const DEFAULT_PORTS = { PORT: 3000, APP_PORT: 8081, MAILBOX_PORT: 1080, SMTP_PORT: 1025 };

/** Returns DEFAULT_PORTS with the overrides in `environment`. Throws a StartupError that names each busy port. */
export async function readFreePorts(environment) {
  const ports = {};
  const busySettings = [];
  for (const [name, defaultPort] of Object.entries(DEFAULT_PORTS)) {
    const port = Number(environment[name]) || defaultPort;
    ports[name] = port;
    if ((await getPort({ port })) !== port) busySettings.push(`${name}=${port}`);
  }
  if (busySettings.length > 0) {
    throw new StartupError(
      `Port already in use: ${busySettings.join(', ')}. Stop the program that uses it, or set the variable to a free port.`,
    );
  }
  return ports;
}
