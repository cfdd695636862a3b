import { lazy } from 'react';

export const HOSTEL_ROUTES = [
  {
    name: 'CreateHostel',
    path: 'create-hostel',
    title: 'Create hostel',
    kinds: ['account'],
    component: lazy(() => import('../../screens/CreateHostelScreen')),
  },
];
