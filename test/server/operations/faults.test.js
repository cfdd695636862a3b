import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { afterEach, beforeEach, test } from 'node:test';
import { MINUTE_MS } from '@bunkside/rules/time.js';
import { runAdminQuery } from '../../../dev/localDatabase.js';
import { postNotice } from '../../../server/chat/notices.js';
import { unlockStaleJobs } from '../../../server/jobs/queue.js';
import { enqueueMail } from '../../../server/mail/mailQueue.js';
import { connectChat } from '../../support/chatClient.js';
import { createChatRoom } from '../../support/chatRoom.js';
import { createActivity, createGuest, createHostel } from '../../support/factories.js';
import { createDeployment } from '../../support/serverProcess.js';
import { waitUntil } from '../../support/waitUntil.js';

const TERMINATE_OTHER_CONNECTIONS = `
  SELECT pg_terminate_backend(pid, $1) FROM pg_stat_activity
   WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`;

let deployment;
let serverProcess;

beforeEach(async () => {
  deployment = await createDeployment();
  serverProcess = await deployment.startProcess();
});
afterEach(() => deployment.destroy());

/** Cuts and refuses the server's database connections while `callback` runs with the only one left. */
async function runDuringOutage(callback, remainingClient) {
  const client = remainingClient ?? (await deployment.pool.connect());
  await runAdminQuery(`ALTER DATABASE ${deployment.databaseName} ALLOW_CONNECTIONS false`);
  try {
    // The first query signals every connection at once. The second waits until they have ended.
    await client.query(TERMINATE_OTHER_CONNECTIONS, [0]);
    await client.query(TERMINATE_OTHER_CONNECTIONS, [5000]);
    await callback(client);
  } finally {
    client.release(true);
    await runAdminQuery(`ALTER DATABASE ${deployment.databaseName} ALLOW_CONNECTIONS true`);
  }
}

async function hasRows(text) {
  return (await deployment.pool.query(text)).rowCount > 0;
}

function waitForBlockedQuery() {
  return waitUntil(() =>
    hasRows("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"),
  );
}

/** Starts a mail job that waits for a table lock. Resolves with the client that holds the lock. */
async function startBlockedJob(to) {
  const lockHolder = await deployment.pool.connect();
  await lockHolder.query('BEGIN; LOCK rate_limits');
  await enqueueMail(deployment.pool, { to, subject: 'Blocked', content: { heading: 'Blocked' } });
  await waitForBlockedQuery();
  return lockHolder;
}

test('requests answer 503 during a database outage, and 200 after it', async () => {
  const { owner } = await createHostel(deployment);

  await runDuringOutage(async () => {
    assert.equal((await owner.get('/activities')).status, 503);
    assert.equal((await owner.get('/health')).status, 503);
  });

  assert.equal((await owner.get('/activities')).status, 200);
});

test('a connected guest gets what was committed while the listener was down', async () => {
  const { hostel, ana } = await createChatRoom(deployment);

  await runDuringOutage((client) =>
    postNotice(client, { hostelId: hostel.id, kind: 'activity_added', body: 'Missed', now: new Date() }),
  );

  assert.equal((await ana.chat.waitForBody('Missed')).type, 'message:new');
  assert.equal((await ana.chat.waitForFrame((frame) => frame.topic === 'places')).type, 'changed');
});

test('a send that an outage refused can be repeated on the same socket', async () => {
  const { ana } = await createChatRoom(deployment);

  await runDuringOutage(async () => {
    assert.equal((await ana.chat.sendMessage('Hello', { clientId: '1' })).code, 'database_unavailable');
  });

  assert.equal((await ana.chat.sendMessage('Hello', { clientId: '1' })).type, 'message:new');
});

test('the mail queue resumes after a database outage', async () => {
  const { owner } = await createHostel(deployment);
  await runDuringOutage(() => owner.get('/health'));

  await owner.post('/staff/forgot-password', { email: owner.row.email });

  assert.match((await deployment.mailbox.waitForMessage(owner.row.email)).subject, /password/i);
});

test('the server and the mail queue survive an outage that interrupts a job', async () => {
  const { owner } = await createHostel(deployment);
  const lockHolder = await startBlockedJob('other@hostel.example');
  const hasRunnerStopped = async () => (await serverProcess.readLog()).includes('job runner stopped');

  await runDuringOutage(() => waitUntil(hasRunnerStopped), lockHolder);
  await owner.post('/staff/forgot-password', { email: owner.row.email });

  assert.match((await deployment.mailbox.waitForMessage(owner.row.email)).subject, /password/i);
});

