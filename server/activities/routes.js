export function registerActivityRoutes() {}
