import which from 'which';

export const LAUNCH_OPTIONS = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
  args: [
    // Software WebGL lets the map render on a machine without a GPU.
    '--enable-unsafe-swiftshader',
    // Compositing on that emulated GPU costs far more than Chromium's own software compositor.
    '--disable-gpu-compositing',
    // No host name resolves, so a link that a test forgets to intercept cannot leave the machine.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
  reducedMotion: 'reduce',
  serviceWorkers: 'block',
};

/** Returns the Playwright storage state of a browser in which `person` is signed in. */
export function createStorageState(origin, person) {
  const session = JSON.stringify({ token: person.token, stayStatus: person.row?.status ?? 'active' });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'bunkside.session', value: session }] }] };
}
