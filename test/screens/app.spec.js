import { expect, getButton, openTab, test } from '../support/browserTest.js';
import { captureScreen } from '../support/captureScreen.js';
import { createGuest, createHostel } from '../support/factories.js';

test('the crash screen after a render error', async ({ server, openApp, problems }) => {
  // The health page lets the route be installed before the app's first request.
  const page = await openApp(await createGuest(server, await createHostel(server)), '../health');
  await page.route(`${server.url}/activities`, (route) =>
    route.fulfill({ headers: { 'x-bunkside': '1' }, json: [null] }),
  );
  await page.goto(`${server.url}/app/activities`);

  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await captureScreen(page, 'app-crash');

  // React logs the render error, which would otherwise fail the test.
  for (const problem of problems.splice(0)) expect(problem).toContain('TypeError');
});

test('a screen whose script is slow to download', async ({ server, openApp }) => {
  const page = await openApp(await createGuest(server, await createHostel(server)));
  await expect(getButton(page, 'Extend your stay')).toBeVisible();
  await page.route('**/HostelMapScreen-*.js', () => {});
  await openTab(page, 'Map');

  await expect(page.getByRole('heading', { name: 'Still loading' })).toBeVisible();
  await captureScreen(page, 'app-slow-download');
});
