export function registerSafetyRoutes() {}