test('a job that a killed process had locked runs in another process', async () => {
  const lockHolder = await startBlockedJob('owner@hostel.example');
  await serverProcess.kill('SIGKILL');
  lockHolder.release(true);
  await deployment.startProcess();

  await unlockStaleJobs({
    pool: deployment.pool,
    clock: { now: () => new Date(Date.now() + 3 * MINUTE_MS) },
  });

  assert.equal((await deployment.mailbox.waitForMessage('owner@hostel.example')).subject, 'Blocked');
});

test('a job that has just started stays locked', async () => {
  const lockHolder = await startBlockedJob('owner@hostel.example');

  await unlockStaleJobs(deployment);

  const isLocked = await hasRows('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL');
  lockHolder.release(true);
  assert.ok(isLocked);
});

test('a queued mail survives a restart', async () => {
  const { owner } = await createHostel(deployment);
  deployment.mailbox.isAvailable = false;
  await owner.post('/staff/forgot-password', { email: owner.row.email });
  await waitUntil(() => hasRows('SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL'));

  await serverProcess.kill('SIGTERM');
  deployment.mailbox.isAvailable = true;
  await deployment.startProcess();

  assert.match((await deployment.mailbox.waitForMessage(owner.row.email)).subject, /password/i);
});

test('SIGTERM finishes the request in progress and exits with 0', async () => {
  const { hostel, ana } = await createChatRoom(deployment);
  const activity = await createActivity(deployment, hostel);
  const lockHolder = await deployment.pool.connect();
  await lockHolder.query('BEGIN; SELECT FROM activities FOR UPDATE');
  const response = ana.post(`/activities/${activity.id}/signup`);
  await waitForBlockedQuery();

  const exitCode = serverProcess.kill('SIGTERM');
  const closeCode = await ana.chat.closed;
  // npm forwards a signal that its process group has also received, so the server gets it twice.
  serverProcess.child.kill('SIGTERM');
  lockHolder.release(true);

  assert.deepEqual([closeCode, (await response).status, await exitCode], [1012, 201, 0]);
});

test('a request that arrives on an open connection during shutdown is served', async () => {
  const { hostname, port } = new URL(deployment.url);
  const socket = connect(port, hostname);
  socket.write('GET /health HTTP/1.1\r\n');
  const { ana } = await createChatRoom(deployment);
  serverProcess.kill('SIGTERM');
  await ana.chat.closed;

  socket.write(`Host: ${hostname}\r\n\r\n`);

  assert.match(await readText(socket), /^HTTP\/1.1 200/);
});

test('a flooding socket is dropped while others keep chatting', async () => {
  const { ana, ben } = await createChatRoom(deployment);

  for (let index = 0; index < 2000; index += 1) ana.chat.sendFrame({ type: 'send', body: 'Flood' });
  await ana.chat.closed;

  assert.equal((await ben.chat.sendMessage('Still here')).type, 'message:new');
  assert.ok(ben.chat.getBodies().length <= 21);
});

test('a socket that never reads is dropped while others get every message', async () => {
  const { hostel, ana, ben } = await createChatRoom(deployment);
  const senderCount = 200;
  ana.chat.socket.pause();

  // 4,000 frames of 4.5 kB exceed the server's limit plus the kernel's socket buffers.
  for (let index = 0; index < senderCount; index += 1) {
    const chat = await connectChat(deployment, await createGuest(deployment, hostel));
    await Promise.all(Array.from({ length: 20 }, () => chat.sendMessage('😀'.repeat(1000))));
    chat.socket.close();
  }
  await ben.chat.sendMessage('Last');
  ana.chat.socket.resume();
  await ana.chat.closed;

  assert.equal(ben.chat.getBodies().length, senderCount * 20 + 1);
});

test('an unreachable database stops the start with one line that names DATABASE_URL', () => {
  const env = {
    ...process.env,
    ...deployment.variables,
    DATABASE_URL: `${deployment.variables.DATABASE_URL}_missing`,
  };

  const { status, stderr } = spawnSync(process.execPath, ['server/main.js'], { env, encoding: 'utf8' });

  assert.equal(status, 1);
  assert.match(stderr, /^Cannot connect to PostgreSQL .* set DATABASE_URL .*\n$/);
});
