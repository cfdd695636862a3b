import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { MAX_MAILS_PER_DAY } from '@bunkside/rules/limits.js';
import { getMailLimit } from '../../../server/mail/mailLimit.js';
import { createHostel, createStaff } from '../../support/factories.js';
import { waitForEmptyQueue, waitForFailedJob } from '../../support/jobs.js';
import { findTablesContaining } from '../../support/searchDatabase.js';
import { useTestServer } from '../../support/useTestServer.js';

// Each failed job would log an error.
const server = await useTestServer({ logOptions: { level: 'silent' } });

afterEach(() =>
  server.pool.query('SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))'),
);

function exhaustMailLimit(hostel, category) {
  return getMailLimit(server.context).consume(`${hostel.id}:${category}`, MAX_MAILS_PER_DAY);
}

/** Returns the email address of the new owner. */
async function transferOwnership(hostel) {
  const staff = await createStaff(server, hostel);
  await hostel.owner.post(`/staff/${staff.id}/ownership`);
  return staff.row.email;
}

test('mail about a transfer of ownership stops at the daily limit', async () => {
  const hostel = await createHostel(server);
  await exhaustMailLimit(hostel, 'ownership');
  const email = await transferOwnership(hostel);
  await waitForFailedJob(server);
  assert.deepEqual(server.mailbox.findMessages(email), []);
});

test('mail to guests cannot suppress the alert about a new reservation link', async () => {
  const hostel = await createHostel(server);
  const staff = await createStaff(server, hostel);
  await exhaustMailLimit(hostel, 'signup');
  await staff.put(`/hostels/${hostel.id}`, { reservationUrl: 'https://other.example/book' });
  assert.match((await server.mailbox.waitForMessage(hostel.owner.row.email)).subject, /reservation link/);
});

test('a message that fails its last attempt leaves no address in the queue', async () => {
  server.mailbox.isAvailable = false;
  const email = await transferOwnership(await createHostel(server));
  const job = await waitForFailedJob(server);
  await server.pool.query('SELECT graphile_worker.reschedule_jobs($1, run_at => now(), attempts => $2)', [
    [job.id],
    job.max_attempts - 1,
  ]);
  await waitForEmptyQueue(server);
  assert.deepEqual(await findTablesContaining(server.pool, email), ['public.users']);
});

test('a failed job stores the error’s codes, and not the mail server’s reply', async () => {
  server.mailbox.isAvailable = false;
  await transferOwnership(await createHostel(server));
  assert.match((await waitForFailedJob(server)).last_error, /^Error E[A-Z]+ 421$/);
});
