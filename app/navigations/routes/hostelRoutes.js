import { createLazyComponent } from '../../services/lazyComponent';
import { STAFF_KINDS } from '../sessionKinds';

export const HOSTEL_ROUTES = [
  {
    name: 'CreateHostel',
    path: 'create-hostel',
    title: 'Create hostel',
    kinds: ['account'],
    component: createLazyComponent(() => import('../../screens/CreateHostelScreen')),
  },
  {
    name: 'HostelEditor',
    path: 'hostel',
    title: 'Edit hostel',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/HostelEditorScreen')),
  },
  {
    name: 'HostelDetails',
    path: 'hostel/details',
    parent: 'HostelEditor',
    title: 'Name and address',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/HostelDetailsScreen')),
  },
  {
    name: 'HostelContacts',
    path: 'hostel/contacts',
    parent: 'HostelEditor',
    title: 'Contacts',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/HostelContactsScreen')),
  },
  {
    name: 'HostelLinks',
    path: 'hostel/links',
    parent: 'HostelEditor',
    title: 'Reservations and reviews',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/HostelLinksScreen')),
  },
  {
    name: 'HostelGuide',
    path: 'hostel/guide',
    parent: 'HostelEditor',
    title: 'House guide',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/HostelGuideScreen')),
  },
];
