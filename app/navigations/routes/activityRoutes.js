export const ACTIVITY_ROUTES = [];
