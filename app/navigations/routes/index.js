import { ACCESS_ROUTES } from './accessRoutes';
import { ACTIVITY_ROUTES } from './activityRoutes';
import { HOSTEL_ROUTES } from './hostelRoutes';
import { MAP_ROUTES } from './mapRoutes';
import { PEOPLE_ROUTES } from './peopleRoutes';
import { SIGNUP_ROUTES } from './signupRoutes';
import { STAFF_ROUTES } from './staffRoutes';

/**
 * Stack screens, as `{ name, path, title, tab?, kinds, component }`. `kinds` lists the session kinds that may
 * open one. `tab` is the tab under it after a link or a reload, and defaults to Info.
 */
export const STACK_ROUTES = [
  ...ACCESS_ROUTES,
  ...STAFF_ROUTES,
  ...HOSTEL_ROUTES,
  ...ACTIVITY_ROUTES,
  ...SIGNUP_ROUTES,
  ...MAP_ROUTES,
  ...PEOPLE_ROUTES,
];
