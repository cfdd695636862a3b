export const PEOPLE_ROUTES = [];
