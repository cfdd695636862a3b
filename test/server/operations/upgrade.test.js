import assert from 'node:assert/strict';
import { test } from 'node:test';
import { migrateDatabase } from '../../../server/database/migrate.js';
import { queryRows } from '../../../server/database/queries.js';
import { runWithTemporaryPool } from '../../../server/database/temporaryPool.js';
import { createTokenService } from '../../../server/sessions/tokens.js';
import { readSettings } from '../../../server/settings.js';
import { createEnvironment } from '../../support/environment.js';
import { createHostel } from '../../support/factories.js';
import { createRecordFactory } from '../../support/routeCatalog/records.js';
import { createTestClock } from '../../support/testClock.js';

const MIGRATION_COUNTS_BY_RELEASE = { '1.0.0': 14 };
const TABLE_NAMES = [
  'hostels',
  'users',
  'memberships',
  'activities',
  'signups',
  'refunds',
  'places',
  'messages',
];

async function insertRecords(pool, settings) {
  const clock = createTestClock();
  const server = { pool, clock, context: { settings, tokens: createTokenService({ settings, clock }) } };
  const records = createRecordFactory(server, await createHostel(server));
  const guestId = await records.createGuestId();
  await records.createSignup(guestId);
  await records.createMessageId(guestId);
  await records.createRefundId();
  await records.createPlaceId();
}

function readTables(pool) {
  return Promise.all(TABLE_NAMES.map((name) => queryRows(pool, `SELECT * FROM ${name} ORDER BY id`)));
}

for (const [release, migrationCount] of Object.entries(MIGRATION_COUNTS_BY_RELEASE)) {
  test(`the later migrations keep the rows that release ${release} stored`, async (context) => {
    const environment = await createEnvironment();
    context.after(() => environment.destroy());
    const settings = readSettings(environment.variables);
    await migrateDatabase(settings.databaseUrl, migrationCount);

    await runWithTemporaryPool(settings.databaseUrl, async (pool) => {
      await insertRecords(pool, settings);
      const expectedTables = await readTables(pool);
      assert.equal((await queryRows(pool, 'SELECT FROM migrations')).length, migrationCount);

      await migrateDatabase(settings.databaseUrl);

      assert.ok((await queryRows(pool, 'SELECT FROM migrations')).length > migrationCount);
      assert.deepEqual(await readTables(pool), expectedTables);
    });
  });
}
