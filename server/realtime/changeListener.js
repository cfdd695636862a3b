import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const RECONNECT_DELAY_MS = 500;
const LIVENESS_INTERVAL_MS = 10_000;
const TIMEOUT_MS = 5000;

/**
 * Listens for the notifications of notify_change() on a dedicated connection. Notifications are lost while
 * it is down, so `onReconnect` must recover from the tables. Resolves with a function that stops it.
 */
export async function startChangeListener({ settings, log }, { onChange, onReconnect }) {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function connectClient() {
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', (error) => log.warn({ err: error }, 'LISTEN connection failed'));
    client.on('notification', ({ payload }) => onChange(JSON.parse(payload)));
    await client.connect();
    await client.query('LISTEN changes');
    return client;
  }

  /** Returns once `client` has failed or the listener is stopped. */
  async function monitorConnection(client) {
    // A connection that a firewall dropped emits no event until something is written to it.
    const livenessTimer = setInterval(
      () => client.query('SELECT 1').catch(() => client.end()),
      LIVENESS_INTERVAL_MS,
    );
    await once(client, 'end', { signal }).catch(() => client.end());
    clearInterval(livenessTimer);
  }

  async function keepListening(firstClient) {
    await monitorConnection(firstClient);
    while (!signal.aborted) {
      await sleep(RECONNECT_DELAY_MS);
      const client = await connectClient().catch((error) =>
        log.warn({ err: error }, 'LISTEN reconnection failed'),
      );
      if (!client) continue;
      onReconnect();
      await monitorConnection(client);
    }
  }

  const listening = keepListening(await connectClient());
  return async function stopListener() {
    stopController.abort();
    await listening;
  };
}
