export function registerHostelRoutes() {}
