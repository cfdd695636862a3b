export function registerProfileRoutes() {}
