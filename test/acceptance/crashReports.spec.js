import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { expect, getButton, openTab, test } from '../support/browserTest.js';
import { sendMessage } from '../support/chatSteps.js';
import { createActivity, createGuest, createHostel } from '../support/factories.js';

/** Makes the board fail to render, by answering its next request with a malformed record. */
async function crashApp(server, hostel, page) {
  await openTab(page, 'Activities');
  await page.route(
    '**/activities',
    (route) => route.fulfill({ json: [null], headers: { 'x-bunkside': '1' } }),
    { times: 1 },
  );
  await createActivity(server, hostel);
  await expect(page.getByText('Something went wrong')).toBeVisible();
}

test('a crash report holds the hostel id and nothing personal', async ({
  server,
  faultProxy,
  openApp,
  problems,
}) => {
  const envelopes = [];
  const sentry = createServer(async (request, response) => {
    envelopes.push(await readText(request));
    response.writeHead(200, { 'access-control-allow-origin': '*', connection: 'close' }).end('{}');
  });
  await once(sentry.listen(0, '127.0.0.1').unref(), 'listening');
  // Sets the DSN in the bundle's inlined Expo config, as BUNKSIDE_SENTRY_DSN does at build time.
  const dsn = `http://key@127.0.0.1:${sentry.address().port}/1`;
  faultProxy.rewriteText = (path, text) =>
    text.replace(String.raw`\"extra\":{}`, String.raw`\"extra\":{\"sentryDsn\":\"${dsn}\"}`);
  const hostel = await createHostel(server);
  const guest = await createGuest(server, hostel, {
    display_name: 'Zenobia',
    email: 'zenobia@guest.example',
  });
  const page = await openApp(guest, 'chat', { origin: faultProxy.url, bypassCSP: true });
  await sendMessage(page, 'My private words');

  await crashApp(server, hostel, page);
  await page.evaluate(() => reportError(new RangeError('zenobia@guest.example')));

  await expect.poll(() => envelopes.join()).toMatch(/TypeError.*RangeError|RangeError.*TypeError/s);
  for (const envelope of envelopes) {
    expect(JSON.parse(envelope.split('\n')[2]).tags).toEqual({ hostelId: hostel.id });
    for (const secret of ['zenobia', 'private words', guest.token, guest.id]) {
      expect(envelope.toLowerCase()).not.toContain(secret.toLowerCase());
    }
  }
  problems.length = 0;
});

test('after a crash, the guest gets back in without joining again', async ({ server, openApp, problems }) => {
  const hostel = await createHostel(server);
  const page = await openApp(await createGuest(server, hostel));
  await crashApp(server, hostel, page);
  problems.length = 0;

  await getButton(page, /Clear offline data/).click();

  await expect(getButton(page, /Pub crawl/)).toBeVisible();
});
