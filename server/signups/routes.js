export function registerSignupRoutes() {}
