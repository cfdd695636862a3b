import { createLazyComponent } from '../../services/lazyComponent';
import { MEMBER_KINDS, STAFF_KINDS } from '../sessionKinds';

export const PEOPLE_ROUTES = [
  {
    name: 'ProfileEditor',
    path: 'edit-profile',
    title: 'Edit profile',
    tab: 'Profile',
    kinds: MEMBER_KINDS,
    component: createLazyComponent(() => import('../../screens/ProfileEditorScreen')),
  },
  {
    name: 'WhosHere',
    path: 'whos-here',
    title: 'Who’s here',
    tab: 'Chat',
    kinds: MEMBER_KINDS,
    component: createLazyComponent(() => import('../../screens/WhosHereScreen')),
  },
  {
    name: 'BlockedGuests',
    path: 'blocked-guests',
    title: 'Blocked guests',
    tab: 'Profile',
    kinds: ['guest'],
    component: createLazyComponent(() => import('../../screens/BlockedGuestsScreen')),
  },
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    tab: 'Profile',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/ReportsScreen')),
  },
  {
    name: 'BlockedWords',
    path: 'blocked-words',
    title: 'Blocked words',
    tab: 'Profile',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/BlockedWordsScreen')),
  },
];
