import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { MailDev } from 'maildev';
import { createAdapters } from '../server/adapters.js';
import { readSettings } from '../server/settings.js';
import { startServer } from '../server/startServer.js';
import { exitWithError } from '../server/StartupError.js';
import { waitForStopSignal } from '../server/stopSignal.js';
import { ensureDatabase } from './localDatabase.js';
import { readFreePorts } from './ports.js';
import { RECEPTIONIST, RIVER_HOUSE, STAFF_PASSWORD } from './seed/hostels.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { createTownGeocoder } from './town/geocoder.js';
import { createTownMapConfig } from './town/mapConfig.js';

const { HOST = 'localhost' } = process.env;
const { PORT, APP_PORT, MAILBOX_PORT, SMTP_PORT } = await readFreePorts(process.env).catch(exitWithError);

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

function startExpo() {
  return spawn(
    process.execPath,
    [fileURLToPath(import.meta.resolve('expo/bin/cli')), 'start', '--web', '--port', String(APP_PORT)],
    {
      cwd: resolvePath('../app'),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        BUNKSIDE_SERVER_URL: `http://${HOST}:${PORT}`,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  );
}

function printAddressesAndLogins() {
  console.log(`
  App      http://${HOST}:${APP_PORT}/app/
  API      http://${HOST}:${PORT}
  Mailbox  http://127.0.0.1:${MAILBOX_PORT}

  Guest    hostel "${RIVER_HOUSE.details.name}", password ${RIVER_HOUSE.details.password}
  Owner    ${RIVER_HOUSE.owner.email}, password ${STAFF_PASSWORD}
  Staff    ${RECEPTIONIST.email}, password ${STAFF_PASSWORD}

  The first page load is slow, because Expo bundles the app. Ctrl-C stops everything.
`);
}

async function startDevelopment() {
  const settings = readSettings({
    DATABASE_URL: await ensureDatabase('bunkside_dev'),
    JWT_SECRET: 'development-only-secret-for-bunkside',
    PUBLIC_URL: `http://${HOST}:${APP_PORT}`,
    SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
    MAIL_FROM: 'Bunkside <mail@bunkside.example>',
    PHOTO_DIR: resolvePath('.data/photos'),
    HOST,
    PORT: String(PORT),
  });
  const mailbox = new MailDev({
    smtp: SMTP_PORT,
    web: MAILBOX_PORT,
    ip: '127.0.0.1',
    webIp: '127.0.0.1',
    silent: true,
  });
  await mailbox.start();
  const server = await startServer({
    settings,
    ...createAdapters(settings),
    geocoder: createTownGeocoder(),
    mapConfig: createTownMapConfig(),
    // Unlike production logs, these include error messages.
    logOptions: { level: 'warn', serializers: { err: (error) => error.stack } },
  });
  await seedDatabase(server.context);
  printAddressesAndLogins();

  const expo = startExpo();
  // Also runs after a crash, which would otherwise leave Expo holding its port.
  process.on('exit', () => expo.kill());
  await Promise.race([waitForStopSignal(), once(expo, 'exit')]);
  await Promise.all([server.stop(), mailbox.stop()]);
  process.exit(expo.exitCode ?? 0);
}

startDevelopment().catch(exitWithError);
