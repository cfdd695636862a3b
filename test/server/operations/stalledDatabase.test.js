import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { createPoolWithTimeouts } from '../../../server/database/pool.js';
import { startDatabaseProxy } from '../../support/databaseProxy.js';
import { createHostel } from '../../support/factories.js';
import { createDeployment } from '../../support/serverProcess.js';
import { waitUntil } from '../../support/waitUntil.js';

const RECOVERY_TIMEOUT_MS = 60_000;

let deployment;
let proxy;
let databaseUrl;

beforeEach(async () => {
  deployment = await createDeployment();
  proxy = await startDatabaseProxy(deployment.variables.DATABASE_URL);
  databaseUrl = `${proxy.url}?query_timeout=2000`;
});
afterEach(() => {
  proxy.stop();
  return deployment.destroy();
});

test('requests answer 503 while the database is stalled, and 200 once new connections work', async () => {
  await deployment.startProcess({ variables: { DATABASE_URL: databaseUrl } });
  const { owner } = await createHostel(deployment);

  proxy.stallConnections();
  const responses = await Promise.all(Array.from({ length: 12 }, () => owner.get('/health')));
  proxy.relayNewConnections();

  assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([503]));
  await waitUntil(async () => (await owner.get('/activities')).status === 200, RECOVERY_TIMEOUT_MS);
});

test('a client whose query timed out does not return to the pool', async (context) => {
  const pool = createPoolWithTimeouts(databaseUrl);
  context.after(() => pool.end());
  const client = await pool.connect();
  proxy.stallConnections();

  await assert.rejects(client.query('SELECT 1'));
  client.release();

  assert.equal(pool.totalCount, 0);
});
