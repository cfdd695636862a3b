export function registerGeocodingRoutes() {}
