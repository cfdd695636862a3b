import { createLazyComponent } from '../../services/lazyComponent';
import { MEMBER_KINDS, STAFF_KINDS } from '../sessionKinds';

export const ACTIVITY_ROUTES = [
  {
    name: 'ActivityDetail',
    path: 'activities/:activityId',
    title: 'Activity',
    tab: 'Activities',
    kinds: MEMBER_KINDS,
    component: createLazyComponent(() => import('../../screens/ActivityDetailScreen')),
  },
  {
    name: 'ActivityEditor',
    path: 'activity-editor',
    title: 'Activity editor',
    tab: 'Activities',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/ActivityEditorScreen')),
  },
];
