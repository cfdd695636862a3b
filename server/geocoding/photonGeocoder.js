export function createPhotonGeocoder() {}
