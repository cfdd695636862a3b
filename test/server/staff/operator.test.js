import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createHostel } from '../../support/factories.js';
import { useTestServer } from '../../support/useTestServer.js';

const OPERATOR_PATH = fileURLToPath(new URL('../../../server/operator.js', import.meta.url));
const server = await useTestServer();

function runOperator(...args) {
  const env = { ...process.env, DATABASE_URL: server.context.settings.databaseUrl };
  return promisify(execFile)(process.execPath, [OPERATOR_PATH, ...args], { env });
}

async function isInSearchResults(hostel) {
  const { body } = await server.anonymous.get(`/hostels?query=${encodeURIComponent(hostel.name)}`);
  return body.some(({ id }) => id === hostel.id);
}

test('find prints the matching hostel with its id', async () => {
  const hostel = await createHostel(server, { name: 'Casa São João' });

  const { stdout } = await runOperator('find', 'sao', 'joao');

  assert.equal(stdout, `${hostel.id}\tlisted\tCasa São João\tLisbon\t12 Harbour Street\n`);
});

test('unlist hides a hostel from the search', async () => {
  const hostel = await createHostel(server);

  await runOperator('unlist', hostel.id);

  assert.equal(await isInSearchResults(hostel), false);
});

test('relist restores a hostel to the search', async () => {
  const hostel = await createHostel(server, { listed: false });

  await runOperator('relist', hostel.id);

  assert.equal(await isInSearchResults(hostel), true);
});

test('an unknown hostel id exits with status 1', async () => {
  await assert.rejects(runOperator('unlist', randomUUID()), { code: 1, stderr: /^No hostel matches/ });
});

test('an unknown command prints the usage', async () => {
  await assert.rejects(runOperator('erase', randomUUID()), { code: 1, stderr: /^Usage:/ });
});
