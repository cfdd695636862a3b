import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, getButton, getToast, test as browserTest } from '../support/browserTest.js';
import { captureScreen } from '../support/captureScreen.js';
import { disconnectApi, disconnectDevice } from '../support/networkSteps.js';
import { createEmptyFixture, createPopulatedFixture } from '../support/screenFixture.js';
import { getVisibleText, SCREEN_CATALOG } from './screenCatalog.js';

const NAVIGATION_DIRECTORY = new URL('../../app/navigations/', import.meta.url);
const ERROR_MESSAGE = 'Bunkside is unavailable for a moment. Please try again.';
const ERROR_RESPONSE = {
  status: 503,
  headers: { 'x-bunkside': '1' },
  json: { code: 'database_unavailable', message: ERROR_MESSAGE },
};
const UNKNOWN_RECORD_PARAMETERS = {
  activityId: randomUUID(),
  placeId: randomUUID(),
  joinKey: 'replaced-key',
};

const test = browserTest.extend({
  /** `openScreen(screen, fixture, installRoutes)` calls `installRoutes(page)` before the app's first request. */
  openScreen: async ({ server, openApp }, use) => {
    await use(async (screen, { viewer, parameters }, installRoutes) => {
      const path = fillPath(screen.path, { ...parameters, ...(await screen.createParameters?.(server)) });
      const page = await openApp(viewer, installRoutes ? '../health' : path);
      if (installRoutes) {
        await installRoutes(page);
        await page.goto(`${server.url}/app/${path}`);
      }
      if (screen.buttonName) await getButton(page, screen.buttonName).click();
      return page;
    });
  },
});

function fillPath(template, parameters) {
  return template.replace(/:(\w+)/g, (match, name) => parameters[name]);
}

/** Passes the requests that supply the data of `screen` to `handleRoute`. */
async function routeScreenRequests(page, screen, { parameters }, handleRoute) {
  for (const template of [screen.requestPath, screen.fallbackRequestPath].filter(Boolean)) {
    const [pathname, query = ''] = fillPath(template, parameters).split('?');
    await page.route((url) => url.pathname === pathname && url.search.includes(query), handleRoute);
  }
}

function getOfflineBanner(page) {
  return page.getByRole('status').filter({ hasText: 'Offline — ' });
}

function getSkeleton(page) {
  return page.getByRole('progressbar', { name: 'Loading' });
}

/** Asserts `stateLocator` before and after the capture, so that a state that ends midway fails the test. */
async function captureState(name, stateLocator) {
  await expect(stateLocator).toBeVisible();
  await captureScreen(stateLocator.page(), `state-${name}`);
  await expect(stateLocator).toBeVisible();
}

function defineRequestTests(screen, role) {
  test('loading: shows a skeleton', async ({ server, openScreen }) => {
    const fixture = await createPopulatedFixture(server, role);
    const pendingRoutes = [];
    const page = await openScreen(screen, fixture, (page) =>
      routeScreenRequests(page, screen, fixture, (route) => pendingRoutes.push(route)),
    );

    await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
    if (screen.getMountIndicator) await expect(screen.getMountIndicator(page)).toBeVisible();
    await captureState(`${screen.name}-${role}-loading`, getSkeleton(page));
  });

  test('error: shows the message, and recovers on "Try again"', async ({ server, openScreen }) => {
    const fixture = await createPopulatedFixture(server, role);
    const page = await openScreen(screen, fixture, (page) =>
      routeScreenRequests(page, screen, fixture, (route) => route.fulfill(ERROR_RESPONSE)),
    );

    await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
    await captureState(`${screen.name}-${role}-error`, getVisibleText(page, ERROR_MESSAGE));

    await page.unrouteAll();
    await getButton(page, 'Try again').click();
    await expect(screen.getContent(page)).toBeVisible();
  });

  test('offline-uncached: shows the banner and "No connection"', async ({ server, openScreen }) => {
    const fixture = await createPopulatedFixture(server, role);
    const abortScreenRequests = (page) =>
      routeScreenRequests(page, screen, fixture, (route) => route.abort());
    // A sheet or a filter can be opened only after its parent screen has loaded.
    const page = await openScreen(screen, fixture, screen.buttonName ? abortScreenRequests : disconnectApi);
    if (screen.buttonName) await disconnectDevice(page);

    await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
    await captureState(`${screen.name}-${role}-offline-uncached`, getOfflineBanner(page));
  });
}

