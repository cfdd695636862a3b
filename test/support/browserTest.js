import { test as baseTest, expect } from '@playwright/test';
import { createStorageState, PHONE_OPTIONS } from './chromium.js';
import { startFaultProxy } from './faultProxy.js';
import { startTestServer } from './testServer.js';

// Chromium itself logs refused requests, dropped sockets and software WebGL. The app logs none of these.
const BROWSER_MESSAGE_PATTERN =
  /^Failed to load resource|^WebSocket connection to|GL Driver Message|^Service Worker registration blocked/;

function recordProblems(context, problems) {
  context.on('weberror', (webError) =>
    problems.push(`Uncaught: ${webError.error().stack || webError.error().message}`),
  );
  context.on('console', (message) => {
    const isProblem =
      ['error', 'warning'].includes(message.type()) && !BROWSER_MESSAGE_PATTERN.test(message.text());
    if (isProblem) problems.push(`console.${message.type()}: ${message.text()}`);
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    const isOtherHost = protocol.startsWith('http') && hostname !== '127.0.0.1';
    if (isOtherHost && !request.isNavigationRequest()) problems.push(`Request to ${request.url()}`);
  });
}

export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Console errors and warnings, uncaught errors and requests to other hosts. Any left at the end fail the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  problems: async ({}, use) => {
    const problems = [];
    await use(problems);
    expect(problems).toEqual([]);
  },

  faultProxy: async ({ server }, use) => {
    const proxy = await startFaultProxy(server);
    await use(proxy);
    proxy.stop();
  },

  /** `openApp(person, path, contextOptions)` opens /app/<path> on a new device. A null person is signed out. */
  openApp: async ({ browser, server, problems }, use) => {
    const contexts = [];
    await use(async (person, path = '', { origin = server.url, ...contextOptions } = {}) => {
      const storageState = person ? createStorageState(origin, person) : undefined;
      const context = await browser.newContext({ ...PHONE_OPTIONS, storageState, ...contextOptions });
      contexts.push(context);
      recordProblems(context, problems);
      const page = await context.newPage();
      await page.goto(`${origin}/app/${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.clock.reset();
    server.mailbox.isAvailable = true;
  },
});

export { expect };

/** `scope` is a page or a locator. A string `name` must match the whole accessible name. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getToast(page) {
  return page.getByTestId('toast');
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Presses `locator` and returns the pop-up that it opens. https pages are answered locally. */
export async function openPopup(page, locator) {
  await page
    .context()
    .route(/^https:/, (route) => route.fulfill({ contentType: 'text/html', body: 'External page' }));
  const [popup] = await Promise.all([page.context().waitForEvent('page'), locator.click()]);
  await popup.waitForLoadState();
  return popup;
}
