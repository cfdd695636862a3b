export function createTownGeocoder() {}
