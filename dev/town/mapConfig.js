export function createTownMapConfig() {}
