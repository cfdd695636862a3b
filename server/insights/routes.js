export function registerInsightRoutes() {}