function defineOfflineTest(screen, role) {
  test('offline: keeps the content under the banner', async ({ server, openScreen }) => {
    const page = await openScreen(screen, await createPopulatedFixture(server, role));
    await expect(screen.getContent(page)).toBeVisible();

    await disconnectDevice(page);

    if (screen.getOfflineIndicator) await expect(screen.getOfflineIndicator(page)).toBeVisible();
    await captureState(`${screen.name}-${role}-offline`, getOfflineBanner(page));
    await expect(screen.getContent(page)).toBeVisible();
  });
}

function defineEmptyTest(screen, role) {
  test('empty: says that there are no records', async ({ server, openScreen }) => {
    const { hostel, viewer } = await createEmptyFixture(server, role);
    const parameters = await screen.createEmptyParameters?.(server, hostel);
    const page = await openScreen(screen, { viewer, parameters });

    await captureState(`${screen.name}-${role}-empty`, getVisibleText(page, screen.emptyText));
  });
}

function defineNotFoundTest(screen, role) {
  test('not-found: says that the record is gone', async ({ server, openScreen }) => {
    const { viewer } = await createEmptyFixture(server, role);
    const page = await openScreen(screen, { viewer, parameters: UNKNOWN_RECORD_PARAMETERS });

    await captureState(`${screen.name}-${role}-not-found`, getVisibleText(page, screen.notFoundText));
  });
}

function defineInvalidFormTest(screen, role) {
  test('invalid: shows the error beside the field', async ({ server, openScreen }) => {
    const fixture = await createEmptyFixture(server, role);
    const page = await openScreen(screen, fixture);

    await screen.submitInvalidForm(page, fixture);

    await expect(getToast(page)).toBeVisible();
    // The toast is outside #root, and may repeat the field's error.
    const fieldError = getVisibleText(page.locator('#root'), screen.fieldErrorText);
    await fieldError.scrollIntoViewIfNeeded();
    await captureState(`${screen.name}-${role}-invalid`, fieldError);
  });
}

/** Reads the names from the source text, because the route modules import React Native. */
function readRouteNames() {
  const routePaths = readdirSync(new URL('routes', NAVIGATION_DIRECTORY)).map((name) => `routes/${name}`);
  return ['HomeTabs.js', ...routePaths]
    .map((path) => readFileSync(new URL(path, NAVIGATION_DIRECTORY), 'utf8'))
    .flatMap((source) => [...source.matchAll(/\bname: '(\w+)'/g)])
    .map(([, routeName]) => routeName);
}

test('the catalog has a row for every route and tab', () => {
  expect(new Set(SCREEN_CATALOG.map(({ routeName }) => routeName))).toEqual(new Set(readRouteNames()));
});

for (const screen of SCREEN_CATALOG) {
  for (const role of screen.roles) {
    test.describe(`${screen.name} as ${role}`, () => {
      test.beforeEach(({ server }) => server.clock.set('2027-07-08T18:00:00+01:00'));

      defineOfflineTest(screen, role);
      if (screen.requestPath) defineRequestTests(screen, role);
      if (screen.emptyText) defineEmptyTest(screen, role);
      if (screen.notFoundText) defineNotFoundTest(screen, role);
      if (screen.submitInvalidForm) defineInvalidFormTest(screen, role);
    });
  }
}

test('the Barred filter shows no count when its request has failed', async ({ server, openScreen }) => {
  const page = await openScreen({ path: 'guests' }, await createPopulatedFixture(server, 'owner'), (page) =>
    page.route(`${server.url}/bars`, (route) => route.fulfill(ERROR_RESPONSE)),
  );

  await expect(getButton(page, /^Barred/)).toHaveText('Barred');
});
