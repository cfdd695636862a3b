// React Navigation updates the address asynchronously, after it reports the change of screen.
const ADDRESS_UPDATE_DELAY_MS = 200;

let isPageOutdated = false;

/** Registers the service worker, which opens the app offline and downloads new releases in the background. */
export async function watchForRelease() {
  // The build adds this link along with the worker. Browsers offer service workers only on secure origins.
  const workerLink = document.querySelector('link[rel=serviceworker]');
  const { serviceWorker } = navigator;
  if (!workerLink || !serviceWorker) return;

  // The first worker to control a page holds the release that is already running.
  let hasController = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    isPageOutdated = hasController;
    hasController = true;
    if (navigator.userActivation?.hasBeenActive === false) applyDownloadedRelease();
  });

  const registration = await serviceWorker.register(workerLink.href).catch(ignoreNetworkError);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration?.update().catch(ignoreNetworkError);
  });
}

/** Reloads the page into a downloaded release, if there is one. Call it right after a change of screen. */
export function applyDownloadedRelease() {
  if (isPageOutdated) setTimeout(() => window.location.reload(), ADDRESS_UPDATE_DELAY_MS);
}

// The next start, or the next return to the tab, tries again.
function ignoreNetworkError() {}
