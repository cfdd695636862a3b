import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { dropDatabase, ensureDatabase } from '../../dev/localDatabase.js';
import { startMailbox } from './mailbox.js';

/** Creates an empty database, a photo directory and an SMTP server, and the variables that name them. */
export async function createEnvironment() {
  const databaseName = `bunkside_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'bunkside-'));
  await mkdir(join(temporaryDirectory, 'photos'));
  const mailbox = await startMailbox();
  const port = await getPort({ host: '127.0.0.1' });
  return {
    databaseName,
    temporaryDirectory,
    mailbox,
    variables: {
      DATABASE_URL: databaseUrl,
      JWT_SECRET: randomBytes(32).toString('hex'),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      PORT: String(port),
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Bunkside <mail@bunkside.example>',
      PHOTO_DIR: join(temporaryDirectory, 'photos'),
    },
    async destroy() {
      await mailbox.stop();
      await dropDatabase(databaseName);
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
