export function createMapboxConfig() {}
