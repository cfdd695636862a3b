import { lazy } from 'react';
import { STAFF_KINDS } from '../sessionKinds';

export const SIGNUP_ROUTES = [
  {
    name: 'Signups',
    path: 'activities/:activityId/signups',
    title: 'Sign-ups',
    kinds: STAFF_KINDS,
    component: lazy(() => import('../../screens/SignupsScreen')),
  },
];
