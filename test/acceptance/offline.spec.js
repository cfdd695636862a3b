import { expect, getButton, getField, getToast, openTab, test } from '../support/browserTest.js';
import { getMessage } from '../support/chatSteps.js';
import { createActivity, createGuest, createHostel, insertMessage } from '../support/factories.js';

// Longer than the app's heartbeat interval plus its request timeout.
const STALL_TIMEOUT_MS = 60_000;

function getOfflineBanner(page) {
  return page.getByText(/^Offline — last updated/).filter({ visible: true });
}

function readCache(page) {
  return page.evaluate(() =>
    JSON.stringify(Object.entries(localStorage).filter(([key]) => key.includes('cache'))),
  );
}

async function waitForServiceWorker(page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
}

/**
 * Simulates a return to the tab, and waits until a new worker controls the page. A request that arrives while
 * Chromium stops the old worker restarts it, which delays activation by up to 5 minutes, so it is stopped again.
 */
async function updateServiceWorker(page) {
  const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('ServiceWorker.enable');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(async () => {
    const isWaiting = await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
    if (isWaiting) await devTools.send('ServiceWorker.stopAllWorkers');
    expect(await oldWorker.evaluate((worker) => worker === navigator.serviceWorker.controller)).toBe(false);
  }).toPass({ intervals: [2000] });
}

async function reloadOffline(page, cachedTexts) {
  await waitForServiceWorker(page);
  for (const text of cachedTexts) await expect.poll(() => readCache(page)).toContain(text);
  await page.context().setOffline(true);
  await page.reload();
}

async function expectCachedBoardWithoutSignup(page) {
  await openTab(page, 'Activities');
  await expect(getOfflineBanner(page)).toBeVisible();
  await getButton(page, /Pub crawl/).click();
  await expect(getButton(page, 'Sign up')).toBeDisabled();
  await getButton(page, 'Back').click();
}

test('check 11: offline, the cached board shows with a banner and sign-up is disabled, also after a reload', async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server);
  await createActivity(server, hostel);
  const page = await openApp(await createGuest(server, hostel), '', { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await expect.poll(() => readCache(page)).toContain('Pub crawl');

  await page.context().setOffline(true);
  await expectCachedBoardWithoutSignup(page);

  await page.reload();
  await expectCachedBoardWithoutSignup(page);
});

test('a late answer does not clear the offline banner', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'profile');
  const pendingRoute = new Promise((resolve) => page.route('**/blocked-words', resolve, { times: 1 }));
  await getButton(page, /^Blocked words/).click();
  const route = await pendingRoute;
  const response = await route.fetch();
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page).last()).toBeVisible();

  await route.fulfill({ response });

  await expect(page.getByText('No blocked words')).toBeVisible();
  expect(await getOfflineBanner(page).count()).toBeGreaterThan(0);
});

test('places and chat open offline although their tabs were never opened', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  await hostel.owner.post('/places', { name: 'City Museum', category: 'museum', lat: 38.711, lng: -9.14 });
  await insertMessage(server, hostel, hostel.owner, { body: 'Welcome, all' });
  const page = await openApp(await createGuest(server, hostel), '', { serviceWorkers: 'allow' });

  await reloadOffline(page, ['City Museum', 'Welcome, all']);

  await openTab(page, 'Map');
  await expect(getButton(page, /City Museum/).first()).toBeVisible();
  await openTab(page, 'Chat');
  await expect(getMessage(page, 'Welcome, all')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('a sign-up list that staff opened stays cached and current', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const activity = await createActivity(server, hostel);
  const page = await openApp(hostel.owner, `activities/${activity.id}`, { serviceWorkers: 'allow' });
  await getButton(page, 'Sign-ups').click();
  await expect(getButton(page, 'Add entry').first()).toBeVisible();
  await getButton(page, 'Back').click();
  await hostel.owner.post('/signups', { activityId: activity.id, name: 'Walk-in Wendy' });

  await reloadOffline(page, ['Walk-in Wendy']);

  await getButton(page, 'Sign-ups').click();
  await expect(page.getByText('Walk-in Wendy')).toBeVisible();
});

for (const mode of ['stall', 'cut', 'badGateway', 'loginPage', 'loseResponse']) {
  test(`a save through a proxy in mode "${mode}" keeps the form, and its retry makes one activity`, async ({
    server,
    faultProxy,
    openApp,
  }) => {
    server.clock.set('2027-07-10T12:00:00+01:00');
    const { owner } = await createHostel(server);
    const page = await openApp(owner, 'activities', { origin: faultProxy.url });
    await getButton(page, 'New activity').click();
    await getField(page, 'Title').fill('Quiz night');
    await getField(page, 'Start time').fill('21:00');

    faultProxy.mode = mode;
    await getButton(page, 'Publish').click();
    await expect(getToast(page)).toHaveText("You're offline", { timeout: STALL_TIMEOUT_MS });
    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getField(page, 'Title')).toHaveValue('Quiz night');

    faultProxy.mode = 'pass';
    await expect(getOfflineBanner(page)).toBeHidden();
    await getButton(page, 'Publish').dblclick();
    await expect(getField(page, 'Title')).toBeHidden();
    expect((await owner.get('/activities')).body.map(({ title }) => title)).toEqual(['Quiz night']);
  });
}

