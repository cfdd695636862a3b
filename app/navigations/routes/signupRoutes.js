export const SIGNUP_ROUTES = [];
