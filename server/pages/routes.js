export function registerPageRoutes() {}
