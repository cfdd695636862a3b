import { createLazyComponent } from '../../services/lazyComponent';
import { STAFF_KINDS } from '../sessionKinds';

export const SIGNUP_ROUTES = [
  {
    name: 'Signups',
    path: 'activities/:activityId/signups',
    parent: 'ActivityDetail',
    title: 'Sign-ups',
    tab: 'Activities',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/SignupsScreen')),
  },
  {
    name: 'Refunds',
    path: 'refunds',
    title: 'Refunds',
    tab: 'Activities',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/RefundsScreen')),
  },
];
