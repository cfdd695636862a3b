import { ACCESS_ROUTES } from './accessRoutes';
import { ACTIVITY_ROUTES } from './activityRoutes';
import { HOSTEL_ROUTES } from './hostelRoutes';
import { MAP_ROUTES } from './mapRoutes';
import { PEOPLE_ROUTES } from './peopleRoutes';
import { SIGNUP_ROUTES } from './signupRoutes';
import { STAFF_ROUTES } from './staffRoutes';

/**
 * Stack screens, as `{ name, path, title, tab?, parent?, kinds, component }`. `kinds` lists the session kinds
 * that may open one. After a link or a reload it opens over the screen `parent` and the tab `tab`, or else Info.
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
