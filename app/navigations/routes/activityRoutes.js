import { lazy } from 'react';
import { MEMBER_KINDS, STAFF_KINDS } from '../sessionKinds';

export const ACTIVITY_ROUTES = [
  {
    name: 'ActivityDetail',
    path: 'activities/:activityId',
    title: 'Activity',
    kinds: MEMBER_KINDS,
    component: lazy(() => import('../../screens/ActivityDetailScreen')),
  },
  {
    name: 'ActivityEditor',
    path: 'activity-editor',
    title: 'Activity editor',
    kinds: STAFF_KINDS,
    component: lazy(() => import('../../screens/ActivityEditorScreen')),
  },
];
