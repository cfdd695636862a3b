import { lazy } from 'react';
import { MEMBER_KINDS, STAFF_KINDS } from '../sessionKinds';

export const PEOPLE_ROUTES = [
  {
    name: 'ProfileEditor',
    path: 'edit-profile',
    title: 'Edit profile',
    kinds: MEMBER_KINDS,
    component: lazy(() => import('../../screens/ProfileEditorScreen')),
  },
  {
    name: 'WhosHere',
    path: 'whos-here',
    title: 'Who’s here',
    kinds: MEMBER_KINDS,
    component: lazy(() => import('../../screens/WhosHereScreen')),
  },
  {
    name: 'BlockedGuests',
    path: 'blocked-guests',
    title: 'Blocked guests',
    kinds: ['guest'],
    component: lazy(() => import('../../screens/BlockedGuestsScreen')),
  },
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    kinds: STAFF_KINDS,
    component: lazy(() => import('../../screens/ReportsScreen')),
  },
  {
    name: 'BlockedWords',
    path: 'blocked-words',
    title: 'Blocked words',
    kinds: STAFF_KINDS,
    component: lazy(() => import('../../screens/BlockedWordsScreen')),
  },
];
