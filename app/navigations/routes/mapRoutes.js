export const MAP_ROUTES = [];
