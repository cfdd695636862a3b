const AWAITED_RESOURCE_TYPES = ['xhr', 'font', 'image'];

function isAppFile(url) {
  return url.pathname.startsWith('/app/');
}

async function waitForPendingRequests(page) {
  for (const request of await page.requests()) {
    if (!AWAITED_RESOURCE_TYPES.includes(request.resourceType())) continue;
    const response = await request.response();
    await response?.finished();
  }
}

/** Fails every new API request and socket. The app's own files still load, as they do on a phone. */
export async function disconnectApi(page) {
  await page.route(
    (url) => !isAppFile(url),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/./, (socket) => socket.close());
}

/** Takes an open app offline. Its own files still load, as they do on a phone or from the service worker. */
export async function disconnectDevice(page) {
  await disconnectApi(page);
  // A response that arrived after the offline event would mark the app as online again.
  await waitForPendingRequests(page);
  await page.route(isAppFile, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
}
