let registration;

/** Registers the service worker, which opens the app offline and downloads new releases in the background. */
export async function watchForRelease() {
  // The build adds this link along with the worker. Browsers offer service workers only on secure origins.
  const workerLink = document.querySelector('link[rel=serviceworker]');
  if (!workerLink) return;
  registration = await navigator.serviceWorker?.register(workerLink.href).catch(ignoreNetworkError);
  if (!registration) return;

  applyReleaseIfUntouched();
  registration.addEventListener('updatefound', () => {
    registration.installing.addEventListener('statechange', applyReleaseIfUntouched);
  });
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(ignoreNetworkError);
  });
}

/** Reloads the page into a downloaded release, if there is one. Call it only while no form is open. */
export function applyDownloadedRelease() {
  if (!registration?.waiting || !navigator.serviceWorker.controller) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}

function applyReleaseIfUntouched() {
  if (navigator.userActivation?.hasBeenActive === false) applyDownloadedRelease();
}

// The next start, or the next return to the tab, tries again.
function ignoreNetworkError() {}
