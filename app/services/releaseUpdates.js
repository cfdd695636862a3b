// Phones get new releases from their app store, so only the browser implementation has work to do.
export function watchForRelease() {}

export function applyDownloadedRelease() {}
