import which from 'which';

export const LAUNCH_OPTIONS = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
  // Software WebGL lets the map render on a machine without a GPU.
  args: ['--enable-unsafe-swiftshader', '--disable-quic'],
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