for (const mode of ['loginPage', 'loseResponse']) {
  test(`a message sent through a proxy in mode "${mode}" arrives once, and the chat catches up`, async ({
    server,
    faultProxy,
    openApp,
  }) => {
    const hostel = await createHostel(server);
    const page = await openApp(await createGuest(server, hostel), 'chat', { origin: faultProxy.url });
    await getField(page, 'Message').fill('Anyone there?');
    await expect(getButton(page, 'Send')).toBeEnabled();

    faultProxy.mode = mode;
    await getButton(page, 'Send').click();
    await expect(getOfflineBanner(page)).toBeVisible();
    await insertMessage(server, hostel, hostel.owner, { body: 'Missed this' });
    faultProxy.mode = 'pass';

    await expect(getMessage(page, 'Missed this')).toBeVisible();
    await expect(getButton(getMessage(page, 'Anyone there?'), 'Options for your message')).toBeVisible();
    expect((await hostel.owner.get('/messages')).body).toHaveLength(2);
  });
}

/** Presses `button` while the proxy drops the response, and double-clicks it once the proxy works again. */
async function submitAcrossLostResponse(page, faultProxy, button) {
  faultProxy.mode = 'loseResponse';
  await button.click();
  await expect(getToast(page)).toHaveText("You're offline");
  faultProxy.mode = 'pass';
  await button.dblclick();
  await expect(button).toBeHidden();
}

test('a place whose response was lost is added once', async ({ server, faultProxy, openApp }) => {
  const { owner } = await createHostel(server);
  const page = await openApp(owner, 'place-editor?lat=38.711&lng=-9.14', { origin: faultProxy.url });
  await getField(page, 'Name').fill('City Museum');
  await getButton(page, /Museum/).click();

  await submitAcrossLostResponse(page, faultProxy, getButton(page, 'Add to map'));

  expect((await owner.get('/places')).body).toHaveLength(1);
});

test('a sign-up entry whose response was lost is added once', async ({ server, faultProxy, openApp }) => {
  const hostel = await createHostel(server);
  const activity = await createActivity(server, hostel);
  const page = await openApp(hostel.owner, `activities/${activity.id}/signups`, { origin: faultProxy.url });
  await getButton(page, 'Add entry').first().click();
  await getField(page, 'Name').fill('Walk-in Wendy');

  await submitAcrossLostResponse(page, faultProxy, getButton(page, 'Add'));

  expect((await hostel.owner.get(`/activities/${activity.id}`)).body.signupCount).toBe(1);
});

test('the cache is wiped when the stay ends', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const guest = await createGuest(server, hostel);
  await insertMessage(server, hostel, hostel.owner, { body: 'Door code 1234' });
  const page = await openApp(guest);
  await expect.poll(() => readCache(page)).toContain('Door code');

  await hostel.owner.post(`/guests/${guest.id}/checkout`);

  await expect(getButton(page, 'Join again')).toBeVisible();
  await expect.poll(() => readCache(page)).not.toMatch(/Door code|Harbour Street/);
});

test('an open app picks up a new release on the next change of tab', async ({
  server,
  faultProxy,
  openApp,
}) => {
  const guest = await createGuest(server, await createHostel(server));
  const page = await openApp(guest, '', { origin: faultProxy.url, serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await openTab(page, 'Profile');

  faultProxy.rewriteText = (path, text) =>
    text.replace('<html', '<html data-release="2"').replace(/(url:"index\.html",revision:")/, '$1new');
  await updateServiceWorker(page);
  await openTab(page, 'Activities');

  await expect(page.locator('html')).toHaveAttribute('data-release', '2');
  await expect(page.getByRole('heading', { name: 'Activities', exact: true })).toBeVisible();
});
