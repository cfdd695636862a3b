export function registerAccessRoutes() {}
